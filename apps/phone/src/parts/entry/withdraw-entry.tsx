import type { PoolState } from '@crop-pool/client';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useFarmer, useServerNow, useTexts } from '../../hooks';
import { AskFirst, Text } from '../../ui';
import { useStanding } from '../pool/use-standing';

export function WithdrawEntry({ pool }: { pool: PoolState }): ReactElement | null {
  const { t } = useTexts();
  const farmer = useFarmer();
  const nowMs = useServerNow();
  const { stage, entry, may } = useStanding(pool);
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
