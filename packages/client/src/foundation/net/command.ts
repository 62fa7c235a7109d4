import { ALREADY_APPLIED, commandPath, type CommandInput, type CommandName } from '@crop-pool/core';
import * as z from 'zod';
import { fromJson, toJson } from '../runtime/json';
import type { Lifetime } from '../runtime/lifetime';
import { newUuid } from '../runtime/uuid';
import { failureOf, SHORT_TIMEOUT_MS, type Channel } from './answers';

// What a command did is read from the pool's next view, so any result will do.
const acknowledgement = z.object({ code: z.string().optional(), result: z.object({}) });

/** Resolves, with the server's time, once it says that it has applied the request, now or earlier. */
export async function command(
  channel: Channel,
  request: { kind: CommandName; body: string },
): Promise<number> {
  const answer = await channel.send({
    method: 'POST',
    path: commandPath(request.kind),
    body: request.body,
    idleTimeoutMs: SHORT_TIMEOUT_MS,
  });
  const body = fromJson(acknowledgement, answer.body);
  if (body && (answer.status === 200 || (answer.status === 409 && body.code === ALREADY_APPLIED)))
    return answer.serverMs;
  throw failureOf(answer);
}

/** For a command that is not in the outbox. Each call is a new request. */
export function unqueuedCommand<Kind extends CommandName>(
  { channel, lifetime }: { channel: Channel; lifetime: Lifetime },
  kind: Kind,
  input: CommandInput<Kind>,
): Promise<number> {
  return command(channel, { kind, body: toJson({ requestId: newUuid(lifetime.ports), ...input }) });
}
