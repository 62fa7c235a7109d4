import { createHmac } from 'node:crypto';
import { Refusal, SECOND_MS } from '@crop-pool/core';
import { sql } from 'kysely';
import type { FarmerCaller } from './callers';
import type { Sql } from '../db/tables';
import type { Clock } from '../clock';
import { LOAD_LIMITS, QUOTAS, type RateLimit } from './rate-limits';

export class RateLimited extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(limitName: string, waitMs: number) {
    super('rate_limited', `too many requests (${limitName})`);
    this.retryAfterSeconds = Math.ceil(waitMs / SECOND_MS);
  }
}

export interface Limiter {
  /** Counts one use, and throws `RateLimited` past the limit. */
  take(limit: keyof typeof LOAD_LIMITS, key: string | number): void;
  /** Counts an amount against the farmer and their address. Throws `RateLimited` if the quota was used up before it. */
  spend(quota: keyof typeof QUOTAS, caller: FarmerCaller, amount: number): Promise<void>;
  deleteExpiredCounts(): Promise<void>;
}

interface Count {
  before: number;
  wasUsedUp: boolean;
  resetsInMs: number;
}

export function createLimiter(db: Sql, clock: Clock, secret: string): Limiter {
  // All keys of a limit share one window, so that memory is freed by dropping the window.
  const windows = new Map<string, { endsAtMs: number; counts: Map<string | number, number> }>();

  /** Adds to a stored count, which starts again if its window has passed. */
  async function add(key: string, amount: number, { max, windowMs }: RateLimit): Promise<Count> {
    const nowMs = clock.nowMs();
    const isOpen = sql`rate_counts.resets_at_ms > ${nowMs}`;
    const { count, resets_at_ms } = await db
      .insertInto('rate_counts')
      .values({ key, count: amount, resets_at_ms: nowMs + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`excluded.count + case when ${isOpen} then rate_counts.count else 0 end`,
          resets_at_ms: sql`case when ${isOpen} then rate_counts.resets_at_ms else excluded.resets_at_ms end`,
        }),
      )
      .returning(['count', 'resets_at_ms'])
      .executeTakeFirstOrThrow();
    return { before: count - amount, wasUsedUp: count - amount >= max, resetsInMs: resets_at_ms - nowMs };
  }

  return {
    take(limit, key) {
      const nowMs = clock.nowMs();
      let window = windows.get(limit);
      if (!window || window.endsAtMs <= nowMs) {
        window = { endsAtMs: nowMs + LOAD_LIMITS[limit].windowMs, counts: new Map() };
        windows.set(limit, window);
      }
      const count = (window.counts.get(key) ?? 0) + 1;
      if (count > LOAD_LIMITS[limit].max) throw new RateLimited(limit, window.endsAtMs - nowMs);
      window.counts.set(key, count);
    },

    async spend(quota, { accountId, address }, amount) {
      const { name, byFarmer, byAddress, reserve, reserveIsForFarmersUnder } = QUOTAS[quota];
      const farmerKey = `${quota} farmer ${accountId}`;
      const own = await add(farmerKey, amount, byFarmer);
      // A farmer who is over their own limit uses up nothing of the address, which neighbours share.
      if (own.wasUsedUp) throw new RateLimited(`${name} by one farmer`, own.resetsInMs);

      // Hashed, so that the database and its backups hold nobody's address.
      const addressHash = createHmac('sha256', secret).update(`address ${address}`).digest('base64url');
      const shared = await add(`${quota} address ${addressHash}`, amount, byAddress);
      if (!shared.wasUsedUp) return;
      const mayUseReserve = own.before < reserveIsForFarmersUnder;
      if (mayUseReserve && !(await add(`${quota} reserve ${addressHash}`, amount, reserve)).wasUsedUp) return;
      // A refused right code counts as a wrong one. Otherwise a guesser could tell the two apart by later answers.
      await add(farmerKey, amount === 0 ? 1 : 0, byFarmer);
      throw new RateLimited(
        `${name} from one address`,
        Math.min(own.resetsInMs, shared.resetsInMs, reserve.windowMs),
      );
    },

    async deleteExpiredCounts() {
      await db.deleteFrom('rate_counts').where('resets_at_ms', '<=', clock.nowMs()).execute();
    },
  };
}
