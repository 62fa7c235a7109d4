import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'route' | 'status'>;
  openSockets: Gauge;
  safetyReports: Counter;
  lostPhotos: Counter;
  /** Adds a gauge whose value is read each time the metrics are fetched. */
  addGauge(name: string, help: string, read: () => Promise<number>): Gauge;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const named = (name: string, help: string): { name: string; help: string; registers: Registry[] } => ({
    name: `crop_pool_${name}`,
    help,
    registers: [registry],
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
    lostPhotos: new Counter(
      named('lost_photos_total', 'Times that this process found an original missing or damaged'),
    ),
    addGauge: (name, help, read) =>
      new Gauge({
        ...named(name, help),
        // A failed read gives NaN, so that the other metrics are still served while the database is down.
        async collect() {
          this.set(await read().catch(() => Number.NaN));
        },
      }),
  };
}
