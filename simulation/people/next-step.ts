import type { Farmer, Outbox, PoolState } from '@crop-pool/client';
import { GRADES, LIMITS, REPORT_KINDS } from '@crop-pool/core';
import { bestBid, nextAction } from '../../dev/kit';
import type { Choices, HeadlessPhone, Range, SeededRandom, Weighted } from '../../dev/kit';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import type { Person } from './person';
import { SACK_PHOTO } from './photos';

/** A farmer looking at their pool. They act on what the phone shows, however far behind the server it is. */
export interface Situation {
  world: World;
  person: Person;
  phone: Phone;
  random: SeededRandom;
  app: HeadlessPhone;
  farmer: Farmer;
  poolId: string;
  pool: PoolState;
  outbox: Outbox;
}

/** Returns a promise if it does something, and otherwise a falsy value. */
export type Move = (situation: Situation) => Promise<unknown> | false | null | undefined;

const DELIVERED_PERCENT: Weighted<Range> = [
  [70, [100, 100]],
  [10, [50, 50]],
  [12, [1, 99]],
  [3, [0, 0]],
  [5, [101, 130]],
];

export function randomChoices({ world: { plan }, person, random }: Situation): Choices {
  return {
    entry() {
      if (plan.missedStep === 'nobody seals') return undefined;
      const qtyKg = person.typeQuantityKg();
      return { qtyKg, grade: random.pick(GRADES), photo: SACK_PHOTO, autoReveal: random.chance(0.7) };
    },
    sack: (ungradedIds) => random.pick(ungradedIds),
    scores: () => [random.int(1, 5), random.int(3, 5), random.int(2, 4)],
    bidId(votable, votedBidId) {
      const bestId = bestBid(votable)?.id;
      return bestId === votedBidId || random.chance(0.75) ? bestId : random.pick(votable).id;
    },
    deliveredKg(revealedKg) {
      const percent = plan.missedStep === 'nobody delivers' ? 0 : random.within(DELIVERED_PERCENT);
      return Math.min(LIMITS.qtyKg, Math.floor((revealedKg * percent) / 100));
    },
    neighbour: (awaiting) => random.pick(awaiting),
    seenKg: (recordedKg) => (random.chance(0.05) ? random.int(0, 500) : recordedKg),
  };
}

export async function recordWeight(
  { world, phone, farmer, pool, poolId }: Situation,
  deliveredKg: number,
): Promise<void> {
  await farmer.queue('delivery', { poolId, deliveredKg });
  if (deliveredKg < (pool.view?.myEntry?.qtyKg ?? 0)) world.log.count('delivered short', phone.name);
}

export function reportOrBlock({ random, farmer, poolId }: Situation, sackId: string): Promise<unknown> {
  if (random.chance(0.5)) return farmer.queue('block', { poolId, sackId });
  return farmer.queue('report', { poolId, sackId, kind: random.pick(REPORT_KINDS), note: '' });
}

/** Usually takes the step that the app shows. Some farmers leave in place of sealing, or object to a sack. */
export const takeNextStep: Move = (situation) => {
  const { person, random, app, farmer, poolId } = situation;
  if (app.step(poolId) === 'seal' && person.takeIfDue('leave')) return farmer.queue('leave', { poolId });
  const action = nextAction(app, poolId, randomChoices(situation));
  if (action?.kind === 'grade' && random.chance(0.06)) return reportOrBlock(situation, action.input.sackId);
  if (action?.kind === 'delivery') return recordWeight(situation, action.input.deliveredKg);
  return action && app.do(action);
};
