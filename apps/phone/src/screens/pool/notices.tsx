import { bidOfLostVote, majorityHolder, NEAR_DEADLINE_MS, openProposals } from '@crop-pool/client';
import { recentDecision, refusedActions, type OpenProposal } from '@crop-pool/client';
import { DAY_MS, proposalKey, UNKNOWN } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { OutboxRow } from '../../parts/outbox/outbox-row';
import { GraceNotice } from '../../parts/pool/grace-notice';
import { LostVote } from '../../parts/pool/lost-vote';
import { useRestoreNotices } from '../../parts/pool/restore-notices';
import type { PoolProps } from '../../parts/pool/use-pool';
import { MajorityHolder } from '../../parts/proposals/majority-holder';
import { ProposalCard } from '../../parts/proposals/proposal-card';
import { AgreedNotice } from '../../parts/proposals/proposals';
import { isOffered, ProposeButton } from '../../parts/proposals/propose';
import { Column, Notice } from '../../ui';
import { NEW_ROUND } from './main-action';
import { mayAskForTime, MoreTime } from './more-time';

/** Long enough to be seen by a farmer who has a signal only on market day. */
const DOWNTIME_IS_NEWS_MS = 7 * DAY_MS;

export interface Notices {
  /** In order of precedence. */
  pressing: ReactElement[];
  /** The proposals to which the farmer has said "Not now". */
  skipped: ReactElement[];
}

/** All that the page has to say besides the step. What needs the farmer comes before what only informs them. */
export function useNotices(props: PoolProps): Notices {
  const { t, format } = useTexts();
  const { pool, outbox, standing, nowMs } = props;
  const { view } = pool;
  const { step, deadlineMs, isOut, isStopped, may } = standing;
  const proposals = openProposals(pool, outbox, nowMs);
  // Noted once, so that a card does not move away under the finger that agrees to it.
  const [answeredKeys] = useState(() => proposals.filter(({ mine }) => mine).map(keyOf));

  const restore = useRestoreNotices(view);
  const refusals = refusedActions(outbox).map((action) => (
    <OutboxRow key={action.requestId} action={action} />
  ));
  if (isOut) return { pressing: refusals.concat(restore.earlierSheet ?? []), skipped: [] };
  if (!view) return { pressing: [...refusals, <Notice key="unread" text={t('pool.unread')} />], skipped: [] };

  const isAnswered = (open: OpenProposal): boolean => !open.skipped && answeredKeys.includes(keyOf(open));
  const card = (open: OpenProposal): ReactElement => <ProposalCard key={keyOf(open)} open={open} />;
  const { entriesToOpen, graceEndsAtMs, downtimeDeadlineMs } = view;
  const isRunning = !isStopped && deadlineMs !== null;
  const decided = recentDecision(view, nowMs);
  const holder = may.findBuyers && majorityHolder(view);
  const isTimeShort = isRunning && nowMs < deadlineMs && deadlineMs - nowMs < NEAR_DEADLINE_MS;

  const pressing = [
    ...proposals.filter((open) => !open.skipped && !isAnswered(open)).map(card),
    (restore.earlierSheet || restore.bids.length > 0) && (
      <Column key="restoreLosses" gap="sm">
        {restore.bids}
        {restore.earlierSheet}
      </Column>
    ),
    restore.progress,
    isRunning && bidOfLostVote(pool, outbox, nowMs) && <LostVote key="lostVote" />,
    ...refusals,
    isRunning && entriesToOpen && entriesToOpen.seats.length > 0 && (
      // Cheap phones stop apps in the background, so a neighbour's entry may depend on this farmer coming back.
      <Notice
        key="revealFor"
        icon="people"
        text={t('reveal.forNeighbour', { when: format.dateTime(entriesToOpen.fromMs) })}
      />
    ),
    ...proposals.filter(isAnswered).map(card),
    isRunning && graceEndsAtMs !== null && (
      <Column key="overdue" gap="sm">
        <GraceNotice view={view} />
        <ProposeButton proposal={NEW_ROUND} />
      </Column>
    ),
    decided && <AgreedNotice key="agreed" proposal={decided} />,
    holder && isOffered(props, { kind: 'remove', seat: holder.seat }) && <MajorityHolder key="majority" />,
    isRunning && downtimeDeadlineMs !== null && nowMs <= downtimeDeadlineMs + DOWNTIME_IS_NEWS_MS && (
      <Notice key="downtime" icon="clock" text={t('pool.downtime')} />
    ),
    isTimeShort && mayAskForTime(props) && <MoreTime key="moreTime" view={view} />,
    step !== 'update_app' && view.proposals.some(({ proposal }) => proposal.kind === UNKNOWN) && (
      <Notice key="unknown" tone="caution" text={t('proposals.unknown')} />
    ),
  ].flatMap((notice) => notice || []);
  return { pressing, skipped: proposals.filter(({ skipped }) => skipped).map(card) };
}

function keyOf({ proposal }: Pick<OpenProposal, 'proposal'>): string {
  return proposalKey(proposal);
}
