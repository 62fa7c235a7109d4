import { awaitsConfirmation, type MemberView } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { isWaiting, pendingActions, type Outbox } from './actions';
import { myMember } from './pool';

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
