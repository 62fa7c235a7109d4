import { mayWithdrawEntry, ownEntry, stageOf } from '@crop-pool/client';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useServerNow, useT } from '../../hooks';
import { Dialog, Notice, Row, Text } from '../../ui';
import type { PoolProps } from '../pool/pool-route';

export function WithdrawEntry({ pool, outbox }: PoolProps): ReactElement | null {
  const t = useT();
  const farmer = useFarmer();
  const nowMs = useServerNow();
  const [asking, setAsking] = useState(false);
  const withdraw = useAction(async (entryId: string) => {
    await farmer.queue('withdrawEntry', { poolId: pool.id, entryId });
    router.dismissTo(`/pool/${pool.id}`);
  });
  const entry = ownEntry(pool, outbox);
  if (!entry || !mayWithdrawEntry(pool, outbox)) return null;
  const canSealAgain = stageOf(pool) === 'seal' && nowMs < pool.terms.deadlinesMs.seal;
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
        {stageOf(pool) === 'bidding' && <Text>{t('seal.withdraw.bidsLapse')}</Text>}
        <Notice tone="danger" text={withdraw.error} />
      </Dialog>
    </>
  );
}
