import * as z from 'zod';
import type { Drafts } from '../api/farmer';
import { defineRecord, type RecordDefinition, type Records } from '../foundation/storage/records';

function draftRecord<Value>(name: string, schema: z.ZodType<Value>): RecordDefinition<Value> {
  return defineRecord(`draft:${name}`, schema);
}

export function createDrafts(records: Records): Drafts {
  // Full storage must not stop a farmer typing.
  const save: Drafts['save'] = (name, value) =>
    records.saveOrRetryLater(draftRecord(name, z.unknown()), value);
  return {
    read: (name, schema) => records.read(draftRecord(name, schema)),
    save,
    discard: (name) => save(name, undefined),
  };
}
