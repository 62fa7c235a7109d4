import { SECOND_MS } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import { checkMark } from '../../foundation/photos/directory-mark';
import type { Services } from '../../foundation/services/services';
import { deadlineLagMs } from '../../sale/stages/deadlines';
import { safetyQueue } from '../../subjects/safety/queue';
import type { RouteRule } from '../http/route-rules';
import { clockAheadMs, photoDiskFreeBytes } from '../jobs/machine-checks';

const rule: RouteRule = { who: 'anyone', summary: 'Whether this process can serve' };

/** Adds the health check, and the metrics that are read when asked for. */
export function addMonitoring(app: FastifyInstance, services: Services): void {
  const { db, metrics, photos, uptime } = services;
  app.get('/healthz', { config: { rule } }, async () => {
    await checkMark(photos.paths, db.sql);
    await uptime.recordIfStale();
    return { status: 'ok' };
  });
  metrics.addGauge(
    'safety_queue_items',
    'Child safety reports that wait for the host',
    async () => (await safetyQueue(db.sql)).length,
  );
  metrics.addGauge(
    'deadline_lag_seconds',
    'How long the most overdue pool has waited',
    async () => (await deadlineLagMs(services)) / SECOND_MS,
  );
  metrics.addGauge(
    'clock_ahead_seconds',
    "How far this machine's clock is ahead of the database's",
    async () => (await clockAheadMs(services)) / SECOND_MS,
  );
  metrics.addGauge('photo_disk_free_bytes', 'Room left for photos', () => photoDiskFreeBytes(services));
}
