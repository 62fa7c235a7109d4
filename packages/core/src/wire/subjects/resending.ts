import * as z from 'zod';
import { LIMITS } from '../../constants/limits';
import { OPEN_STAGES } from '../../pool/stages';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';
import { newPoolTerms } from './terms';

const { count, serial, timeMs } = fields;

/** A member's place in a pool: what the server needs to put them back, and the pool too if a restore has lost it. */
const place = newPoolTerms.extend({
  code: fields.joinCode,
  createdAtMs: timeMs,
  round: serial,
  extensionCount: count,
  addedDays: count,
  seat: serial,
  alias: fields.alias,
  joinedAtMs: timeMs,
});
export type Place = z.output<typeof place>;

/** How phones rebuild a pool after the server has been restored from a backup. */
export const RESENDING = {
  commands: {
    rejoin: {
      summary: "After a restore, take the farmer's place in a pool again, as their last view of it showed",
      who: 'farmer',
      input: inPool.extend({
        place,
        placeProof: fields.token,
        /** Every seat in that view, so that the pool waits for the members whom it has lost. */
        seats: z.array(serial).max(2 * LIMITS.members),
      }),
      result: nothing,
    },
    caughtUp: {
      summary: "After a restore, say that the farmer's actions up to this stage have been sent again",
      who: 'member',
      input: inPool.extend({
        /** The next stage in which the pool should wait for this farmer. Null if there is none. */
        nextStage: z.enum(OPEN_STAGES).nullable(),
      }),
      result: nothing,
    },
  },

  baseFields: {
    /** The server's signature of the viewer's `Place`. */
    placeProof: fields.token.optional(),
    /** Set while the stage is kept open for phones that have yet to resend. It waits no longer than this. */
    resendUntilMs: timeMs.optional(),
  },

  updateFields: {
    /** Sent while the pool waits for the viewer's `caughtUp`. */
    awaitsMyResend: z.boolean().optional(),
  },
} as const satisfies WireSubject;
