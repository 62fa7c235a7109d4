import { fields } from '@crop-pool/core';
import * as z from 'zod';
import { FarmerError } from '../../api/farmer-error';
import { ACTIVITIES, type DevicePorts } from '../../api/ports';
import { codeOf } from '../../foundation/runtime/failure';
import type { ReportError } from '../../foundation/runtime/lifetime';
import { defineRecord, type Records } from '../../foundation/storage/records';
import { errorSummary, summariseError } from './error-summary';

const MAX_ENTRIES = 50;

const logEntry = errorSummary.extend({
  activity: z.enum(ACTIVITIES),
  count: fields.count,
  /** By the phone's own date. */
  lastAtMs: z.number(),
});
type LogEntry = z.output<typeof logEntry>;

const LOG = defineRecord('log', z.array(logEntry));

function describe({ activity, causes, positions }: LogEntry): string {
  return [`${activity}:`, causes.join(' < '), ...positions].join(' ');
}

/** The phone's latest failures. A repeat is counted in its entry, so one fault cannot push the others out. */
export class Log {
  private entries: LogEntry[] = [];
  private records: Records | undefined;

  constructor(
    private readonly ports: DevicePorts,
    private readonly onAppError: () => void,
  ) {}

  readonly report: ReportError = (activity, error) => {
    // Having no signal is normal here.
    if (codeOf(error) === 'offline') return;
    this.add({ ...summariseError(error), activity, count: 1, lastAtMs: this.ports.clock.wallMs() });
    if (error instanceof FarmerError) return;
    this.ports.diagnostics.report(activity, error);
    this.onAppError();
  };

  /** Until the store is open, the log is in memory only. */
  attachStore(records: Records): void {
    const unsaved = this.records ? [] : this.entries;
    this.records = records;
    this.entries = records.read(LOG) ?? [];
    for (const entry of unsaved) this.add(entry);
  }

  clear(): void {
    this.entries = [];
    this.records = undefined;
  }

  text(): string {
    const lines = this.entries.map(
      (entry) => `${new Date(entry.lastAtMs).toISOString()} x${entry.count} ${describe(entry)}`,
    );
    return [`Version ${this.ports.appVersion}`, ...lines].join('\n');
  }

  private add(entry: LogEntry): void {
    const same = this.entries.find((other) => describe(other) === describe(entry));
    const counted = { ...entry, count: entry.count + (same?.count ?? 0) };
    this.entries = [...this.entries.filter((other) => other !== same), counted].slice(-MAX_ENTRIES);
    this.records?.saveOrRetryLater(LOG, this.entries);
  }
}
