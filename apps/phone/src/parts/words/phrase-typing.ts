import {
  foldLetters,
  parsePhrase,
  suggestWords,
  typedWords,
  WORD_NUMBER_DIGITS,
  type Unreadable,
} from '@crop-pool/core';

export interface PhraseTyping {
  wordCount: number;
  /** Each with the whole text that choosing it gives. */
  suggestions: { word: string; text: string }[];
  /** A word or number that is not in the list, and is not the start of one that is. */
  fault: Unreadable | null;
}

/** The run of letters or digits at the very end of the text, if there is one. */
function lastRun(typed: string, runs: RegExp): string {
  const last = typed.match(runs)?.pop() ?? '';
  return typed.endsWith(last) ? last : '';
}

/** What to show while the twelve words are still being typed. */
export function followPhrase(typed: string): PhraseTyping {
  const letters = lastRun(typed, /[\p{L}\p{M}]+/gu);
  const unfinishedDigits = lastRun(typed, /\p{Nd}+/gu).length % WORD_NUMBER_DIGITS;
  const before = typed.slice(0, typed.length - letters.length - unfinishedDigits);
  const words = suggestWords(letters);
  const spelledOut = words.length === 1 && words[0] === foldLetters(letters);
  const reading = parsePhrase(words.length || unfinishedDigits ? before : typed);
  const isUnknown =
    !reading.ok && (reading.cause === 'unknown_word' || reading.cause === 'unknown_word_number');
  return {
    wordCount: typedWords(unfinishedDigits ? before : typed).length,
    suggestions: spelledOut ? [] : words.map((word) => ({ word, text: `${before}${word} ` })),
    fault: isUnknown ? reading : null,
  };
}
