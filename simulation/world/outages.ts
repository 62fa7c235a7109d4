import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import type { Range, Weighted } from '../../dev/kit';
import type { World } from './world';

/** How long the server is down, or a phone is without signal. */
export const OUTAGES_MS: Weighted<Range> = [
  [30, [2 * SECOND_MS, MINUTE_MS]],
  [9, [MINUTE_MS, HOUR_MS]],
  [1, [HOUR_MS, DAY_MS]],
];

export async function restartServer({ timeline, log, server, checker, random }: World): Promise<void> {
  if (!server.running) return;
  log.note('server', 'stops');
  await server.stop();
  timeline.after(random.within(OUTAGES_MS), async () => {
    await server.start();
    log.count('server restarted', 'server');
    timeline.after(random.int(0, MINUTE_MS), () => checker.isOverdue() && checker.fireDeadlines());
  });
}
