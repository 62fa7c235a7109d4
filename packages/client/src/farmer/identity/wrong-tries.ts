import { fields } from '@crop-pool/core';
import * as z from 'zod';
import { defineRecord, type Records } from '../../foundation/storage/records';

const wrongTries = z.object({
  failures: fields.count,
  /** What is left of the wait. */
  waitMs: z.number(),
  /** Null until the server has answered during this wait. */
  endsAtServerMs: z.number().nullable().default(null),
});
export type WrongTries = z.output<typeof wrongTries>;

export const NO_WRONG_TRIES: WrongTries = { failures: 0, waitMs: 0, endsAtServerMs: null };

const LOCKOUT = defineRecord('lockout', wrongTries);

/** Keeps a farmer's wrong tries among their records, or in the reserve while storage is full. */
export class WrongTriesRecord {
  constructor(
    private readonly records: Records,
    private readonly reserve: Records,
  ) {}

  /** Undefined if the record is damaged. */
  read(): WrongTries | undefined {
    const newest = [this.reserve, this.records].find((place) => place.text(LOCKOUT));
    return newest ? newest.read(LOCKOUT) : NO_WRONG_TRIES;
  }

  /** Says whether it was stored. */
  save(tries: WrongTries): boolean {
    if (!saveIn(this.records, tries.failures ? tries : undefined)) return saveIn(this.reserve, tries);
    return !this.reserve.text(LOCKOUT) || saveIn(this.reserve, undefined);
  }
}

function saveIn(place: Records, tries: WrongTries | undefined): boolean {
  try {
    place.saveOrThrow(LOCKOUT, tries);
    return true;
  } catch {
    return false;
  }
}
