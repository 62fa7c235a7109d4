import {
  problemBody,
  QUERIES,
  queryRequest,
  SECOND_MS,
  type QueryInput,
  type QueryName,
  type QueryResult,
} from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import { FinalFailure, TemporaryFailure } from '../runtime/failure';
import { fromJson } from '../runtime/json';
import type { Answer, Call } from './transport';

export const SHORT_TIMEOUT_MS = 30 * SECOND_MS;
/** Enough for a large pool, or a socket's full buffer, to cross a 2G link. */
export const LONG_TIMEOUT_MS = 60 * SECOND_MS;

export interface Channel {
  send(call: Call): Promise<Answer>;
}

/** Only a readable refusal is final. The body decides, so that a newer server's codes work too. */
export function failureOf({ status, headers, body }: Answer): FarmerError {
  const problem = fromJson(problemBody, body);
  if (problem && !problem.retry && status !== 429 && status < 500) return new FinalFailure(problem.code);
  const code = problem?.code ?? (status === 429 ? 'rate_limited' : 'unavailable');
  return new TemporaryFailure(code, Number(headers['retry-after']) * SECOND_MS || 0);
}

export async function query<Name extends QueryName>(
  channel: Channel,
  name: Name,
  input: QueryInput<Name>,
): Promise<{ result: QueryResult<Name>; serverMs: number }> {
  const request = queryRequest(name, input);
  const idleTimeoutMs = request.method === 'GET' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
  const answer = await channel.send({ ...request, idleTimeoutMs });
  if (answer.status !== 200) throw failureOf(answer);
  try {
    const result = QUERIES[name].result.parse(JSON.parse(answer.body)) as QueryResult<Name>;
    return { result, serverMs: answer.serverMs };
  } catch (cause) {
    throw new FarmerError('unavailable', { cause });
  }
}
