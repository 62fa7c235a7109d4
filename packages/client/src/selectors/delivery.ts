import {
  awaitsConfirmation,
  HOUR_MS,
  isBefore,
  isOpenStage,
  isTakingPart,
  type MemberView,
  type PoolView,
} from '@crop-pool/core';
import type { FarmerState, PoolState } from '../api/state';
import { isWaiting, pendingActions, type Outbox } from './actions';
import { myMember } from './pool';

type Confirmation = PoolView['seenByOthers'][number];

/** The phone last saw an earlier stage, so long ago that the buyer may have come. Weights can be saved meanwhile. */
export function mayBeInDelivery({ view, checkedAtMs }: PoolState, nowMs: number): boolean {
  const status = view?.myEntry?.status;
  if (!view || (status !== 'sealed' && status !== 'revealed')) return false;
  if (!isBefore(view.stage, 'delivery') || nowMs - (checkedAtMs ?? 0) < HOUR_MS) return false;
  // Once the farmer has graded, the others can reach a sale without them, ahead of every deadline.
  const hasGraded =
    view.stage === 'bidding' || (view.stage === 'grading' && view.mySacks.every(({ graded }) => graded));
  return hasGraded || (isOpenStage(view.stage) && nowMs >= view.deadlinesMs[view.stage]);
}

export interface MyWeight {
  recordedKg: number | null;
  confirmedKg: number | null;
  /** The record is still only on this phone. */
  waiting: boolean;
}

export function myWeight(pool: PoolState, outbox: Outbox): MyWeight {
  const me = myMember(pool);
  const queued = pendingActions(outbox, pool.id, 'delivery', 'lateWeight').at(-1);
  return {
    recordedKg: queued?.input.deliveredKg ?? me?.recordedKg ?? null,
    confirmedKg: me?.confirmedKg ?? null,
    waiting: !!queued && isWaiting(queued),
  };
}

/** The commands for a record and for a confirmation, going by what the phone knows of the pool. */
export function weightCommands({ stage, graceEndsAtMs }: PoolView): {
  record: 'delivery' | 'lateWeight';
  confirm: 'confirm' | 'lateConfirm';
} {
  if (isBefore('delivery', stage)) return { record: 'lateWeight', confirm: 'lateConfirm' };
  return { record: graceEndsAtMs === null ? 'delivery' : 'lateWeight', confirm: 'confirm' };
}

/**
 * What a neighbour saw of the farmer's weight, while their own record is missing or says otherwise. Recording that
 * figure would settle it. Of several, it is the one nearest to the record.
 */
export function differingConfirmation(pool: PoolState, outbox: Outbox): Confirmation | undefined {
  const { recordedKg, confirmedKg } = myWeight(pool, outbox);
  const { view } = pool;
  const isOpen = recordedKg === null || (view?.stage === 'delivery' && recordedKg !== confirmedKg);
  if (!view || !isOpen) return undefined;
  const ownKg = recordedKg ?? confirmedKg;
  const gapKg = ({ deliveredKg }: Confirmation): number =>
    Math.abs(deliveredKg - (ownKg ?? view.myEntry?.qtyKg ?? 0));
  const [nearest] = [...view.seenByOthers].sort((a, b) => gapKg(a) - gapKg(b));
  return nearest?.deliveredKg === ownKg ? undefined : nearest;
}

export interface MyConfirmation {
  kg: number;
  /** It is still only on this phone. */
  waiting: boolean;
}

/** By the owner's seat, the weight that the farmer last said they saw, where no record has matched it yet. */
export function myConfirmations({ id, view }: PoolState, outbox: Outbox): Map<number, MyConfirmation> {
  const given = new Map<number, MyConfirmation>();
  for (const { seat, deliveredKg } of view?.myConfirmations ?? [])
    given.set(seat, { kg: deliveredKg, waiting: false });
  for (const action of pendingActions(outbox, id, 'confirm', 'lateConfirm')) {
    given.set(action.input.seat, { kg: action.input.deliveredKg, waiting: isWaiting(action) });
  }
  return given;
}

/** The neighbours to ask the farmer about. Once they have said what they saw, they are not pressed to change it. */
export function awaitingMyConfirmation(pool: PoolState, outbox: Outbox): MemberView[] {
  const { view } = pool;
  if (view?.stage !== 'delivery' || view.myEntry?.status !== 'revealed') return [];
  const given = myConfirmations(pool, outbox);
  return view.members.filter(
    (member) => member.seat !== view.mySeat && awaitsConfirmation(member) && !given.has(member.seat),
  );
}

/** What the farmer has yet to do about weights, their own first. */
export function weightDuties(pool: PoolState, outbox: Outbox): ('record' | 'weights_differ' | 'confirm')[] {
  if (pool.view?.stage !== 'delivery') return [];
  const forNeighbours = awaitingMyConfirmation(pool, outbox).length ? (['confirm'] as const) : [];
  if (myWeight(pool, outbox).recordedKg === null) return ['record', ...forNeighbours];
  return differingConfirmation(pool, outbox) ? ['weights_differ', ...forNeighbours] : [...forNeighbours];
}

export function hasUnsentWeights({ id }: PoolState, outbox: Outbox): boolean {
  return pendingActions(outbox, id, 'delivery', 'lateWeight', 'confirm', 'lateConfirm').some(isWaiting);
}

export interface NeighbourOnPhone {
  farmerId: string;
  member: MemberView;
  /** Their confirmation of the viewer's weight, until the pool has it. */
  unsentKg: number | undefined;
}

/**
 * The pool's other sellers who use this phone. Their own views may be old, so `view` decides who still sells.
 */
export function neighboursOnPhone(farmers: readonly FarmerState[], view: PoolView): NeighbourOnPhone[] {
  return farmers.flatMap(({ profile: { farmerId }, pools, outbox }) => {
    const theirPool = pools[view.id];
    const self = theirPool && myMember(theirPool);
    const member = view.members.find(({ seat }) => seat === self?.seat) ?? self;
    if (!member?.alias || member.seat === view.mySeat || !isTakingPart(view.stage, member.entryStatus))
      return [];
    const unsent = pendingActions(outbox, view.id, 'confirm').findLast(
      (action) => isWaiting(action) && action.input.seat === view.mySeat,
    );
    return { farmerId, member, unsentKg: unsent?.input.deliveredKg };
  });
}
