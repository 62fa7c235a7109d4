import type { PoolState } from '@crop-pool/client';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useServerNow, useTexts } from '../../hooks';
import { Dialog, Notice, Row, Text } from '../../ui';
import { useStanding } from '../pool/use-standing';

export function WithdrawEntry({ pool }: { pool: PoolState }): ReactElement | null {
  const { t } = useTexts();
  const farmer = useFarmer();
  const nowMs = useServerNow();
  const [asking, setAsking] = useState(false);
  const withdraw = useAction(async (entryId: string) => {
    await farmer.queue('withdrawEntry', { poolId: pool.id, entryId });
    router.dismissTo(`/pool/${pool.id}`);
  });
  const { stage, entry, may } = useStanding(pool);
  if (!entry || !may.withdraw) return null;
  const canSealAgain = may.seal && nowMs < pool.terms.deadlinesMs.seal;
  return (
    <>
      <Row tone="danger" icon="leave" label={t('seal.withdraw.action')} onPress={() => setAsking(true)} />
      <Dialog
        open={asking}
        title={t('seal.withdraw.title')}
        text={t(canSealAgain ? 'seal.withdraw.duringSeal' : 'seal.withdraw.forGood')}
        deliberate={!canSealAgain}
        confirm={{
          label: t('seal.withdraw.confirm'),
          tone: 'danger',
          busy: withdraw.busy,
          onPress: () => withdraw.run(entry.id),
        }}
        onClose={() => setAsking(false)}
      >
        {stage === 'bidding' && <Text>{t('seal.withdraw.bidsLapse')}</Text>}
        <Notice tone="danger" text={withdraw.error} />
      </Dialog>
    </>
  );
}
