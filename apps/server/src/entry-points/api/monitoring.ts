import { SECOND_MS } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../../foundation/services/services';
import { deadlineLagMs } from '../../sale/stages/deadlines';
import { safetyQueue } from '../../subjects/safety/queue';
import type { RouteRule } from '../http/route-rules';

const rule: RouteRule = { who: 'anyone', summary: 'Whether the database answers' };

/** Adds the health check, and the metrics that are read from the database. */
export function addMonitoring(app: FastifyInstance, services: Services): void {
  const { db, metrics } = services;
  app.get('/healthz', { config: { rule } }, async () => {
    await sql`select`.execute(db.sql);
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
}
