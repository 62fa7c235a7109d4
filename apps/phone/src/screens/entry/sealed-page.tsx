import { entryActions } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useFarmer, useTexts } from '../../hooks';
import { OpeningNotice } from '../../parts/entry/opening-notice';
import { WithdrawEntry } from '../../parts/entry/withdraw-entry';
import { UnreceivedActions } from '../../parts/outbox/action-status';
import { entryOf } from '../../parts/pool/entry-rows';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { StepHeadline } from '../../parts/pool/step-headline';
import type { PoolProps } from '../../parts/pool/use-pool';
import { RemindMe } from '../../parts/reminders-switch';
import { Column, Fold, Headline, Notice, Row, Stamp, Toggle } from '../../ui';

interface SealedPageProps extends PoolProps {
  onChange(): void;
}

export function SealedPage({ pool, outbox, standing, onChange }: SealedPageProps): ReactElement {
  const { t, format } = useTexts();
  const figures = entryOf(pool);
  const summary = figures
    ? t('pool.entrySummary', { kg: format.kg(figures.qtyKg), grade: figures.grade })
    : undefined;
  const isSealed = standing.step === 'sealed';
  return (
    <PoolPage title={pool.terms.crop} subtitle={undefined} action={<BackToPool />}>
      {isSealed ? (
        <Column gap="sm">
          <Headline
            icon="lock"
            title={t('pool.steps.sealed.title')}
            text={summary ?? t('pool.steps.restoring.text')}
          />
          <Stamp large label={t('pool.stamps.sealed')} />
        </Column>
      ) : (
        <StepHeadline />
      )}
      <UnreceivedActions outbox={entryActions(outbox)} />
      <OpeningNotice />
      <View>
        <RemindMe />
        <Fold icon="pencil" label={t('seal.changeOrWithdraw')} note={isSealed ? undefined : summary}>
          <Row icon="scale" label={t('seal.change')} onPress={onChange} />
          <AutoRevealSwitch pool={pool} />
          <WithdrawEntry />
        </Fold>
      </View>
    </PoolPage>
  );
}

function AutoRevealSwitch({ pool: { id, opening } }: Pick<PoolProps, 'pool'>): ReactElement | null {
  const { t } = useTexts();
  const farmer = useFarmer();
  const choose = useAction((autoReveal: boolean) =>
    farmer.queue('setAutoReveal', { poolId: id, autoReveal }),
  );
  if (opening?.status !== 'stored') return null;
  return (
    <>
      <Toggle icon="unlock" label={t('seal.autoReveal')} value={opening.autoReveal} onChange={choose.run} />
      <Notice tone="danger" text={choose.error} />
    </>
  );
}
