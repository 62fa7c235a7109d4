import { fields, isWordAt, LIMITS } from '@crop-pool/core';
import * as z from 'zod';
import { FarmerError } from '../api/farmer-error';
import { defineRecord, type Records } from '../foundation/storage/records';

const newcomer = z.object({ alias: z.string(), phrase: z.string(), wrongTries: fields.count });
type Newcomer = z.output<typeof newcomer>;

const NEWCOMERS = defineRecord('newcomers', z.array(newcomer));

/** Leaves a guesser one chance in 200. */
const MAX_WRONG_TRIES = 10;

/**
 * Farmers who have been shown their twelve words and have set no PIN yet. Until then the first word stands in for the
 * PIN: whoever has begun to copy the words has it, and whoever has not loses nothing by new words.
 */
export class Newcomers {
  private all: Newcomer[];

  constructor(
    private readonly records: Records,
    private readonly changed: () => void,
  ) {
    this.all = records.read(NEWCOMERS) ?? [];
  }

  get aliases(): string[] {
    return this.all.map(({ alias }) => alias);
  }

  /** Saving the same phrase again changes its alias. */
  save(alias: string, phrase: string): void {
    const others = this.all.filter((each) => each.phrase !== phrase && each.alias !== alias);
    this.replaceAll([...others, { alias, phrase, wrongTries: 0 }].slice(-LIMITS.farmersPerPhone));
  }

  phraseOf(alias: string, firstWord: string): string {
    const found = this.all.find((each) => each.alias === alias);
    if (!found || found.wrongTries >= MAX_WRONG_TRIES) throw new FarmerError('locked_out');
    // As with a PIN, the try is stored as wrong before it is looked at.
    this.replaceAll(
      this.all.map((each) => (each === found ? { ...each, wrongTries: each.wrongTries + 1 } : each)),
    );
    if (!isWordAt(firstWord, found.phrase, 0)) throw new FarmerError('other_identity');
    this.save(alias, found.phrase);
    return found.phrase;
  }

  /** Works with storage full too, since it also follows the storing of a new farmer. */
  discard(isUnwanted: (newcomer: Newcomer) => boolean): void {
    if (!this.all.some(isUnwanted)) return;
    this.all = this.all.filter((each) => !isUnwanted(each));
    this.records.saveOrRetryLater(NEWCOMERS, this.all);
    this.changed();
  }

  private replaceAll(all: Newcomer[]): void {
    this.records.saveOrThrow(NEWCOMERS, all);
    this.all = all;
    this.changed();
  }
}
