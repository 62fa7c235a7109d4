import { foldLetters, parsePhrase, plainText, suggestWords, type Unreadable } from '@crop-pool/core';

const WORDS = /[\p{L}\p{M}]+/gu;

export interface PhraseTyping {
  wordCount: number;
  /** Each with the whole text that choosing it gives. */
  suggestions: { word: string; text: string }[];
  /** A word that is not in the list, and is not the start of one that is. */
  fault: Unreadable | null;
}

/** What to show while the twelve words are still being typed. */
export function followPhrase(typed: string): PhraseTyping {
  const last = typed.match(WORDS)?.pop() ?? '';
  const unfinished = typed.endsWith(last) ? last : '';
  const before = typed.slice(0, typed.length - unfinished.length);
  const words = suggestWords(unfinished);
  const spelledOut = words.length === 1 && words[0] === foldLetters(unfinished);
  const reading = parsePhrase(words.length ? before : typed);
  return {
    wordCount: plainText(typed).match(WORDS)?.length ?? 0,
    suggestions: spelledOut ? [] : words.map((word) => ({ word, text: `${before}${word} ` })),
    fault: !reading.ok && reading.cause === 'unknown_word' ? reading : null,
  };
}
