import { setTimeout as sleep } from 'node:timers/promises';
import type { PoolEventType } from '@crop-pool/core';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Sql } from '../db/tables';

export const NOTIFY_CHANNEL = 'pool_events';
/** A payload holds 8,000 bytes, and an announcement takes under 130. */
const BATCH_SIZE = 60;
/** The pause between batches. On an idle server an announcement is sent at once. */
const GATHER_MS = 10;

export interface Announcement {
  type: PoolEventType;
  poolId: string;
  version: number;
  /**
   * Who is told. A number: that account alone. `followers`: the members who follow the pool's changes. `recheck`:
   * membership or visibility may have changed, so each subscriber is looked up again first.
   */
  audience: 'followers' | 'recheck' | number;
}

export interface Announcer {
  announce(announcement: Announcement): void;
  /** Resolves once all that was announced has been sent. */
  drained(): Promise<void>;
}

/**
 * Sends NOTIFY after commit and in batches, because inside a transaction it takes a lock that makes
 * all commits wait in line. The hub's regular check makes up for an announcement lost to a crash.
 */
export function createAnnouncer(db: Sql, log: FastifyBaseLogger): Announcer {
  const waiting: Announcement[] = [];
  let sending: Promise<void> | null = null;

  async function send(): Promise<void> {
    while (waiting.length > 0) {
      await sql`select pg_notify(${NOTIFY_CHANNEL}, ${JSON.stringify(waiting.splice(0, BATCH_SIZE))})`
        .execute(db)
        .catch((err: unknown) => log.warn({ err }, 'live updates were not announced'));
      if (waiting.length < BATCH_SIZE) await sleep(GATHER_MS);
    }
    sending = null;
  }

  return {
    announce(announcement) {
      waiting.push(announcement);
      sending ??= send();
    },
    drained: async () => sending ?? undefined,
  };
}
