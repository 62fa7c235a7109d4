import { UNIT_WORDS } from '../text/languages';
import { foldLetters } from '../text/plain-text';

export type Side = 'before' | 'after';

/** Whether the words on one side of a number leave its value as it is. */
export type UnitTest = (words: string, side: Side) => boolean;

export const keyOf = (words: string): string => foldLetters(words).replace(/[ .:]/g, '');

export function oneOf(list: string): (words: string) => boolean {
  const keys = new Set(list.split(/\s+/).map(keyOf));
  return (words) => keys.has(keyOf(words));
}

const wordsFor = (unit: 'kg' | 'bags' | 'per' | 'percent' | 'multipliers'): string =>
  UNIT_WORDS.map((words) => words[unit]).join(' ');

/** Only for naming the cause: a word that no list holds is refused too. */
export const isMultiplier = oneOf(wordsFor('multipliers'));
export const isKg = oneOf(`kg ${wordsFor('kg')}`);
export const isBags = oneOf(wordsFor('bags'));
export const isPer = oneOf(`/ ${wordsFor('per')}`);
export const isPercent = oneOf(`% ٪ ${wordsFor('percent')}`);
