import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Sql } from '../db/tables';
import type { Clock } from './services';

export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'route' | 'status'>;
  openSockets: Gauge;
  safetyReports: Counter;
}

export function createMetrics(sql: Sql, clock: Clock): Metrics {
  const registry = new Registry();
  const named = (name: string, help: string): { name: string; help: string; registers: Registry[] } => ({
    name: `crop_pool_${name}`,
    help,
    registers: [registry],
  });
  const measured = (name: string, help: string, read: () => Promise<number>): Gauge =>
    new Gauge({
      ...named(name, help),
      // The other metrics matter most when the database is down.
      async collect() {
        this.set(await read().catch(() => Number.NaN));
      },
    });

  measured('safety_queue_items', 'Child safety reports that wait for the host', async () => {
    const open = sql.selectFrom('reports').where('kind', '=', 'child_safety').where('status', '=', 'open');
    return (await open.select(sql.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
  });
  measured('deadline_lag_seconds', 'How long the most overdue pool has waited', async () => {
    const { atMs } = await sql
      .selectFrom('pools')
      .select(sql.fn.min('due_at_ms').as('atMs'))
      .executeTakeFirstOrThrow();
    return Math.max(0, clock.nowMs() - (atMs ?? Infinity)) / 1000;
  });
  return {
    registry,
    requestSeconds: new Histogram({
      ...named('request_seconds', 'Time to answer a request'),
      labelNames: ['route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 30],
    }),
    openSockets: new Gauge(named('open_sockets', 'WebSockets open on this process')),
    safetyReports: new Counter(named('safety_reports_total', 'Child safety reports taken by this process')),
  };
}
