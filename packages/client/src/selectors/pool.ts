import {
  asksNeeded,
  awaitsConfirmation,
  coversCosts,
  isOpenStage,
  isTakingPart,
  LIMITS,
  type BidView,
  type MemberView,
  type Stage,
} from '@crop-pool/core';
import type { PoolState } from '../state';
import { isWaiting, pendingActions, type Outbox } from './actions';

/** A pool that has not been read yet was created or joined just now, so it is at seal. */
export function stageOf({ view }: PoolState): Stage {
  return view?.stage ?? 'seal';
}

/** Null once the pool has ended. */
export function currentDeadlineMs(pool: PoolState): number | null {
  const stage = stageOf(pool);
  return isOpenStage(stage) ? (pool.view?.graceEndsAtMs ?? pool.terms.deadlinesMs[stage]) : null;
}

/** Running pools first, by nearest deadline, then ended ones, newest first. */
export function poolsInOrder(pools: Record<string, PoolState>): PoolState[] {
  const dueMs = (pool: PoolState): number => currentDeadlineMs(pool) ?? Number.MAX_SAFE_INTEGER;
  const createdMs = (pool: PoolState): number => pool.view?.createdAtMs ?? Number.MAX_SAFE_INTEGER;
  return Object.values(pools).sort((a, b) => dueMs(a) - dueMs(b) || createdMs(b) - createdMs(a));
}

export function myMember({ view }: PoolState): MemberView | undefined {
  return view?.members.find(({ seat }) => seat === view.mySeat);
}

/** The ids of the assigned sacks that are not yet graded, reported or blocked. */
export function sacksToGrade({ id, view }: PoolState, outbox: Outbox): string[] {
  if (view?.stage !== 'grading') return [];
  const handled = pendingActions(outbox, id, 'grade', 'report', 'block').map(({ input }) => input.sackId);
  return view.mySacks
    .filter(({ sackId, graded }) => !graded && !handled.includes(sackId))
    .map(({ sackId }) => sackId);
}

/** The bids that are open now and cover the premium and the transport. */
export function votableBids({ view, terms }: PoolState, nowMs: number): BidView[] {
  const { premiumRateBp, transportMinor } = terms;
  return (view?.bids ?? []).filter(
    ({ status, validUntilMs, amountMinor }) =>
      status === 'open' &&
      nowMs < validUntilMs &&
      coversCosts({ bidMinor: amountMinor, premiumRateBp, transportMinor }),
  );
}

/** `waiting`: the pool has not received the farmer's latest choice. */
export function myVote({ id, view }: PoolState, outbox: Outbox): { bidId: number | null; waiting: boolean } {
  const queued = pendingActions(outbox, id, 'vote').at(-1);
  const bidId = queued ? queued.input.bidId : (view?.myVoteBidId ?? null);
  return { bidId, waiting: !!queued && isWaiting(queued) };
}

export function myWeight(
  pool: PoolState,
  outbox: Outbox,
): { recordedKg: number | null; confirmedKg: number | null; waiting: boolean } {
  const me = myMember(pool);
  const queued = pendingActions(outbox, pool.id, 'delivery').at(-1);
  return {
    recordedKg: queued?.input.deliveredKg ?? me?.recordedKg ?? null,
    confirmedKg: me?.confirmedKg ?? null,
    waiting: !!queued && isWaiting(queued),
  };
}

/** By seat, the weight that the farmer last vouched for and that does not count yet. */
export function myConfirmations({ id, view }: PoolState, outbox: Outbox): Map<number, number> {
  const queued = pendingActions(outbox, id, 'confirm').map(({ input }) => input);
  const given = [...(view?.myConfirmations ?? []), ...queued];
  return new Map(given.map(({ seat, deliveredKg }) => [seat, deliveredKg]));
}

export function awaitingMyConfirmation(pool: PoolState, outbox: Outbox): MemberView[] {
  const { view } = pool;
  if (view?.stage !== 'delivery' || view.myEntry?.status !== 'revealed') return [];
  const given = myConfirmations(pool, outbox);
  return view.members.filter(
    (member) =>
      member.seat !== view.mySeat &&
      awaitsConfirmation(member) &&
      given.get(member.seat) !== member.recordedKg,
  );
}

export interface MoreTime {
  askedCount: number;
  neededCount: number;
  iAsked: boolean;
  extensionsLeft: number;
}

/** Null when the farmer has no say: the pool is unread or over, or they are out of the sale. */
export function moreTime(pool: PoolState, outbox: Outbox): MoreTime | null {
  const { view } = pool;
  const me = myMember(pool);
  if (!view || !me || !isOpenStage(view.stage) || !isTakingPart(view.stage, me.entryStatus)) return null;
  const queued = pendingActions(outbox, pool.id, 'extend')
    .filter(({ input }) => input.stage === view.stage && input.extensionCount === view.extensionCount)
    .at(-1);
  const iAsked = queued?.input.wanted ?? me.wantsMoreTime;
  // A farmer who has deleted their data can no longer ask.
  const voices = view.members.filter(
    ({ alias, entryStatus }) => alias !== null && isTakingPart(view.stage, entryStatus),
  );
  return {
    askedCount: voices.filter((member) => (member === me ? iAsked : member.wantsMoreTime)).length,
    neededCount: asksNeeded(voices.length),
    iAsked,
    extensionsLeft: LIMITS.extensions - view.extensionCount,
  };
}
