import * as z from 'zod';
import type { Drafts } from '../api/farmer';
import { defineRecord, type Records } from '../foundation/storage/records';

export function createDrafts(records: Records): Drafts {
  const read: Drafts['read'] = (name, schema) => records.read(defineRecord(`draft:${name}`, schema));
  // Full storage must not stop a farmer typing.
  const save: Drafts['save'] = (name, value) =>
    records.saveOrRetryLater(defineRecord(`draft:${name}`, z.unknown()), value);
  return { read, save, discard: (name) => save(name, undefined) };
}
