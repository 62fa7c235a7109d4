import * as z from 'zod';
import { LIMITS } from '../../constants/limits';
import { GRADES } from '../../grading/grade-mix';
import { ENTRY_STATUSES } from '../../pool/stages';
import { fields } from '../basics/fields';
import { openEnum } from '../basics/open-enum';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { hash, qtyKg, sackId, timeMs, uuid } = fields;

export const WITHDRAWN_REASONS = ['by_owner', 'removed', 'deleted', 'photo_refused'] as const;
export type WithdrawnReason = (typeof WITHDRAWN_REASONS)[number];

const entryStatus = openEnum(ENTRY_STATUSES);

export const ENTRIES = {
  commands: {
    seal: {
      summary: 'Seal an entry, or seal again in place of an earlier one',
      who: 'member',
      stages: ['seal'],
      questions: () => ['entry', 'automatic reveal'],
      input: inPool.extend({
        entryId: uuid,
        commitment: hash,
        photoHash: hash,
        /** Without it, the photo must have been uploaded. With it, `attachPhoto` may follow until reveal closes. */
        photoFollows: z.boolean().optional(),
        autoReveal: z.boolean().optional(),
        /** The entry to replace. A phone that has not heard what became of its earlier seals names each of them. */
        replacesEntryIds: z.array(uuid).max(LIMITS.replacedRequests).optional(),
      }),
      result: z.object({ sealedAtMs: fields.timeMs }),
    },
    attachPhoto: {
      summary: 'Give a sealed entry its uploaded photo. A photo that a seal would refuse withdraws the entry',
      who: 'member',
      stages: ['seal', 'reveal'],
      input: inPool.extend({ entryId: uuid, photoHash: hash }),
      /** The code of the problem that withdrew the entry, or null. */
      result: z.object({ problem: z.string().nullable() }),
    },
    setAutoReveal: {
      summary: "Choose whether the farmer's phones, and neighbours' phones, open the entry unprompted",
      who: 'member',
      stages: ['seal'],
      questions: () => ['automatic reveal'],
      input: inPool.extend({ autoReveal: z.boolean() }),
      result: nothing,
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
        photoStored: z.boolean().default(true),
        /** Null if the seal did not say. */
        autoReveal: z.boolean().nullable().default(null),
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
    /** How often the member has sealed. Sent with `commitment`, and left out if it is 1. */
    sealCount: fields.serial.optional(),
    /** Null unless the viewer's own entry is revealed. */
    revealedKg: qtyKg.nullable(),
  },
} as const satisfies WireSubject;
