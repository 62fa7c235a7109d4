import * as z from 'zod';
import { LIMITS } from '../../constants/limits';
import { UNKNOWN, type Unknown } from '../../constants/unknown';
import { questionOf, type Proposal } from '../../decisions/proposal';
import { OPEN_STAGES, STAGES } from '../../pool/stages';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { amountMinor, count, deliveredKg, serial, timeMs } = fields;

export const proposalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('more_time'), days: z.int().min(1).max(LIMITS.addedDaysAtOnce) }),
  z.object({ kind: z.literal('remove'), seat: serial }),
  z.object({ kind: z.literal('new_round') }),
  z.object({
    kind: z.literal('payout'),
    receivedMinor: amountMinor,
    transportMinor: amountMinor,
    cashUnitMinor: fields.bidMinor,
  }),
  z.object({ kind: z.literal('correction'), seat: serial, deliveredKg }),
]) satisfies z.ZodType<Proposal>;

const unknownKind = z.codec(z.string(), z.literal(UNKNOWN), {
  decode: (): Unknown => UNKNOWN,
  encode: String,
});
const proposalInAnswer = z.union([proposalSchema, z.object({ kind: unknownKind })]);

export const DECISIONS = {
  commands: {
    back: {
      summary: 'Make or back a proposal, or take back whatever the farmer backs on its question',
      who: 'participant',
      questions: ({ proposal }) => [questionOf(proposal as Proposal)],
      input: inPool.extend({
        proposal: proposalSchema,
        backed: z.boolean(),
        /** Copied from the pool's view, so that a request queued offline decides nothing that came later. */
        seen: z.object({ round: serial, stage: z.enum(STAGES), extensionCount: count, payoutCount: count }),
      }),
      result: nothing,
    },
    extend: {
      summary: 'Back one more day in this stage, or take that back',
      who: 'participant',
      stages: OPEN_STAGES,
      questions: () => [questionOf({ kind: 'more_time', days: 1 })],
      // The stage and count name the deadline meant, so that a request queued offline moves no other.
      input: inPool.extend({ stage: z.enum(OPEN_STAGES), extensionCount: count, wanted: z.boolean() }),
      result: nothing,
    },
  },
  baseFields: {
    /** How many times more time has been agreed, in all rounds. */
    extensionCount: count,
    /** The days agreed in this round. */
    addedDays: count.default(0),
    /** How many times a payout has been agreed, in all rounds. */
    payoutCount: count.default(0),
    /** When the pool settled or was cancelled. */
    endedAtMs: timeMs.nullable().default(null),
    /** The latest decision of each kind, oldest first. */
    decisions: z.array(z.object({ proposal: proposalInAnswer, round: serial, atMs: timeMs })).default([]),
  },
  updateFields: {
    /** For heads alone, most backed first. The backers' kg are left out: with the roster's kg they would name them. */
    proposals: z.array(z.object({ proposal: proposalInAnswer, heads: count, mine: z.boolean() })).default([]),
    /** During delivery, the member who confirmed every weight above 0, if one did. They can still be removed. */
    soleConfirmerSeat: serial.nullable().default(null),
  },
  memberFields: {
    /** Only ever true in the viewer's own row. */
    wantsMoreTime: z.boolean(),
    /** Sent only for a member whom the others have removed. */
    removed: z.boolean().optional(),
  },
} as const satisfies WireSubject;
