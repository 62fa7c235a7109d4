import { bidOfLostVote } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Notice } from '../../ui';
import { endingOf } from './board';
import type { PoolProps } from './pool-route';
import { usePoolNow } from './use-pool-now';

/** Says that the farmer's vote ended with its bid, until they vote again. */
export function LostVote({ pool, outbox }: PoolProps): ReactElement | null {
  const { t, format } = useTexts();
  const bid = bidOfLostVote(pool, outbox, usePoolNow(pool));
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
