import { COMMAND_NAMES, COMMANDS, fields, payoutView, poolTerms, poolView, witness } from '@crop-pool/core';
import * as z from 'zod';
import type { QueuedAction } from '../state';
import type { Slot } from './records';

// Everything that the phone stores. A change of shape here needs a migration in ./format.

const { count, hash, language, uuid } = fields;
const timeMs = z.number();

const vault = z.object({
  phrase: z.string(),
  /** Kept beside the phrase because deriving it takes a cheap phone a second or more. */
  seed: z.string(),
  farmerId: fields.farmerId,
  alias: z.string(),
  /** The server has known this identity, so a sign-in must never register it again. */
  registered: z.boolean(),
  /** Deletion was asked for here, and its answer has not been heard. */
  erasing: z.boolean(),
  pinHash: hash,
});
export type VaultRecord = z.output<typeof vault>;

const action = z
  .object({
    requestId: uuid,
    kind: z.enum(COMMAND_NAMES),
    input: z.unknown(),
    poolId: uuid.nullable(),
    queuedAtMs: timeMs,
    deadlineMs: timeMs.nullable(),
    attempts: count,
    status: z.enum(['waiting', 'sending', 'received', 'refused']),
    lastError: z.string().nullable(),
    upload: z.object({ sentBytes: count, totalBytes: count }).nullable(),
  })
  .transform(
    (stored) =>
      ({
        ...stored,
        input: COMMANDS[stored.kind].input.parse(stored.input),
        status: stored.status === 'sending' ? 'waiting' : stored.status,
      }) as QueuedAction,
  );

const opening = z.object({ entryId: uuid, qtyKg: fields.qtyKg, grade: fields.grade, salt: hash });
export type StoredOpening = z.output<typeof opening>;

/** One record, so that one write saves an action together with all that it needs. */
const outbox = z.object({
  actions: z.array(action),
  // The next three are by pool.
  openings: z.record(uuid, opening),
  autoReveal: z.record(uuid, z.boolean()),
  /** As typed or read before joining, until the pool's first view arrives. */
  terms: z.record(uuid, poolTerms),
  /** What the server will hold once the queued actions are in. */
  push: z.object({ pushToken: z.string(), language }).nullable(),
});
export type OutboxRecord = z.output<typeof outbox>;

const pool = z.object({ view: poolView, answeredAtMs: timeMs, checkedAtMs: timeMs });
export type PoolRecord = z.output<typeof pool>;

const preferences = z.object({
  language: language.nullable(),
  notifications: z.boolean(),
  pushToken: z.string().nullable(),
});
export type PreferencesRecord = z.output<typeof preferences>;

const slot = <Value>(key: string, schema: z.ZodType<Value>): Slot<Value> => ({ key, schema });
const perPool =
  <Value>(prefix: string, schema: z.ZodType<Value>) =>
  (poolId: string): Slot<Value> =>
    slot(prefix + poolId, schema);

export const POOL_PREFIX = 'pool:';

export const SLOTS = {
  preferences: slot('preferences', preferences),
  vault: slot('vault', vault),
  lockout: slot('lockout', z.object({ failures: count, waitMs: timeMs })),
  clock: slot('clock', z.object({ serverMs: timeMs, wallMs: timeMs })),
  token: slot('token', z.string()),
  outbox: slot('outbox', outbox),
  poolsKnown: slot('poolsKnown', z.boolean()),
  /** The downloads that are known to have come from the server. */
  photos: slot('photos', z.array(z.string())),
  pool: perPool(POOL_PREFIX, pool),
  witness: perPool('witness:', witness),
  payout: perPool('payout:', payoutView),
};
