import type { PoolEventType } from '@crop-pool/core';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Sql } from '../db/tables';

export const NOTIFY_CHANNEL = 'pool_events';

export interface Announcement {
  type: PoolEventType;
  poolId: string;
  version: number;
  /** A number is one account. `recheck` is all members, once the hub has looked up who they now are. */
  audience: 'members' | 'sellers' | 'recheck' | number;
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
  const waiting: string[] = [];
  let sending: Promise<void> | null = null;

  async function send(): Promise<void> {
    while (waiting.length > 0) {
      await sql`select count(pg_notify(${NOTIFY_CHANNEL}, payload)) from unnest(${waiting.splice(0)}::text[]) payload`
        .execute(db)
        .catch((err: unknown) => log.warn({ err }, 'live updates were not announced'));
    }
    sending = null;
  }

  return {
    announce(announcement) {
      waiting.push(JSON.stringify(announcement));
      sending ??= send();
    },
    drained: async () => sending ?? undefined,
  };
}
