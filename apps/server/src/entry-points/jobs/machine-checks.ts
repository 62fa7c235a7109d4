import { statfs } from 'node:fs/promises';
import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Services } from '../../foundation/services/services';

const MAX_CLOCK_GAP_MS = MINUTE_MS;
/** About two full pools' photos, with their copies. */
const MIN_FREE_BYTES = 5e9;

/** How far this machine's clock is ahead of the database's. */
export async function clockAheadMs({ db }: Services): Promise<number> {
  const { now } = await db.sql.selectNoFrom(sql<Date>`clock_timestamp()`.as('now')).executeTakeFirstOrThrow();
  return Date.now() - now.getTime();
}

export async function photoDiskFreeBytes({ photos }: Services): Promise<number> {
  const { bavail, bsize } = await statfs(photos.paths.pools);
  return bavail * bsize;
}

/** Logs what the metrics also show, for a host who reads only the log. */
export async function checkMachine(services: Services): Promise<void> {
  const { log } = services;
  const aheadMs = await clockAheadMs(services);
  if (Math.abs(aheadMs) > MAX_CLOCK_GAP_MS) {
    const aheadSeconds = Math.round(aheadMs / SECOND_MS);
    log.warn({ event: 'clocks_differ', aheadSeconds }, "this machine's clock or the database's is wrong");
  }
  const freeBytes = await photoDiskFreeBytes(services);
  if (freeBytes < MIN_FREE_BYTES) log.warn({ event: 'disk_low', freeBytes }, 'the photo disk is nearly full');
  else log.info({ freeBytes }, 'the photo disk has room');
}
