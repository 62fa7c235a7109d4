import { Refusal, SECOND_MS } from '@crop-pool/core';
import { sql, type RawBuilder } from 'kysely';
import type { FarmerCaller } from './callers';
import type { Sql } from '../db/tables';
import type { Clock } from '../clock';
import { GUESS_LIMITS, LOAD_LIMITS } from './rate-limits';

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
  deleteExpiredCounts(): Promise<void>;
}

/** Ends an insert into `rate_counts`: adds to the key's count, or starts again if its window has passed. */
function orAddToCount(nowMs: number): RawBuilder<unknown> {
  return sql`on conflict (key) do update set
    count = excluded.count + case when held.resets_at_ms > ${nowMs} then held.count else 0 end,
    resets_at_ms = case when held.resets_at_ms > ${nowMs} then held.resets_at_ms else excluded.resets_at_ms end
    returning count, resets_at_ms`;
}

export function createLimiter(db: Sql, clock: Clock): Limiter {
  // All keys of a limit share one window, so that memory is freed by dropping the window.
  const windows = new Map<string, { endsAtMs: number; counts: Map<string | number, number> }>();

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

    // A right code waits for the same row locks as a wrong one, so sending many guesses at once gains nothing.
    async guess({ accountId, address }, find) {
      const found = await find();
      const nowMs = clock.nowMs();
      const misses = found === undefined ? 1 : 0;
      const { byFarmer, byAddress } = GUESS_LIMITS;
      // A farmer who is over their own limit uses up nothing of the address, which neighbours share.
      const { rows } = await sql<{ resets_at_ms: number }>`
        with farmer as (
          insert into rate_counts as held values (${`farmer:${accountId}`}, ${misses}, ${nowMs + byFarmer.windowMs})
          ${orAddToCount(nowMs)}),
        address as (
          insert into rate_counts as held select ${`address:${address}`}, ${misses}, ${nowMs + byAddress.windowMs}
          from farmer where count < ${byFarmer.max + misses} ${orAddToCount(nowMs)})
        select resets_at_ms from farmer where count >= ${byFarmer.max + misses} union all
        select resets_at_ms from address where count >= ${byAddress.max + misses}`.execute(db);
      if (rows[0]) throw new RateLimited('wrong codes', rows[0].resets_at_ms - nowMs);
      return found;
    },

    async deleteExpiredCounts() {
      await db.deleteFrom('rate_counts').where('resets_at_ms', '<=', clock.nowMs()).execute();
    },
  };
}
