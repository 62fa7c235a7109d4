import * as z from 'zod';
import { LIMITS } from '../../constants/limits';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { grade, hash, openingCopy, openingKey, qtyKg, serial, timeMs, uuid } = fields;

/** How a neighbour's phone reveals the entry of a farmer who has no signal. Phones send all of it unprompted. */
export const OPENING_COPIES = {
  commands: {
    publishKey: {
      summary: 'Publish the key to which neighbours encrypt copies of their openings',
      who: 'member',
      stages: ['seal'],
      input: inPool.extend({ openingKey }),
      result: nothing,
    },
    leaveCopies: {
      summary:
        "Leave the entry's opening, encrypted, for neighbours. Earlier copies go unless `keepSeats` names them",
      who: 'member',
      stages: ['seal'],
      input: inPool.extend({
        entryId: uuid,
        keepSeats: z.array(serial).max(LIMITS.openingCopies),
        copies: z.array(z.object({ seat: serial, copy: openingCopy })).max(LIMITS.openingCopies),
      }),
      result: nothing,
    },
    revealFor: {
      summary: "Open a neighbour's entry from its copy. An opening that does not match changes no entry",
      who: 'member',
      stages: ['reveal'],
      input: inPool.extend({ seat: serial, qtyKg, grade, salt: hash }),
      result: z.object({ revealed: z.boolean() }),
    },
  },
  queries: {
    heldCopies: {
      summary:
        'Read the copies left for the farmer. Null until their own entry is revealed and reveal is 10 minutes old',
      who: 'member',
      stages: ['reveal'],
      method: 'GET',
      path: '/v1/pools/:poolId/copies',
      input: inPool,
      result: z.object({
        copies: z.array(z.object({ seat: serial, commitment: hash, copy: openingCopy })).nullable(),
      }),
    },
  },
  // Each field is left out when it has nothing to say, so that it costs no bytes in later stages.
  updateFields: {
    /** The members for whom a copy of the viewer's opening is left. */
    myCopySeats: z.array(serial).optional(),
    /** The entries that wait for the viewer's phone to open them, and from when it may. */
    entriesToOpen: z.object({ seats: z.array(serial), fromMs: timeMs }).optional(),
  },
  memberFields: {
    /** Sent during seal: the viewer's own, and the others' once the viewer has an opening to leave. */
    openingKey: openingKey.optional(),
  },
} as const satisfies WireSubject;
