import { entryActions } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmer, useTexts } from '../../hooks';
import { OpeningNotice } from '../../parts/entry/opening-notice';
import { WithdrawEntry } from '../../parts/entry/withdraw-entry';
import { UnreceivedActions } from '../../parts/outbox/action-status';
import { EntryRows } from '../../parts/pool/entry-rows';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { StepHeadline } from '../../parts/pool/step-headline';
import type { PoolProps } from '../../parts/pool/use-pool';
import { RemindMe } from '../../parts/reminders-switch';
import { ActionButton, Headline, Stamp } from '../../ui';

/** The entry once it can no longer be changed: its reveal, and what became of it. */
export function RevealPage({ pool, outbox, standing }: PoolProps): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const { step, entry, noEntryReason, sees, may } = standing;
  const action =
    step === 'reveal' ? (
      <ActionButton icon="unlock" label={t('reveal.action')} onPress={() => farmer.reveal(pool.id)} />
    ) : (
      <BackToPool />
    );
  return (
    <PoolPage title={t('pool.myEntry')} action={action}>
      {entry?.isRevealed ? (
        <>
          <Headline icon="unlock" title={t('pool.steps.revealed.title')} text={t('reveal.verified')} />
          <Stamp large label={t('pool.stamps.revealed')} />
        </>
      ) : step === 'reveal' ? (
        <Headline icon="unlock" title={t('pool.steps.reveal.title')} text={t('reveal.ready')} />
      ) : (
        <>
          <StepHeadline />
          <OpeningNotice />
        </>
      )}
      {noEntryReason === 'rejected' && <Stamp large kind="refused" label={t('pool.stamps.rejected')} />}
      <UnreceivedActions outbox={entryActions(outbox)} />
      <View>
        {sees.entry && <EntryRows />}
        {may.withdraw && <RemindMe />}
        <WithdrawEntry />
      </View>
    </PoolPage>
  );
}
