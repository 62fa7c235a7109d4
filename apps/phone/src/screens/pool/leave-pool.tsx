import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useTexts } from '../../hooks';
import { Button, Dialog, Notice } from '../../ui';

export function LeavePool({ poolId, mayRejoin }: { poolId: string; mayRejoin: boolean }): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const [asking, setAsking] = useState(false);
  const leave = useAction(async () => {
    await farmer.queue('leave', { poolId });
    router.dismissTo('/');
  });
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
        text={mayRejoin ? t('pool.leave.text') : undefined}
        confirm={{ label: t('pool.leave.confirm'), tone: 'danger', busy: leave.busy, onPress: leave.run }}
        onClose={() => setAsking(false)}
      >
        <Notice tone="danger" text={leave.error} />
      </Dialog>
    </>
  );
}
