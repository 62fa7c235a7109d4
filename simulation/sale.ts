import { DAY_MS } from '@crop-pool/core';
import { inspect } from 'node:util';
import { Breach } from './checks/breach';
import { checkEnding } from './check-ending';
import { Checker } from './checks/checker';
import { SeededRandom } from '../dev/kit';
import { EventLog, type Counts } from './base/event-log';
import { drawPlan } from './base/plan';
import { Scheduler } from './people/scheduler';
import { Timeline } from './base/timeline';
import type { SimulatedServer } from './base/server';
import type { World } from './world/world';

export interface SaleTask {
  seed: number;
  pool: number;
  isTraced: boolean;
}

export interface SaleResult {
  pool: number;
  farmerCount: number;
  counts: Counts;
  fingerprint: string;
  breach: string | null;
}

function countOutcomes({ checker: { model }, log }: World): void {
  if (!model) return;
  log.count(model.facts.cancelReason ?? 'settled', 'pool');
  for (const { status } of model.facts.members) if (status === 'rejected') log.count('entry rejected');
  if (model.extensionCount) log.count('deadline moved');
  if (model.hasWaitedForConfirmations) log.count('waited for confirmations');
}

/** One pool from its creation to the last look at its phones. It does not depend on earlier pools. */
export async function simulateSale(
  server: SimulatedServer,
  { seed, pool, isTraced }: SaleTask,
): Promise<SaleResult> {
  // A fresh day, so that no rate limit's window reaches over from the last sale.
  const timeline = new Timeline((Math.ceil(server.time.nowMs / DAY_MS) + 1) * DAY_MS);
  server.time = timeline;
  await server.start();

  const random = new SeededRandom(`${seed}/${pool}`);
  const plan = drawPlan(random.fork('plan'));
  const log = new EventLog(timeline, isTraced);
  const checker = new Checker({ random, timeline, log, server });
  const world: World = { random, plan, timeline, log, server, checker, faultRate: plan.faultRate };
  const scheduler = new Scheduler(world);

  let breach: string | null = null;
  try {
    await timeline.run(scheduler.runSale());
    world.faultRate = 0;
    await timeline.run(checkEnding(world, scheduler.people));
    countOutcomes(world);
  } catch (error) {
    breach = error instanceof Breach ? error.message : inspect(error);
  }
  for (const { phones } of scheduler.people) for (const phone of phones) phone.close();
  return {
    pool,
    farmerCount: plan.farmerCount,
    counts: log.counts,
    fingerprint: log.fingerprint(),
    breach,
  };
}
