import * as z from 'zod';
import { fields } from '../basics/fields';
import { openEnum } from '../basics/open-enum';
import { inPool, nothing, type WireSubject } from '../basics/rules';
import { REPORT_KINDS } from './safety';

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
    /** From grading on: every sack that the viewer was given, and so may report or block. */
    assignedSackIds: z.array(sackId).default([]),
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
    /** The assigned sacks whose photo the viewer may no longer see, with the viewer's own reports of each. */
    hiddenSacks: z.array(z.object({ sackId, myReports: z.array(openEnum(REPORT_KINDS)) })).default([]),
  },
} as const satisfies WireSubject;
