import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarmer, useTexts } from '../../hooks';
import { AskFirst, Text } from '../../ui';
import { usePool } from '../pool/use-pool';

export function WithdrawEntry(): ReactElement | null {
  const { t } = useTexts();
  const { pool, standing, nowMs } = usePool();
  const farmer = useFarmer();
  const { stage, entry, may } = standing;
  if (!entry || !may.withdraw) return null;
  const canSealAgain = may.seal && nowMs < pool.terms.deadlinesMs.seal;
  const withdraw = async (): Promise<void> => {
    await farmer.queue('withdrawEntry', { poolId: pool.id, entryId: entry.id });
    router.dismissTo(`/pool/${pool.id}`);
  };
  return (
    <AskFirst
      asRow
      opener={{ tone: 'danger', icon: 'leave', label: t('seal.withdraw.action') }}
      title={t('seal.withdraw.title')}
      text={t(canSealAgain ? 'seal.withdraw.duringSeal' : 'seal.withdraw.forGood')}
      deliberate={!canSealAgain}
      confirm={{ label: t('seal.withdraw.confirm'), onPress: withdraw }}
    >
      {stage === 'bidding' && <Text>{t('seal.withdraw.bidsLapse')}</Text>}
    </AskFirst>
  );
}
