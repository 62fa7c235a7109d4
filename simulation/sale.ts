import { DAY_MS } from '@crop-pool/core';
import { inspect } from 'node:util';
import { Breach } from './checks/breach';
import { checkEnding, sendWhatIsQueued } from './check-ending';
import { Checker } from './checks/checker';
import { SeededRandom } from '../dev/kit';
import { EventLog, type Counts } from './base/event-log';
import { drawPlan } from './base/plan';
import { phonesOf, type Person } from './people/person';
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

function countOutcomes({ checker: { model }, log }: World, people: Person[]): void {
  if (!model) return;
  const { cancelReason, members, decisions } = model.facts;
  log.count(cancelReason ?? 'settled', 'pool');
  for (const { status } of members) if (status === 'rejected') log.count('entry rejected');
  for (const { proposal } of decisions) log.count(proposal.kind);
  for (const { role, member } of people) {
    if (role === 'absent' && !cancelReason && member?.confirmedKg) log.count('paid with a signal only twice');
  }
  if (model.addedForDowntimeMs) log.count('time added for downtime');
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
  const world: World = { random, plan, timeline, log, server, checker };
  const scheduler = new Scheduler(world);
  const { people } = scheduler;

  let breach: string | null = null;
  try {
    await timeline.run(scheduler.runSale());
    await timeline.run(sendWhatIsQueued(people));
    await timeline.run(checkEnding(world, people));
    countOutcomes(world, people);
  } catch (error) {
    breach = error instanceof Breach ? error.message : inspect(error);
  }
  for (const phone of phonesOf(people)) phone.close();
  return {
    pool,
    farmerCount: plan.farmerCount,
    counts: log.counts,
    fingerprint: log.fingerprint(),
    breach,
  };
}
