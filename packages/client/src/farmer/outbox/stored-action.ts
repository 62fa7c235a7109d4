import { COMMAND_NAMES, COMMANDS, fields, STAGES, type FarmerCommandName } from '@crop-pool/core';
import * as z from 'zod';
import type { QueuedAction, UnreadableAction } from '../../api/state';

const { count, uuid } = fields;
const kind = z.enum(COMMAND_NAMES.filter((name) => COMMANDS[name].who !== 'buyer') as FarmerCommandName[]);

const storedAction = z.object({
  requestId: uuid,
  kind,
  body: z.string(),
  input: z.unknown(),
  poolId: uuid.nullable(),
  queuedAtMs: z.number(),
  deadlineMs: z.number().nullable(),
  attempts: count,
  status: z.enum(['waiting', 'sending', 'received', 'refused']),
  lastError: z.string().nullable(),
  sentOn: z.literal(true).optional(),
  receivedAtMs: z.number().optional(),
  madeInStage: z.enum(STAGES).optional(),
  resend: z
    .object({ stage: z.enum(STAGES), wasReceived: z.boolean(), bidKey: z.string().optional() })
    .optional(),
  upload: z.object({ sentBytes: count, totalBytes: count }).nullable(),
});

/** Throws if the action is damaged, or if no migration has brought its `input` to today's shape. */
export function readAction(stored: unknown): QueuedAction {
  const action = storedAction.parse(stored);
  const input = COMMANDS[action.kind].input.parse(action.input);
  return {
    ...action,
    input,
    status: action.status === 'sending' ? 'waiting' : action.status,
  } as QueuedAction;
}

/** An action that could not be read, exactly as it was found. */
export const setAsideAction = z.object({ id: uuid, stored: z.unknown() });
export type SetAsideAction = z.output<typeof setAsideAction>;

const readableParts = z
  .object({
    kind: kind.nullable().catch(null),
    poolId: uuid.nullable().catch(null),
    queuedAtMs: fields.timeMs.nullable().catch(null),
  })
  .catch({ kind: null, poolId: null, queuedAtMs: null });

export function describeSetAside({ id, stored }: SetAsideAction): UnreadableAction {
  return { id, ...readableParts.parse(stored) };
}
