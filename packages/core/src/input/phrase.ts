import { validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { foldLetters, plainText } from '../text/plain-text';
import { readAs, unreadable, type Reading } from './reading';

export const PHRASE_WORDS = 12;

/** Numbering and punctuation go, and so do the accents that a French or Spanish keyboard adds unasked. */
function wordsOf(text: string): string[] {
  return foldLetters(plainText(text)).match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** Gives the twelve words in lower case with single spaces. */
export function parsePhrase(text: string): Reading<string> {
  const words = wordsOf(text);
  if (words.length === 0) return unreadable('empty');
  const unknown = words.slice(0, PHRASE_WORDS).find((word) => !wordlist.includes(word));
  if (unknown) return unreadable('unknown_word', unknown);
  if (words.length !== PHRASE_WORDS) return unreadable('phrase_length', String(words.length));
  const phrase = words.join(' ');
  return validateMnemonic(phrase, wordlist) ? readAs(phrase) : unreadable('phrase_checksum');
}

/** The first few words of the list that start this way. Four letters always leave at most one. */
export function suggestWords(prefix: string, limit = 4): string[] {
  const start = wordsOf(prefix).pop();
  return start ? wordlist.filter((word) => word.startsWith(start)).slice(0, limit) : [];
}
