import * as z from 'zod';
import { fields } from '../basics/fields';
import { inPool, type CommandRule, type WireSubject } from '../basics/rules';

const { deliveredKg, serial, timeMs } = fields;

const weighed = z.object({ confirmed: z.boolean() });
const confirmations = z.array(z.object({ seat: serial, deliveredKg }));

const delivery = {
  summary: "Record or correct the farmer's own delivered weight",
  who: 'seller',
  stages: ['delivery'],
  inRound: true,
  questions: () => ['weight'],
  input: inPool.extend({ deliveredKg }),
  result: weighed,
} as const satisfies CommandRule;

const confirm = {
  ...delivery,
  summary: "Confirm a neighbour's weight, before or after it is recorded",
  questions: ({ seat }) => [`weight of ${seat}`],
  input: inPool.extend({ seat: serial, deliveredKg, typed: z.boolean() }),
} as const satisfies CommandRule;

const LATE_STAGES = ['delivery', 'settled', 'cancelled'] as const;

export const DELIVERY = {
  commands: {
    delivery,
    confirm,
    lateWeight: {
      ...delivery,
      summary: 'Record a weight after the delivery deadline. Once the pool has ended, it becomes a proposal',
      stages: LATE_STAGES,
    },
    lateConfirm: {
      ...confirm,
      summary:
        "Confirm a neighbour's weight after the pool has ended, which backs their record as a proposal",
      stages: LATE_STAGES,
    },
  },
  baseFields: {
    /** Set while the delivery deadline has passed and the pool waits for late weights and confirmations. */
    graceEndsAtMs: timeMs.nullable(),
  },
  updateFields: {
    /** Confirmations that the viewer gave and that no record matches yet. `seat` is the owner's. */
    myConfirmations: confirmations,
    /** What neighbours saw of the viewer's weight, where the record does not match it. `seat` is the neighbour's. */
    seenByOthers: confirmations.default([]),
  },
  memberFields: {
    /** The fields of `Weighing`. They are null unless the viewer's own entry is revealed. */
    recordedKg: deliveredKg.nullable(),
    confirmedKg: deliveredKg.nullable(),
    vouchedKg: deliveredKg.nullable().default(null),
  },
} as const satisfies WireSubject;
