import { DAY_MS, type OpenStage } from '@crop-pool/core';
import { deadlinesFrom, termsFrom } from '../kit';
import { peopleIn, type Neighbours, type PracticePool } from './neighbours';

const NEIGHBOURS_IN_OWN_POOL = 4;
/** With four entries, everyone has three sacks to grade. */
const FEWEST_NEIGHBOURS = 3;
const MOST_ADDED_AT_ONCE = 24;

/** A pool that the neighbours create themselves. */
export interface PoolPlan {
  crop: string;
  expectedFarmers: number;
  deadlineDays: Record<OpenStage, number>;
  /** The furthest stage that it reaches without a person. */
  waitsAt: OpenStage;
}

/** One farmer short, so that it waits for a person. Seal is long, so that jumps of the clock do not close it. */
export const POOL_TO_JOIN: PoolPlan = {
  crop: 'Practice beans',
  expectedFarmers: NEIGHBOURS_IN_OWN_POOL + 1,
  deadlineDays: { seal: 21, reveal: 22, grading: 24, bidding: 27, delivery: 32 },
  waitsAt: 'seal',
};

/** Full, so that it runs on to bidding. Its neighbours vote only when the panel tells them to. */
export const POOL_TO_BID_FOR: PoolPlan = {
  crop: 'Practice maize',
  expectedFarmers: NEIGHBOURS_IN_OWN_POOL,
  deadlineDays: { seal: 1, reveal: 2, grading: 3, bidding: 90, delivery: 95 },
  waitsAt: 'bidding',
};

/** All joins are queued at once. Otherwise the first to seal could end the stage before the rest had joined. */
async function joinTogether(everyone: Neighbours, code: string, count: number): Promise<void> {
  const phones = await Promise.all(Array.from({ length: count }, (_, at) => everyone.phoneOf(at + 1)));
  const invitation = await (await everyone.phoneOf(1)).farmer.invitation(code);
  const newcomers = phones.filter((phone) => !phone.pool(invitation.poolId));
  await Promise.all(newcomers.map(({ farmer }) => farmer.join(code, invitation)));
}

/** Brings a pool up to the number of farmers that it expects, and says how many joined. */
export async function addNeighbours(everyone: Neighbours, code: string): Promise<number> {
  const { farmer } = await everyone.phoneOf(1);
  const { poolId, expectedFarmers, memberCount } = await farmer.invitation(code);
  const presentCount = everyone.pool(poolId)?.neighbours.length ?? 0;
  const wantedCount = Math.max(expectedFarmers - memberCount, FEWEST_NEIGHBOURS - presentCount, 1);
  await joinTogether(everyone, code, presentCount + Math.min(wantedCount, MOST_ADDED_AT_ONCE));
  const { neighbours } = await everyone.until(poolId);
  return neighbours.length - presentCount;
}

async function createPool(everyone: Neighbours, plan: PoolPlan): Promise<PracticePool> {
  const { crop, expectedFarmers, deadlineDays, waitsAt } = plan;
  const { farmer } = await everyone.phoneOf(1);
  const nowMs = Math.round(farmer.serverNowMs());
  const deadlinesMs = deadlinesFrom(nowMs, deadlineDays);
  const poolId = await farmer.createPool(
    termsFrom(nowMs, {
      crop,
      expectedFarmers,
      deadlinesMs,
      transportMinor: 450_000n,
      bagKg: 90,
      collectionPlace: 'The practice market',
      collection: 'farmers_deliver',
    }),
  );
  await joinTogether(everyone, (await everyone.until(poolId)).view.code, NEIGHBOURS_IN_OWN_POOL);
  return everyone.until(poolId, ({ neighbours }) =>
    neighbours.every(({ view }) => view.myEntry && view.stage === waitsAt),
  );
}

/** Returns a function that gives the plan's pool, and creates a new one whenever the last has moved on. */
export function keepOpen(everyone: Neighbours, plan: PoolPlan, nowMs: number): () => Promise<PracticePool> {
  // A pool from an earlier run is used again, unless it has a person in it, who might never come back.
  const leftOver = everyone.pools().find((pool) => {
    const { crop, stage, deadlinesMs } = pool.view;
    const isWaiting = crop === plan.crop && stage === plan.waitsAt && deadlinesMs[stage] > nowMs + DAY_MS;
    return isWaiting && peopleIn(pool).length === 0 && pool.neighbours.length === NEIGHBOURS_IN_OWN_POOL;
  });
  let poolId = leftOver?.view.id;
  let creating: Promise<PracticePool> | undefined;

  return async () => {
    const current = poolId ? await everyone.until(poolId) : undefined;
    if (current?.view.stage === plan.waitsAt) return current;
    creating ??= createPool(everyone, plan)
      .then((pool) => {
        poolId = pool.view.id;
        return pool;
      })
      .finally(() => (creating = undefined));
    return creating;
  };
}
