import * as z from 'zod';
import type { AccessRule } from './access';
import { fields } from './fields';
import { poolTerms, poolUpdate } from './pool-view';
import { auditView, payoutView } from './share-view';

export interface QueryRule extends AccessRule {
  summary: string;
  method: 'GET' | 'POST';
  /** Each `:name` is filled from the input. The rest of it is the query of a GET or the body of a POST. */
  path: string;
  input: z.ZodObject;
  result: z.ZodObject;
}

const { count, timeMs, uuid } = fields;
const inPool = z.object({ poolId: uuid });

/** Every JSON call that carries no requestId: sign-in and reads. */
export const QUERIES = {
  nonce: {
    summary: 'Get a nonce to sign. It works once, for five minutes',
    who: 'anyone',
    method: 'POST',
    path: '/v1/nonce',
    input: z.object({}),
    result: z.object({ nonce: fields.token }),
  },
  session: {
    summary: 'Trade a signed nonce for a token. With an alias, an unknown identity is registered',
    who: 'anyone',
    method: 'POST',
    path: '/v1/session',
    input: z.object({
      farmerId: fields.farmerId,
      nonce: fields.token,
      signature: fields.signature,
      alias: fields.alias.optional(),
    }),
    result: z.object({ token: z.string(), alias: z.string() }),
  },
  invitation: {
    summary: "Read a pool's terms before joining. A POST, to keep the code out of proxies' logs",
    who: 'farmer',
    method: 'POST',
    path: '/v1/invitation',
    input: z.object({ code: fields.joinCode }),
    result: poolTerms.extend({ poolId: uuid, memberCount: count, joined: z.boolean() }),
  },
  pools: {
    summary: "List the farmer's pools, newest first, each with its version",
    who: 'farmer',
    method: 'GET',
    path: '/v1/pools',
    input: z.object({}),
    result: z.object({ pools: z.array(z.object({ id: uuid, version: count })) }),
  },
  pool: {
    summary: 'Read a pool, or with `since` what changed after that version',
    who: 'member',
    method: 'GET',
    path: '/v1/pools/:poolId',
    input: inPool.extend({ since: z.coerce.number().int().min(0).optional() }),
    result: poolUpdate,
  },
  audit: {
    summary: 'Read the openings and nameless rows that a phone needs to check the pool',
    who: 'seller',
    stages: ['delivery', 'settled'],
    method: 'GET',
    path: '/v1/pools/:poolId/audit',
    input: inPool,
    result: auditView,
  },
  payout: {
    summary: 'Read the payout sheet',
    who: 'seller',
    stages: ['delivery', 'settled'],
    method: 'GET',
    path: '/v1/pools/:poolId/payout',
    input: inPool,
    result: payoutView,
  },
  blocks: {
    summary: "List the farmer's blocks. They name the pool, not the person, since sacks are graded unnamed",
    who: 'farmer',
    method: 'GET',
    path: '/v1/blocks',
    input: z.object({}),
    result: z.object({ blocks: z.array(z.object({ id: uuid, crop: z.string(), blockedAtMs: timeMs })) }),
  },
} as const satisfies Record<string, QueryRule>;

export type QueryName = keyof typeof QUERIES;
export type QueryInput<N extends QueryName> = z.output<(typeof QUERIES)[N]['input']>;
export type QueryResult<N extends QueryName> = z.output<(typeof QUERIES)[N]['result']>;
export type Invitation = QueryResult<'invitation'>;

export const QUERY_NAMES = Object.keys(QUERIES) as QueryName[];

export interface WireRequest {
  method: 'GET' | 'POST';
  path: string;
  body?: string;
}

export function queryRequest<N extends QueryName>(name: N, input: QueryInput<N>): WireRequest {
  const { method, path: pattern } = QUERIES[name];
  if (method === 'POST') return { method, path: pattern, body: JSON.stringify(input) };
  let path: string = pattern;
  const query: string[] = [];
  for (const [key, value] of Object.entries(input)) {
    if (value === undefined) continue;
    const text = encodeURIComponent(String(value));
    if (pattern.includes(`:${key}`)) path = path.replace(`:${key}`, text);
    else query.push(`${key}=${text}`);
  }
  return { method, path: query.length ? `${path}?${query.join('&')}` : path };
}

/** On every answer: the server's clock in milliseconds. An answer without it did not come from the server. */
export const SERVER_TIME_HEADER = 'x-server-time';
