import { fields, poolTerms, pushPhone } from '@crop-pool/core';
import * as z from 'zod';
import type { QueuedAction } from '../../api/state';
import type { Lifetime } from '../../foundation/runtime/lifetime';
import { newUuid } from '../../foundation/runtime/uuid';
import { defineRecord, type Records } from '../../foundation/storage/records';
import { readAction, setAsideAction } from './stored-action';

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
  setAside: z.array(setAsideAction).catch([]),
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
export function termsInUse({
  terms,
  actions,
}: Pick<OutboxRecord, 'terms' | 'actions'>): OutboxRecord['terms'] {
  const entering = actions.filter(({ kind }) => kind === 'create' || kind === 'join');
  return Object.fromEntries(
    Object.entries(terms).filter(([id]) => entering.some(({ poolId }) => poolId === id)),
  );
}

/**
 * Never fails: what cannot be read is set aside. It stays there even if a later app could read it, since sending
 * it so late could overrule a newer choice.
 */
export function loadOutbox(lifetime: Lifetime, records: Records): OutboxRecord {
  const text = records.text(OUTBOX);
  const found = records.read(OUTBOX) ?? storedOutbox.parse({ actions: text ? [text] : [] });
  const actions: QueuedAction[] = [];
  const setAside = [...found.setAside];
  for (const stored of found.actions) {
    try {
      actions.push(readAction(stored));
    } catch (error) {
      lifetime.report('storage', error);
      setAside.push({ id: newUuid(lifetime.ports), stored });
    }
  }
  const kept = found.kept.flatMap((stored) => {
    try {
      return readAction(stored);
    } catch (error) {
      lifetime.report('storage', error);
      return [];
    }
  });
  const record = { ...found, actions, kept, setAside, terms: termsInUse({ terms: found.terms, actions }) };
  if (actions.length < found.actions.length) records.saveOrRetryLater(OUTBOX, record);
  return record;
}
