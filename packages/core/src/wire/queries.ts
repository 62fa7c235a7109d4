import * as z from 'zod';
import { inPool, type QueryRule } from './basics/rules';
import { poolUpdate } from './pool-view';
import { ACCOUNTS } from './subjects/accounts';
import { MEMBERSHIP } from './subjects/membership';
import { OPENING_COPIES } from './subjects/opening-copies';
import { SAFETY } from './subjects/safety';
import { SHARES } from './subjects/shares';

/** Every JSON call that carries no requestId: sign-in and reads. */
export const QUERIES = {
  ...ACCOUNTS.queries,
  ...MEMBERSHIP.queries,
  pool: {
    summary: 'Read a pool, or with `since` what changed after that version',
    who: 'member',
    method: 'GET',
    path: '/v1/pools/:poolId',
    input: inPool.extend({ since: z.coerce.number().int().min(0).optional() }),
    result: poolUpdate,
  },
  ...OPENING_COPIES.queries,
  ...SHARES.queries,
  ...SAFETY.queries,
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
