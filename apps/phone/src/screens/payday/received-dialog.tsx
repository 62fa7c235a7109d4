import { myReceived } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useAction, useFarmer } from '../../hooks';
import type { Payout } from '../../parts/payout/payout';
import { usePool } from '../../parts/pool/use-pool';
import { Button, Dialog, Field, Notice } from '../../ui';
import { useMoneyField } from './use-money-field';

export function ReceivedDialog({ t, view, own, onClose }: Payout & { onClose(): void }): ReactElement {
  const { pool, outbox } = usePool();
  const farmer = useFarmer();
  const amount = useMoneyField('received', view, own.mine.toPayMinor);
  const mark = useAction(async (receivedMinor: bigint | null) => {
    await farmer.queue('markReceived', { poolId: pool.id, receivedMinor });
    onClose();
  });

  function submit(): void {
    const receivedMinor = amount.submit();
    if (receivedMinor !== null) mark.run(receivedMinor || null);
  }
  return (
    <Dialog
      title={t('payday.received.mark')}
      text={t('payday.received.note')}
      confirm={{ label: t('payday.received.save'), busy: mark.busy, onPress: submit }}
      onClose={onClose}
    >
      <Field {...amount.field} label={t('payday.received.field')} onSubmitEditing={submit} />
      {myReceived(pool, outbox).receivedMinor !== null && (
        <Button label={t('payday.received.undo')} onPress={() => mark.run(null)} />
      )}
      <Notice tone="danger" text={mark.error} />
    </Dialog>
  );
}
