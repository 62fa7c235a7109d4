import * as z from 'zod';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';
import { newPoolTerms, poolTerms } from './terms';

const { count, serial, timeMs, uuid } = fields;

export const MEMBERSHIP = {
  commands: {
    create: {
      summary: 'Create a pool and become its first member',
      who: 'farmer',
      input: inPool.extend(newPoolTerms.shape),
      result: inPool.extend({ code: fields.joinCode }),
    },
    join: {
      summary: 'Join a pool by its code. An alias that is taken there gets a number',
      who: 'farmer',
      input: z.object({ code: fields.joinCode }),
      result: inPool.extend({ alias: z.string() }),
    },
    leave: {
      summary: 'Leave a pool in which the farmer has not sealed',
      who: 'member',
      input: inPool,
      result: nothing,
    },
  },
  queries: {
    invitation: {
      summary: "Read a pool's terms before joining. A POST, to keep the code out of proxies' logs",
      who: 'farmer',
      method: 'POST',
      path: '/v1/invitation',
      input: z.object({ code: fields.joinCode }),
      result: poolTerms.extend({ poolId: uuid, memberCount: count, joined: z.boolean() }),
    },
    pools: {
      summary: "List the farmer's pools, newest first, each with its version",
      who: 'farmer',
      method: 'GET',
      path: '/v1/pools',
      input: z.object({}),
      result: z.object({
        pools: z.array(z.object({ id: uuid, version: count })),
        latestAppVersion: z
          .string()
          .optional()
          .describe('The newest app that the host offers, if it names one'),
      }),
    },
  },
  baseFields: {
    ...poolTerms.shape,
    code: fields.joinCode,
    /** A web address that opens Join in the app. */
    joinUrl: z.string(),
    /** Null for a member who is no longer in the sale. */
    buyerUrl: z.string().nullable(),
    createdAtMs: timeMs,
    mySeat: serial,
  },
  memberFields: {
    /** The member's number in this pool. It stands in for the farmerId, which is long and crosses pools. */
    seat: serial,
    /** Null once the farmer has deleted their data. */
    alias: z.string().nullable(),
    joinedAtMs: timeMs,
  },
} as const satisfies WireSubject;
