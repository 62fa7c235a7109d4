import { hasMajority } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Refusals, UnreceivedActions } from '../../parts/outbox/action-status';
import { LostVote } from '../../parts/pool/lost-vote';
import { useRestoreNotices } from '../../parts/pool/restore-notices';
import type { LotProps } from '../../parts/pool/use-pool';
import { MajorityHolder } from '../../parts/proposals/majority-holder';
import { Proposals } from '../../parts/proposals/proposals';
import { Notice } from '../../ui';
import { PendingPhonedBids } from './phoned-bids';

/** What stands above the bids. In a sale that goes well, that is nothing. */
export function BoardNotices({
  outbox,
  view,
  lot,
  hasVoted,
}: LotProps & { hasVoted: boolean }): ReactElement {
  const { t } = useTexts();
  const restore = useRestoreNotices(view);
  return (
    <>
      {restore.bids}
      <Refusals kinds={hasVoted ? ['phonedBid', 'vote'] : ['phonedBid']} />
      {/* A vote that is being taken back has no bid to show it. */}
      {!hasVoted && <UnreceivedActions outbox={outbox.filter(({ kind }) => kind === 'vote')} />}
      <LostVote />
      {view.stage === 'bidding' && (
        <>
          {hasMajority(view.myEntry?.qtyKg ?? 0, lot.totalKg) && (
            <Notice tone="caution" icon="person" text={t('bids.myMajority')} />
          )}
          <MajorityHolder />
          <Proposals kinds={['remove']} />
        </>
      )}
      <PendingPhonedBids />
    </>
  );
}
