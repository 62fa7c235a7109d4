import { Refusal, SECOND_MS } from '@crop-pool/core';
import { sql } from 'kysely';
import type { FarmerCaller } from '../accounts/callers';
import type { Sql } from '../db/tables';
import type { Clock } from '../services';
import { GUESS_LIMITS, LOAD_LIMITS, type RateLimit } from './rate-limits';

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
  /** Runs a look-up by a guessable code. Finding nothing counts against the farmer and their address. */
  guess<Found>(caller: FarmerCaller, find: () => Promise<Found | undefined>): Promise<Found | undefined>;
}

export function createLimiter(db: Sql, clock: Clock): Limiter {
  // All keys of a limit share one window, so that memory is freed by dropping the window.
  const windows = new Map<string, { endsAtMs: number; counts: Map<string | number, number> }>();

  async function takeShared(key: string, { max, windowMs }: RateLimit): Promise<void> {
    const nowMs = clock.nowMs();
    const { rows } = await sql<{ count: number; resets_at_ms: number }>`
      insert into rate_counts as held values (${key}, 1, ${nowMs + windowMs})
      on conflict (key) do update set
        count = case when held.resets_at_ms > ${nowMs} then held.count + 1 else 1 end,
        resets_at_ms = case when held.resets_at_ms > ${nowMs} then held.resets_at_ms else excluded.resets_at_ms end
      returning count, resets_at_ms`.execute(db);
    const over = rows.find((row) => row.count > max);
    if (over) throw new RateLimited('wrong codes', over.resets_at_ms - nowMs);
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

    // Charged first and refunded on a hit: guesses sent all at once would slip past a count taken afterwards.
    async guess({ accountId, address }, find) {
      const farmerKey = `farmer:${accountId}`;
      const addressKey = `address:${address}`;
      await takeShared(farmerKey, GUESS_LIMITS.byFarmer);
      await takeShared(addressKey, GUESS_LIMITS.byAddress);
      const found = await find();
      if (found !== undefined) {
        await sql`update rate_counts set count = count - 1 where key in (${farmerKey}, ${addressKey})`.execute(
          db,
        );
      }
      return found;
    },
  };
}
