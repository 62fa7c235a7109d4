import * as z from 'zod';
import { SECOND_MS } from '../constants/time';
import { fields } from './basics/fields';

/** One WebSocket carries all of a phone's `pool-{id}` channels. */
export const LIVE_PATH = '/v1/live';

/** The phone pings this often, and the server drops a socket that has been silent for three times as long. */
export const HEARTBEAT_MS = 25 * SECOND_MS;

export const CLOSE_CODES = { malformed: 4400, unauthenticated: 4401, rateLimited: 4429 } as const;

export const POOL_EVENTS = ['stage-changed', 'bid-created', 'vote-changed', 'pool-changed'] as const;
export type PoolEventType = (typeof POOL_EVENTS)[number];

export const CHANNEL_PREFIX = 'pool-';

export function poolChannel(poolId: string): `pool-${string}` {
  return `${CHANNEL_PREFIX}${poolId}`;
}

/** From the phone. `hello` comes first: a token in the address would end up in proxies' logs. */
export const phoneMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string() }),
  z.object({ type: z.literal('subscribe'), channel: z.templateLiteral([CHANNEL_PREFIX, fields.uuid]) }),
  z.object({ type: z.literal('ping') }),
]);
export type PhoneMessage = z.output<typeof phoneMessage>;

export type ServerMessage =
  | { type: PoolEventType | 'subscribed'; poolId: string; version: number }
  /** The farmer is not, or is no longer, a member. */
  | { type: 'unsubscribed'; poolId: string }
  | { type: 'pong' };

/** How a phone reads a `ServerMessage`: an event of a type that it does not know still says "refetch". */
export const serverMessage = z.object({
  type: z.string(),
  poolId: fields.uuid.optional(),
  version: fields.count.optional(),
});
