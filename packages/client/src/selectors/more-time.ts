import { asksNeeded, isOpenStage, isTakingPart, LIMITS } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { pendingActions, type Outbox } from './actions';
import { myMember } from './pool';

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
