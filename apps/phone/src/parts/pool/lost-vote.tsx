import { bidOfLostVote } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Notice } from '../../ui';
import { endingOf } from './board';
import { usePool } from './use-pool';

/** Says that the farmer's vote ended with its bid, until they vote again. */
export function LostVote(): ReactElement | null {
  const { t, format } = useTexts();
  const { pool, outbox, nowMs } = usePool();
  const bid = bidOfLostVote(pool, outbox, nowMs);
  if (!bid) return null;
  return (
    <Notice
      tone="caution"
      icon="vote"
      title={t('bids.voteGone', { amount: format.money(bid.amountMinor, pool.terms) })}
      text={t(`bids.status.${endingOf(bid)}`)}
    />
  );
}
