import { weightCommands } from '@crop-pool/client';
import { LIMITS, payoutSheet } from '@crop-pool/core';
import { recordAction, type Range, type Weighted } from '../../dev/kit';
import type { World } from '../world/world';
import { missedStep } from './group';
import type { Person } from './person';
import type { Move } from './situation';

const DELIVERED_PERCENT: Weighted<Range> = [
  [70, [100, 100]],
  [10, [50, 50]],
  [12, [1, 99]],
  [3, [0, 0]],
  [5, [101, 130]],
];

/** What the scale shows for this farmer's crop. */
export function drawDeliveredKg(world: World, { random, name }: Person, revealedKg: number): number {
  const percent = missedStep(world) === 'nobody delivers' ? 0 : random.within(DELIVERED_PERCENT);
  if (percent < 100) world.log.count('delivered short', name);
  return Math.min(LIMITS.qtyKg, Math.floor((revealedKg * percent) / 100));
}

/** What a neighbour says that the scale showed. */
export function drawSeenKg({ log }: World, { random, name }: Person, recordedKg: number): number {
  if (!random.chance(0.08)) return recordedKg;
  log.count('disputed a weight', name);
  return random.pick([Math.abs(recordedKg - 1), random.int(0, 500)]);
}

/** After the pool has ended, this makes a proposal. */
export const correctWeight: Move = ({ world, person, random, app, pool }) => {
  const promisedKg = pool.view?.myEntry?.qtyKg;
  const action = promisedKg
    ? recordAction(pool, random.pick([promisedKg, random.int(0, promisedKg)]))
    : undefined;
  return action && app.do(action).then(() => world.log.count('corrected a weight', person.name));
};

export const confirmAheadOfRecord: Move = ({ farmer, random, pool: { view }, poolId }) => {
  if (!view?.myEntry?.qtyKg) return;
  const { seat, revealedKg } = random.pick(view.members);
  if (seat === view.mySeat || !revealedKg) return;
  return farmer.queue(weightCommands(view).confirm, { poolId, seat, deliveredKg: revealedKg, typed: true });
};

export const markReceived: Move = ({ farmer, random, pool: { view }, poolId }) => {
  const toPayMinor = view && payoutSheet(view)?.mine.toPayMinor;
  if (typeof toPayMinor !== 'bigint') return;
  const receivedMinor = random.chance(0.8) ? toPayMinor : random.pick([toPayMinor / 2n, null]);
  return farmer.queue('markReceived', { poolId, receivedMinor });
};
