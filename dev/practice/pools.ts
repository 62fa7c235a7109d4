import { DAY_MS, OPEN_STAGES, type DeadlinesMs, type OpenStage } from '@crop-pool/core';
import { peopleIn } from './moves';
import type { Village, VillageTable } from './village';

const HOST_NEIGHBOURS = 4;
/** With four entries, everyone has three sacks to grade. */
const FEWEST_NEIGHBOURS = 3;
const MOST_ADDED_AT_ONCE = 24;

export interface Plan {
  crop: string;
  expectedFarmers: number;
  deadlineDays: Record<OpenStage, number>;
  /** Where the neighbours can take it by themselves. */
  waitsAt: OpenStage;
}

/** One farmer short, so that it waits for a person. Its code outlasts another pool's jumps of the clock. */
export const POOL_TO_JOIN: Plan = {
  crop: 'Practice beans',
  expectedFarmers: HOST_NEIGHBOURS + 1,
  deadlineDays: { seal: 21, reveal: 22, grading: 24, bidding: 27, delivery: 32 },
  waitsAt: 'seal',
};

/** Full, so that it runs on to bidding. Nobody there votes unasked. */
export const POOL_TO_BID_FOR: Plan = {
  crop: 'Practice maize',
  expectedFarmers: HOST_NEIGHBOURS,
  deadlineDays: { seal: 1, reveal: 2, grading: 3, bidding: 90, delivery: 95 },
  waitsAt: 'bidding',
};

/** They all join before any of them seals, or the first to seal could close the pool on the rest. */
async function seat(village: Village, code: string, poolId: string, count: number): Promise<void> {
  const neighbours = await Promise.all(
    Array.from({ length: count }, (_, index) => village.neighbour(index + 1)),
  );
  const invitation = await (await village.neighbour(1)).farmer.invitation(code);
  const newcomers = neighbours.filter(({ farmer }) => !farmer.store.getState().pools[poolId]);
  await Promise.all(newcomers.map(({ farmer }) => farmer.join(code, invitation)));
}

/** Brings a pool up to the number that it expects, and says how many joined. */
export async function addNeighbours(village: Village, code: string): Promise<number> {
  const { farmer } = await village.neighbour(1);
  const { poolId, expectedFarmers, memberCount } = await farmer.invitation(code);
  const seatedCount = village.table(poolId)?.hands.length ?? 0;
  const wantedCount = Math.max(expectedFarmers - memberCount, FEWEST_NEIGHBOURS - seatedCount, 1);
  await seat(village, code, poolId, seatedCount + Math.min(wantedCount, MOST_ADDED_AT_ONCE));
  const { hands } = await village.until(poolId);
  return hands.length - seatedCount;
}

async function openPool(
  village: Village,
  { crop, expectedFarmers, deadlineDays, waitsAt }: Plan,
): Promise<VillageTable> {
  const { farmer } = await village.neighbour(1);
  const nowMs = Math.round(farmer.serverNowMs());
  const deadlines = OPEN_STAGES.map((stage) => [stage, nowMs + deadlineDays[stage] * DAY_MS]);
  const poolId = await farmer.createPool({
    crop,
    expectedFarmers,
    deadlinesMs: Object.fromEntries(deadlines) as DeadlinesMs,
    currency: 'KES',
    minorDigits: 2,
    premiumRateBp: 1000,
    transportMinor: 450_000n,
  });
  const { view } = await village.until(poolId);
  await seat(village, view.code, poolId, HOST_NEIGHBOURS);
  return village.until(poolId, ({ hands }) =>
    hands.every((hand) => hand.view.myEntry && hand.view.stage === waitsAt),
  );
}

/** Gives the plan's pool, and opens a new one whenever the last has moved on. */
export function keepOpen(village: Village, plan: Plan, nowMs: number): () => Promise<VillageTable> {
  // One left from an earlier run serves, unless a person in it might never come back and so hold it up.
  const leftOver = village.tables().find((table) => {
    const { crop, stage, deadlinesMs } = table.view;
    const isWaiting = crop === plan.crop && stage === plan.waitsAt && deadlinesMs[stage] > nowMs + DAY_MS;
    return isWaiting && peopleIn(table.view, table).length === 0 && table.hands.length === HOST_NEIGHBOURS;
  });
  let poolId = leftOver?.view.id;
  let opening: Promise<VillageTable> | undefined;

  return async () => {
    const current = poolId ? await village.until(poolId) : undefined;
    if (current?.view.stage === plan.waitsAt) return current;
    opening ??= openPool(village, plan)
      .then((table) => {
        poolId = table.view.id;
        return table;
      })
      .finally(() => (opening = undefined));
    return opening;
  };
}
