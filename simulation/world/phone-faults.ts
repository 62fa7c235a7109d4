import { DAY_MS, HOUR_MS, SECOND_MS } from '@crop-pool/core';
import { OUTAGES_MS } from './outages';
import type { Phone } from './phone';
import type { World } from './world';

/** Draws what will go wrong with a phone while its owner next uses it. */
export function drawPhoneFaults({ timeline, log }: World, phone: Phone): void {
  const { random, link, online } = phone;
  phone.writesUntilKill = random.chance(0.2) ? random.int(0, random.pick([6, 20])) : Infinity;
  if (random.chance(0.08)) {
    timeline.after(random.pick([0, random.int(0, 20 * SECOND_MS)]), () => {
      phone.dateAheadMs = random.pick([
        -timeline.nowMs,
        2 * DAY_MS,
        3650 * DAY_MS,
        random.int(-HOUR_MS, HOUR_MS),
      ]);
      log.count('phone clock skewed', phone.name);
    });
  }
  if (random.chance(0.08)) {
    timeline.after(random.pick([0, random.int(0, 20 * SECOND_MS)]), () => {
      link.hasSignal = false;
      // A phone with no credit still believes that it is online.
      online.set(random.chance(0.3));
      log.count('phone out of signal', phone.name);
      timeline.after(random.within(OUTAGES_MS), () => online.set((link.hasSignal = true)));
    });
  }
}
