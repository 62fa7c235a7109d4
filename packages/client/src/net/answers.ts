import {
  problemBody,
  QUERIES,
  queryRequest,
  SECOND_MS,
  type QueryInput,
  type QueryName,
  type QueryResult,
} from '@crop-pool/core';
import type { FarmerError } from '../farmer-error';
import { FinalFailure, PassingFailure } from '../runtime/failure';
import { fromJson } from '../runtime/json';
import type { Answer, Call } from './transport';

export const SHORT_PATIENCE_MS = 30 * SECOND_MS;
/** Enough for a large pool, or a socket's full buffer, to cross a 2G link. */
export const LONG_PATIENCE_MS = 60 * SECOND_MS;

export interface Channel {
  send(call: Call): Promise<Answer>;
}

/** Only a readable refusal is final. The body decides, so that a newer server's codes work too. */
export function failureOf({ status, headers, body }: Answer): FarmerError {
  const problem = fromJson(problemBody, body);
  if (problem && !problem.retry && status !== 429 && status < 500) return new FinalFailure(problem.code);
  const code = problem?.code ?? (status === 429 ? 'rate_limited' : 'unavailable');
  return new PassingFailure(code, Number(headers['retry-after']) * SECOND_MS || 0);
}

export async function query<Name extends QueryName>(
  channel: Channel,
  name: Name,
  input: QueryInput<Name>,
): Promise<{ result: QueryResult<Name>; serverMs: number }> {
  const request = queryRequest(name, input);
  const patienceMs = request.method === 'GET' ? LONG_PATIENCE_MS : SHORT_PATIENCE_MS;
  const answer = await channel.send({ ...request, patienceMs });
  const result = answer.status === 200 ? fromJson(QUERIES[name].result, answer.body) : undefined;
  if (!result) throw failureOf(answer);
  return { result: result as QueryResult<Name>, serverMs: answer.serverMs };
}
