import * as z from 'zod';
import { fields } from '../basics/fields';
import { nothing, type WireSubject } from '../basics/rules';

export const pushPhone = z
  .object({ id: fields.uuid, removals: fields.count.max(1_000_000) })
  .describe(
    'Lets farmers share a token. `id` is random and the same for them all, and `removals` counts the farmers taken ' +
      'off the phone. Whoever registered the token with another id or a lower count loses it, and without this, all others do',
  );

export const ACCOUNTS = {
  commands: {
    notify: {
      summary: 'Turn notifications of stage changes on or off for one phone',
      who: 'farmer',
      input: z.object({
        pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/),
        language: fields.language,
        enabled: z.boolean(),
        phone: pushPhone.optional(),
      }),
      result: nothing,
    },
    erase: {
      summary: "Delete the farmer's data. Afterwards sign-in answers unknown_farmer",
      who: 'farmer',
      input: nothing,
      result: nothing,
    },
  },
  queries: {
    nonce: {
      summary: 'Get a nonce to sign. It works once, for five minutes',
      who: 'anyone',
      method: 'POST',
      path: '/v1/nonce',
      input: z.object({}),
      result: z.object({ nonce: fields.token }),
    },
    session: {
      summary: 'Trade a signed nonce for a token. With an alias, an unknown identity is registered',
      who: 'anyone',
      method: 'POST',
      path: '/v1/session',
      input: z.object({
        farmerId: fields.farmerId,
        nonce: fields.token,
        signature: fields.signature,
        alias: fields.alias.optional(),
        /** This program sends its actions again after a restore, so pools should wait for it. */
        resends: z.boolean().optional(),
        /** From an earlier answer. It registers the farmer again only if a restore has lost them. */
        registration: z.object({ alias: fields.alias, registeredAtMs: fields.timeMs }).optional(),
      }),
      result: z.object({
        token: z.string(),
        alias: z.string(),
        registeredAtMs: fields.timeMs.nullable().default(null),
        /** When the server was last restored from a backup. That ends every token, so no phone can miss it. */
        restoredAtMs: fields.timeMs.nullable().default(null),
      }),
    },
  },
} as const satisfies WireSubject;
