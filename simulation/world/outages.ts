import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import type { Range, Weighted } from '../../dev/kit';
import type { World } from './world';

const DOWNTIMES_MS: Weighted<Range> = [
  [6, [2 * SECOND_MS, 2 * MINUTE_MS]],
  [3, [2 * MINUTE_MS, HOUR_MS]],
  [1, [HOUR_MS, 3 * DAY_MS]],
];

export async function restartServer({ timeline, log, server, checker, random }: World): Promise<void> {
  if (!server.running) return;
  log.note('server', 'stops');
  const stoppedAtMs = timeline.nowMs;
  await server.stop();
  timeline.after(random.within(DOWNTIMES_MS), async () => {
    await server.start();
    log.count('server restarted', 'server');
    await checker.noticeRestart(stoppedAtMs);
    timeline.after(random.int(0, MINUTE_MS), () => checker.isOverdue() && checker.fireDeadlines());
  });
}
