import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarmer, useTexts } from '../../hooks';
import { AskFirst } from '../../ui';

export function LeavePool({ poolId, mayRejoin }: { poolId: string; mayRejoin: boolean }): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const leave = (): Promise<void> => farmer.queue('leave', { poolId }).then(() => router.dismissTo('/'));
  return (
    <AskFirst
      opener={{ variant: 'text', tone: 'danger', icon: 'leave', label: t('pool.leave.action') }}
      title={t('pool.leave.title')}
      text={mayRejoin ? t('pool.leave.text') : undefined}
      confirm={{ label: t('pool.leave.confirm'), onPress: leave }}
    />
  );
}
