/**
 * Farmers must not lose a deadline to the host's downtime. While a process can serve, it writes the time to the
 * database every few seconds. The first to write after a long gap flags, in the same transaction, the pools that may be
 * owed time, and makes them due. Whoever locks such a pool next adds the time before applying anything.
 *
 * A pool changes only in a process whose own last write is recent, so no deadline is applied ahead of the flags.
 */
import { DECISIONS_AFTER_END_MS, DOWNTIME, Refusal, SECOND_MS } from '@crop-pool/core';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Clock } from '../clock';
import type { Sql } from '../db/tables';
import { checkMark } from '../photos/directory-mark';
import type { PhotoStorage } from '../photos/layout';

export const UPTIME_INTERVAL_MS = 10 * SECOND_MS;

export interface Uptime {
  /** Writes that this process can serve. Throws if it cannot, for want of the database or the photo directory. */
  record(): Promise<void>;
  /** As `record`, unless this process has done so lately. */
  recordIfStale(): Promise<void>;
  /** The time by which to apply deadlines. Throws if the process may have been down since it last recorded. */
  nowMs(): number;
}

async function flagPools(tx: Sql, downFromMs: number, nowMs: number): Promise<void> {
  const soonMs = nowMs + DOWNTIME.tooLittleLeftMs;
  await sql`
    update pools set downtime_pending = true, due_at_ms = ${nowMs}
    where due_at_ms < ${soonMs}
      or ended_at_ms is not null
        and greatest(ended_at_ms + ${DECISIONS_AFTER_END_MS}, downtime_deadline_ms) between ${downFromMs} and ${soonMs}
  `.execute(tx);
}

export function createUptime({ db, paths }: PhotoStorage, clock: Clock, log: FastifyBaseLogger): Uptime {
  // By the machine's clock. So moving `clock` under a running server is not downtime, and a suspended machine is.
  let recordedAtMs = -Infinity;
  let recording: Promise<void> | null = null;
  const sinceRecordMs = (): number => Date.now() - recordedAtMs;

  /** Returns when the downtime began, if this write ends one. */
  async function write(tx: Sql): Promise<{ downFromMs: number | null; machineMs: number }> {
    const { served_at_ms: lastMs } = await tx
      .selectFrom('installation')
      .select('served_at_ms')
      .forUpdate()
      .executeTakeFirstOrThrow();
    const [nowMs, machineMs] = [clock.nowMs(), Date.now()];
    const wasDown = lastMs !== null && Math.min(nowMs - lastMs, sinceRecordMs()) > DOWNTIME.toleratedMs;
    if (wasDown) await flagPools(tx, lastMs, nowMs);
    await tx.updateTable('installation').set({ served_at_ms: nowMs }).execute();
    return { downFromMs: wasDown ? lastMs : null, machineMs };
  }

  async function recordNow(): Promise<void> {
    try {
      await checkMark(paths, db.sql);
      const { downFromMs, machineMs } = await db.sql.transaction().execute(write);
      recordedAtMs = machineMs;
      if (downFromMs === null) return;
      log.warn({ event: 'downtime', since: new Date(downFromMs) }, 'pools are given the time that they lost');
    } catch (error) {
      recordedAtMs = -Infinity;
      throw error;
    }
  }

  const record = (): Promise<void> => (recording ??= recordNow().finally(() => (recording = null)));
  return {
    record,
    async recordIfStale() {
      if (sinceRecordMs() > DOWNTIME.toleratedMs / 2) await record();
    },
    nowMs() {
      if (sinceRecordMs() > DOWNTIME.toleratedMs) throw new Refusal('unavailable');
      return clock.nowMs();
    },
  };
}
