import * as z from 'zod';
import { GRADES } from '../../grading/grade-mix';
import { ENTRY_STATUSES } from '../../pool/stages';
import { fields } from '../basics/fields';
import { openEnum } from '../basics/open-enum';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { hash, qtyKg, sackId, timeMs, uuid } = fields;

export const WITHDRAWN_REASONS = ['by_owner', 'removed', 'deleted'] as const;
export type WithdrawnReason = (typeof WITHDRAWN_REASONS)[number];

const entryStatus = openEnum(ENTRY_STATUSES);

export const ENTRIES = {
  commands: {
    seal: {
      summary: 'Seal an entry whose photo has been uploaded',
      who: 'member',
      stages: ['seal'],
      input: inPool.extend({ entryId: uuid, commitment: hash, photoHash: hash }),
      result: z.object({ sealedAtMs: fields.timeMs }),
    },
    reveal: {
      summary: 'Open the entry. An opening that does not match rejects it',
      who: 'member',
      stages: ['reveal'],
      input: inPool.extend({ entryId: uuid, qtyKg: fields.qtyKg, grade: fields.grade, salt: hash }),
      result: z.object({ status: openEnum(['revealed', 'rejected']) }),
    },
    withdrawEntry: {
      summary: "Take the farmer's own entry out of the sale",
      who: 'participant',
      stages: ['seal', 'reveal', 'grading', 'bidding'],
      inRound: true,
      input: inPool.extend({ entryId: uuid }),
      result: nothing,
    },
  },
  baseFields: {
    myEntry: z
      .object({
        id: uuid,
        sackId: sackId,
        status: entryStatus,
        /** One of `WITHDRAWN_REASONS`, or a newer server's. */
        withdrawnReason: z.string().nullable().default(null),
        commitment: hash,
        photoHash: hash,
        sealedAtMs: timeMs,
        qtyKg: qtyKg.nullable(),
        grade: openEnum(GRADES).nullable(),
      })
      .nullable(),
  },
  memberFields: {
    entryStatus: entryStatus.nullable(),
    /** Sent during seal and reveal, for phones to keep as evidence. */
    commitment: hash.nullable(),
    /** Null unless the viewer's own entry is revealed. */
    revealedKg: qtyKg.nullable(),
  },
} as const satisfies WireSubject;
