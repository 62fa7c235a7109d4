import { pendingActions } from '@crop-pool/client';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useT } from '../../hooks';
import type { PoolProps } from '../../parts/pool/pool-route';
import { Button, Dialog, Notice } from '../../ui';

/** Offered to a member who has not sealed, or who has withdrawn their entry before sealing ends. */
export function LeavePool({ pool, outbox }: PoolProps): ReactElement | null {
  const t = useT();
  const farmer = useFarmer();
  const [asking, setAsking] = useState(false);
  const leave = useAction(async () => {
    await farmer.queue('leave', { poolId: pool.id });
    router.dismissTo('/');
  });
  const { myEntry, stage } = pool.view ?? {};
  const hasEntry = myEntry && !(stage === 'seal' && myEntry.status === 'withdrawn');
  if (hasEntry || pendingActions(outbox, pool.id, 'seal', 'leave').length > 0) return null;

  return (
    <>
      <Button
        variant="text"
        tone="danger"
        icon="leave"
        label={t('pool.leave.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={asking}
        title={t('pool.leave.title')}
        text={t('pool.leave.text')}
        confirm={{ label: t('pool.leave.confirm'), tone: 'danger', busy: leave.busy, onPress: leave.run }}
        onClose={() => setAsking(false)}
      >
        <Notice tone="danger" text={leave.error} />
      </Dialog>
    </>
  );
}
