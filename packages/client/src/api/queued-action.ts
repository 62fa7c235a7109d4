import { COMMAND_NAMES, COMMANDS, fields, STAGES } from '@crop-pool/core';
import type { CommandInput, FarmerCommandName } from '@crop-pool/core';
import * as z from 'zod';

const { count, uuid } = fields;
const kind = z.enum(COMMAND_NAMES.filter((name) => COMMANDS[name].who !== 'buyer') as FarmerCommandName[]);
const stage = z.enum(STAGES);

/** An action as it is stored, less its input. A new field must be optional. */
export const actionFields = z.object({
  requestId: uuid,
  kind,
  /** The request as it was first made. Every try sends exactly this, and no migration changes it. */
  body: z.string(),
  /** Null for what belongs to no pool. */
  poolId: uuid.nullable(),
  /** In server time, as all times in the state are. */
  queuedAtMs: z.number(),
  /** When the server stops taking it, if ever. */
  deadlineMs: z.number().nullable(),
  attempts: count,
  /**
   * - `received`: the pool has it. It stays in the list until the pool's view shows its effect.
   * - `refused`: final. It holds nothing up, and stays on show until it is dismissed or no longer matters.
   */
  status: z.enum(['waiting', 'sending', 'received', 'refused']),
  /** A `ProblemCode`, a `LocalProblem`, or a newer server's code. */
  lastError: z.string().nullable(),
  /** A weight that was refused as late, and that the phone has queued again as a `lateWeight`. */
  sentOn: z.literal(true).optional(),
  /** The pool's stage as this phone knew it. */
  madeInStage: stage.optional(),
  /** When the server took it. Known only for an action that is sent as one request. */
  receivedAtMs: z.number().optional(),
  /** Set after the server has been restored from a backup. The action waits for `stage`, and a vote for its bid. */
  resend: z.object({ stage, wasReceived: z.boolean(), bidKey: z.string().optional() }).optional(),
  upload: z.object({ sentBytes: count, totalBytes: count }).nullable(),
});

export type QueuedAction = {
  [Name in FarmerCommandName]: z.output<typeof actionFields> & {
    kind: Name;
    /** What the request means in this version of the app, for screens and selectors. */
    input: CommandInput<Name>;
  };
}[FarmerCommandName];

export const readableActionFields = z
  .object({
    kind: kind.nullable().catch(null),
    poolId: uuid.nullable().catch(null),
    queuedAtMs: fields.timeMs.nullable().catch(null),
  })
  .catch({ kind: null, poolId: null, queuedAtMs: null });

/** A stored action that this app cannot read, and never sends. A part that cannot be read is null. */
export type UnreadableAction = z.output<typeof readableActionFields> & { id: string };
