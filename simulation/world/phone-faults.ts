import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import type { Range, Weighted } from '../../dev/kit';
import type { Phone } from './phone';
import type { World } from './world';

const NO_SIGNAL_MS: Weighted<Range> = [
  [30, [2 * SECOND_MS, MINUTE_MS]],
  [9, [MINUTE_MS, HOUR_MS]],
  [1, [HOUR_MS, DAY_MS]],
];

/** Draws what will go wrong with a phone while its owner next uses it. */
export function drawPhoneFaults({ timeline, log }: World, phone: Phone): void {
  const { random } = phone;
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
      timeline.after(random.within(NO_SIGNAL_MS), phone.loseSignal());
    });
  }
}
