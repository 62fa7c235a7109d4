import { DAY_MS } from '@crop-pool/core';
import { inspect } from 'node:util';
import { Breach } from './checks/breach';
import { checkEnding } from './checks/ending';
import { Referee } from './checks/referee';
import { Dice } from './dice';
import { Journal, type Counts } from './journal';
import { drawPlan } from './people/plan';
import { Village } from './people/village';
import { Timeline } from './timeline';
import type { Host } from './world/host';
import type { World } from './world/world';

export interface SaleOrder {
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

function countOutcomes({ referee: { ledger }, journal }: World): void {
  if (!ledger) return;
  journal.count(ledger.facts.cancelReason ?? 'settled', 'pool');
  for (const { status } of ledger.facts.members) if (status === 'rejected') journal.count('entry rejected');
  if (ledger.extensionCount) journal.count('deadline moved');
  if (ledger.hasWaitedForConfirmations) journal.count('waited for confirmations');
}

/** One pool from its creation to the last look at its phones. It owes nothing to the pools that ran before it. */
export async function simulateSale(host: Host, { seed, pool, isTraced }: SaleOrder): Promise<SaleResult> {
  // A fresh day, so that no rate limit's window reaches over from the last sale.
  const timeline = new Timeline((Math.ceil(host.time.nowMs / DAY_MS) + 1) * DAY_MS);
  host.time = timeline;
  await host.start();

  const dice = new Dice(`${seed}/${pool}`);
  const plan = drawPlan(dice.fork('plan'));
  const journal = new Journal(timeline, isTraced);
  const referee = new Referee({ dice, timeline, journal, host });
  const world: World = { dice, plan, timeline, journal, host, referee, faultRate: plan.faultRate };
  const village = new Village(world);

  let breach: string | null = null;
  try {
    await timeline.run(village.holdSale());
    world.faultRate = 0;
    await timeline.run(checkEnding(world, village.people));
    countOutcomes(world);
  } catch (error) {
    breach = error instanceof Breach ? error.message : inspect(error);
  }
  for (const { phones } of village.people) for (const phone of phones) phone.close();
  return {
    pool,
    farmerCount: plan.farmerCount,
    counts: journal.counts,
    fingerprint: journal.fingerprint(),
    breach,
  };
}
