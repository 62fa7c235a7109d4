import { entryActions, stageOf, type OwnEntry } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useFarmer, useFormat, useT } from '../../hooks';
import { OpeningNotice } from '../../parts/entry/opening-notice';
import { WithdrawEntry } from '../../parts/entry/withdraw-entry';
import { UnreceivedActions } from '../../parts/outbox/action-status';
import { entryOf } from '../../parts/pool/entry-rows';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import type { PoolProps } from '../../parts/pool/pool-route';
import { RemindMe } from '../../parts/reminders-switch';
import { Column, Fold, Headline, Notice, Row, Stamp, Toggle } from '../../ui';

interface SealedPageProps extends PoolProps {
  entry: OwnEntry;
  onChange(): void;
}

export function SealedPage({ pool, outbox, entry, onChange }: SealedPageProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const figures = entryOf(pool);
  const summary = figures
    ? t('pool.entrySummary', { kg: format.kg(figures.qtyKg), grade: figures.grade })
    : undefined;
  const unsent = entry.waiting ? 'seal_saved' : 'photo_awaited';
  const canChange = stageOf(pool) === 'seal';
  return (
    <PoolPage
      pool={pool}
      title={pool.terms.crop}
      subtitle={undefined}
      action={<BackToPool poolId={pool.id} />}
    >
      {entry.photoStored ? (
        <Column gap="sm">
          <Headline
            icon="lock"
            title={t('pool.steps.sealed.title')}
            text={summary ?? t('pool.steps.restoring.text')}
          />
          <Stamp large label={t('pool.stamps.sealed')} />
        </Column>
      ) : (
        <Headline icon="send" title={t(`pool.steps.${unsent}.title`)} text={t(`pool.steps.${unsent}.text`)} />
      )}
      <UnreceivedActions outbox={entryActions(outbox)} />
      <OpeningNotice pool={pool} outbox={outbox} />
      <Notice text={canChange ? null : t('seal.ended')} />
      <View>
        <RemindMe />
        {canChange ? (
          <Fold
            icon="pencil"
            label={t('seal.changeOrWithdraw')}
            note={entry.photoStored ? undefined : summary}
          >
            <Row icon="scale" label={t('seal.change')} onPress={onChange} />
            <AutoRevealSwitch pool={pool} />
            <WithdrawEntry pool={pool} outbox={outbox} />
          </Fold>
        ) : (
          <WithdrawEntry pool={pool} outbox={outbox} />
        )}
      </View>
    </PoolPage>
  );
}

function AutoRevealSwitch({ pool: { id, opening } }: Pick<PoolProps, 'pool'>): ReactElement | null {
  const t = useT();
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
