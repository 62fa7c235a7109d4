import { COMMANDS, fields, poolTerms, pushPhone } from '@crop-pool/core';
import * as z from 'zod';
import { actionFields, type QueuedAction } from '../../api/queued-action';
import type { Context } from '../../foundation/context';
import { newUuid } from '../../foundation/runtime/uuid';
import { defineRecord } from '../../foundation/storage/records';
import { isEntering } from '../../selectors/actions';

/** Values by pool id. A damaged one is left out, and the others stay. */
function byPool<Value>(value: z.ZodType<Value>): z.ZodType<Record<string, Value>> {
  const readable = ([poolId, stored]: [string, unknown]): [string, Value][] => {
    const { success, data } = value.safeParse(stored);
    return success ? [[poolId, data]] : [];
  };
  return z
    .record(z.string(), z.unknown())
    .transform((all) => Object.fromEntries(Object.entries(all).flatMap(readable)))
    .catch({});
}

const storedOpening = z.object({
  entryId: fields.uuid,
  qtyKg: fields.qtyKg,
  grade: fields.grade,
  salt: fields.hash,
  /** Whether this phone took the photo, and so must send it after the seal. */
  sealedHere: z.boolean().default(false),
});
export type StoredOpening = z.output<typeof storedOpening>;

const storedOutbox = z.object({
  /** Read one by one, so that a damaged action takes no other with it. */
  actions: z.array(z.unknown()),
  /** The actions that could not be read, exactly as they were found. */
  setAside: z.array(z.object({ id: fields.uuid, stored: z.unknown() })).catch([]),
  /** Acknowledged actions, in case the server is restored from a backup. They are then `waiting` until their turn. */
  kept: z.array(z.unknown()).catch([]),
  openings: byPool(storedOpening),
  replacedOpenings: byPool(z.array(storedOpening)),
  /** Counts only for an entry whose seal did not give the pool this choice. */
  autoReveal: byPool(z.boolean()),
  /** As typed or read before joining, until the pool's first view arrives. */
  terms: byPool(poolTerms),
  /** What the server will hold once the queued `notify` actions have arrived. */
  push: z
    .object({ pushToken: z.string(), language: fields.language, phone: pushPhone.optional() })
    .nullable()
    .catch(null),
});

/** One record, so that one write saves an action together with all that it needs. */
export const OUTBOX = defineRecord('outbox', storedOutbox);

export type OutboxRecord = Omit<z.output<typeof storedOutbox>, 'actions' | 'kept'> &
  Record<'actions' | 'kept', QueuedAction[]>;

/** Terms are kept only for as long as the create or join that brought them. */
export function termsInUse(terms: OutboxRecord['terms'], actions: QueuedAction[]): OutboxRecord['terms'] {
  const poolIds = actions.filter(isEntering).map(({ poolId }) => poolId);
  return Object.fromEntries(Object.entries(terms).filter(([id]) => poolIds.includes(id)));
}

/** Throws if the action is damaged, or if no migration has brought its `input` to today's shape. */
function readAction(stored: unknown): QueuedAction {
  const action = actionFields.parse(stored);
  const input = COMMANDS[action.kind].input.parse((stored as { input?: unknown }).input);
  const status = action.status === 'sending' ? 'waiting' : action.status;
  return { ...action, input, status } as QueuedAction;
}

/**
 * Never fails: what cannot be read is set aside. It stays there even if a later app could read it, since sending
 * it so late could overrule a newer choice.
 */
export function loadOutbox({ lifetime, records }: Context): OutboxRecord {
  const text = records.text(OUTBOX);
  const found = records.read(OUTBOX) ?? storedOutbox.parse({ actions: text ? [text] : [] });
  const setAside = [...found.setAside];
  const readActions = (list: 'actions' | 'kept'): QueuedAction[] =>
    found[list].flatMap((stored) => {
      try {
        return readAction(stored);
      } catch (error) {
        lifetime.report('storage', error);
        if (list === 'actions') setAside.push({ id: newUuid(lifetime.ports), stored });
        return [];
      }
    });
  const [actions, kept] = [readActions('actions'), readActions('kept')];
  const record = { ...found, actions, kept, setAside, terms: termsInUse(found.terms, actions) };
  if (actions.length < found.actions.length) records.saveOrRetryLater(OUTBOX, record);
  return record;
}
