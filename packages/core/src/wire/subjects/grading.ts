import * as z from 'zod';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { count, qtyKg, sackId } = fields;

export const marksView = z.object({
  medianHalves: z.tuple([count, count, count]),
  graded: z.boolean(),
  deviationHalves: count,
  assignmentCount: count,
});

export const GRADING = {
  commands: {
    grade: {
      summary: 'Score an assigned sack on size, damage and moisture',
      who: 'seller',
      stages: ['grading'],
      input: inPool.extend({ sackId, scores: fields.scores }),
      result: nothing,
    },
  },
  baseFields: {
    /** From the end of grading. */
    lot: z
      .object({
        totalKg: count,
        gradeMixKg: z.object({ A: count, B: count, C: count, ungraded: count }),
        rows: z.array(z.object({ revealedKg: qtyKg, weightPerKg: fields.weight })),
        myRow: count,
        myMarks: marksView,
      })
      .nullable(),
  },
  updateFields: {
    /** During grading: the viewer's assignments, the excused ones left out. */
    mySacks: z.array(z.object({ sackId: fields.sackId, graded: z.boolean() })),
  },
} as const satisfies WireSubject;
