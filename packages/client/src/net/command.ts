import { ALREADY_APPLIED, commandPath } from '@crop-pool/core';
import * as z from 'zod';
import { fromJson, toJson } from '../runtime/json';
import type { QueuedAction } from '../state';
import { failureOf, SHORT_PATIENCE_MS, type Channel } from './answers';

// What a command did is read from the pool's next view, so any result will do.
const acknowledgement = z.object({ code: z.string().optional(), result: z.object({}) });

/** Resolves once the server says that it has applied the request, now or earlier. */
export async function command(
  channel: Channel,
  { kind, requestId, input }: Pick<QueuedAction, 'kind' | 'requestId' | 'input'>,
): Promise<void> {
  const answer = await channel.send({
    method: 'POST',
    path: commandPath(kind),
    body: toJson({ requestId, ...input }),
    patienceMs: SHORT_PATIENCE_MS,
  });
  const body = fromJson(acknowledgement, answer.body);
  if (body && (answer.status === 200 || (answer.status === 409 && body.code === ALREADY_APPLIED))) return;
  throw failureOf(answer);
}
