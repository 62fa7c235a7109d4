import * as z from 'zod';
import { OPEN_STAGES } from '../../pool/stages';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { count } = fields;

export const DECISIONS = {
  commands: {
    extend: {
      summary: 'Ask for one more day in this stage, or stop asking',
      who: 'participant',
      stages: OPEN_STAGES,
      // The stage and count name the deadline meant, so that a request queued offline moves no other.
      input: inPool.extend({ stage: z.enum(OPEN_STAGES), extensionCount: fields.count, wanted: z.boolean() }),
      result: nothing,
    },
  },
  baseFields: { extensionCount: count },
  memberFields: { wantsMoreTime: z.boolean() },
} as const satisfies WireSubject;
