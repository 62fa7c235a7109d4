import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import type { Range, Weighted } from '../dice';
import type { Phone } from './phone';
import type { World } from './world';

const OUTAGES_MS: Weighted<Range> = [
  [30, [2 * SECOND_MS, MINUTE_MS]],
  [9, [MINUTE_MS, HOUR_MS]],
  [1, [HOUR_MS, DAY_MS]],
];

/** Draws what will go wrong with a phone during the visit that is about to start. */
export function troublePhone({ timeline, journal }: World, phone: Phone): void {
  const { dice, link, online } = phone;
  phone.writesUntilKill = dice.chance(0.2) ? dice.int(0, dice.pick([6, 20])) : Infinity;
  if (dice.chance(0.08)) {
    timeline.after(dice.pick([0, dice.int(0, 20 * SECOND_MS)]), () => {
      phone.dateAheadMs = dice.pick([
        -timeline.nowMs,
        2 * DAY_MS,
        3650 * DAY_MS,
        dice.int(-HOUR_MS, HOUR_MS),
      ]);
      journal.count('phone clock skewed', phone.name);
    });
  }
  if (dice.chance(0.08)) {
    timeline.after(dice.pick([0, dice.int(0, 20 * SECOND_MS)]), () => {
      link.hasSignal = false;
      // A phone with no credit still believes that it is online.
      online.set(dice.chance(0.3));
      journal.count('phone out of signal', phone.name);
      timeline.after(dice.within(OUTAGES_MS), () => online.set((link.hasSignal = true)));
    });
  }
}

export async function restartServer({ timeline, journal, host, referee, dice }: World): Promise<void> {
  if (!host.running) return;
  journal.note('server', 'stops');
  await host.stop();
  timeline.after(dice.within(OUTAGES_MS), async () => {
    await host.start();
    journal.count('server restarted', 'server');
    timeline.after(dice.int(0, MINUTE_MS), () => referee.isOverdue() && referee.fireDeadlines());
  });
}
