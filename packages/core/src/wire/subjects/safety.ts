import * as z from 'zod';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { sackId, timeMs, uuid } = fields;

export const REPORT_KINDS = ['unsafe', 'child_safety'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

const blockView = z.object({
  id: uuid,
  crop: z.string(),
  blockedAtMs: timeMs,
  /** With `sackId`, where the block was made. Both can be null for a block of release 0.1.0. */
  poolId: uuid.nullable().default(null),
  sackId: sackId.nullable().default(null),
});
export type BlockView = z.output<typeof blockView>;

export const SAFETY = {
  commands: {
    report: {
      summary: 'Report the photo of a sack that was assigned to the farmer',
      who: 'grader',
      input: inPool.extend({ sackId, kind: z.enum(REPORT_KINDS), note: fields.note }),
      result: nothing,
    },
    block: {
      summary: 'Never again be assigned the sacks of the farmer who owns this one',
      who: 'grader',
      input: inPool.extend({ sackId }),
      result: nothing,
    },
    unblock: {
      summary: 'Undo a block',
      who: 'farmer',
      input: z.object({ blockId: uuid }),
      result: nothing,
    },
  },
  queries: {
    blocks: {
      summary: "List the farmer's blocks. They name the sack, not the person, since sacks are graded unnamed",
      who: 'farmer',
      method: 'GET',
      path: '/v1/blocks',
      input: z.object({}),
      result: z.object({ blocks: z.array(blockView) }),
    },
  },
} as const satisfies WireSubject;
