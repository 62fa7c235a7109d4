import { awaitingMyConfirmation, myVote, sacksToGrade, votableBids } from '@crop-pool/client';
import type { Farmer, Outbox, PoolState, Step } from '@crop-pool/client';
import { GRADES, isUnusuallyHeavy, LIMITS, REPORT_KINDS } from '@crop-pool/core';
import { bestBid } from '../../dev/practice/moves';
import type { Dice, Range, Weighted } from '../dice';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import type { Person } from './person';
import { SACK_PHOTO } from './photos';

/** A farmer looking at their pool. They go by this screen alone, however far behind it is. */
export interface Scene {
  world: World;
  person: Person;
  phone: Phone;
  dice: Dice;
  app: Farmer;
  poolId: string;
  pool: PoolState;
  outbox: Outbox;
}

/** Returns nothing when there is nothing to do. */
export type Move = (scene: Scene) => Promise<unknown> | false | null | undefined;

const DELIVERED_PERCENT: Weighted<Range> = [
  [70, [100, 100]],
  [10, [50, 50]],
  [12, [1, 99]],
  [3, [0, 0]],
  [5, [101, 130]],
];

export const record: Move = async ({ world, phone, dice, app, pool, poolId }) => {
  const promisedKg = pool.view?.myEntry?.qtyKg ?? 0;
  const percent = world.plan.flop === 'nobody delivers' ? 0 : dice.within(DELIVERED_PERCENT);
  const deliveredKg = Math.min(LIMITS.qtyKg, Math.floor((promisedKg * percent) / 100));
  await app.queue('delivery', { poolId, deliveredKg });
  if (deliveredKg < promisedKg) world.journal.count('delivered short', phone.name);
};

export function shun({ dice, app, poolId }: Scene, sackId: string): Promise<unknown> {
  if (dice.chance(0.5)) return app.queue('block', { poolId, sackId });
  return app.queue('report', { poolId, sackId, kind: dice.pick(REPORT_KINDS), note: '' });
}

const vote: Move = ({ dice, app, pool, poolId, outbox }) => {
  const bids = votableBids(pool, app.serverNowMs());
  const best = bestBid(bids);
  if (!best || best.id === myVote(pool, outbox).bidId) return;
  return app.queue('vote', { poolId, bidId: (dice.chance(0.75) ? best : dice.pick(bids)).id });
};

/** What a farmer does about the step that the app puts before them. */
export const STEP_MOVES: Partial<Record<Step, Move>> = {
  seal({ world, person, phone, dice, app, poolId }) {
    if (person.goesOnTo('leave')) return app.queue('leave', { poolId });
    if (world.plan.flop === 'nobody seals') return;
    return app.seal({
      poolId,
      qtyKg: person.typeQuantityKg(),
      grade: dice.pick(GRADES),
      photoUri: phone.files.capture(SACK_PHOTO),
      autoReveal: dice.chance(0.7),
    });
  },

  reveal: ({ app, poolId }) => app.reveal(poolId),

  grade(scene) {
    const { dice, app, pool, poolId, outbox } = scene;
    const sackId = dice.pick(sacksToGrade(pool, outbox));
    if (dice.chance(0.06)) return shun(scene, sackId);
    return app.queue('grade', { poolId, sackId, scores: [dice.int(1, 5), dice.int(3, 5), dice.int(2, 4)] });
  },

  vote,
  voted: vote,
  record,

  confirm({ dice, app, pool, poolId, outbox }) {
    const { seat, recordedKg, revealedKg } = dice.pick(awaitingMyConfirmation(pool, outbox));
    const deliveredKg = dice.chance(0.05) ? dice.int(0, 500) : (recordedKg ?? 0);
    return app.queue('confirm', {
      poolId,
      seat,
      deliveredKg,
      typed: isUnusuallyHeavy(deliveredKg, revealedKg ?? 0),
    });
  },
};
