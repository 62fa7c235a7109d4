// Many farmers know digits and no Latin letters, so each word may be typed as its number in the list.
import { validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { foldLetters, plainText } from '../text/plain-text';
import { readAs, unreadable, type Reading } from './reading';

export const PHRASE_WORDS = 12;
export const WORD_NUMBER_DIGITS = 4;

/** A word's place in the BIP-39 English list, from 0001 to 2048. */
export function wordNumber(word: string): string {
  return String(wordlist.indexOf(word) + 1).padStart(WORD_NUMBER_DIGITS, '0');
}

/** List numbering gives nothing, and numbers typed with no spaces between them are parted. */
function numbersIn(digits: string): string[] {
  if (digits.length <= 2 && Number(digits) <= PHRASE_WORDS) return [];
  return digits.length % WORD_NUMBER_DIGITS ? [digits] : (digits.match(/\d{4}/g) ?? []);
}

const isNumber = (part: string): boolean => /^\d/.test(part);

/** The words and numbers. Punctuation goes, and so do the accents that a French or Spanish keyboard adds unasked. */
function partsOf(text: string): string[] {
  const runs = foldLetters(plainText(text)).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  return runs.flatMap((run) => (isNumber(run) ? numbersIn(run) : run));
}

/** A shorter number names no word: it may have lost any of its digits, and not just a leading zero. */
function wordOf(part: string): string {
  return (isNumber(part) && part.length === WORD_NUMBER_DIGITS && wordlist[Number(part) - 1]) || part;
}

/** A word and its own number side by side, as the screen shows them, count once. */
function withoutPairs(parts: string[]): string[] {
  let unpaired: string | undefined;
  return parts.filter((part) => {
    const endsPair = unpaired !== undefined && unpaired !== part && wordOf(unpaired) === wordOf(part);
    unpaired = endsPair ? undefined : part;
    return !endsPair;
  });
}

const isPhrase = (words: string[]): boolean =>
  words.length === PHRASE_WORDS && validateMnemonic(words.join(' '), wordlist);

/** The words typed so far, with each number turned into its word. What is not in the list is left as it is. */
export function typedWords(text: string): string[] {
  const parts = partsOf(text);
  // A phrase may hold one word twice in a row.
  return (isPhrase(parts.map(wordOf)) ? parts : withoutPairs(parts)).map(wordOf);
}

/** Gives the twelve words in lower case with single spaces. */
export function parsePhrase(text: string): Reading<string> {
  const words = typedWords(text);
  if (words.length === 0) return unreadable('empty');
  const unknown = words.slice(0, PHRASE_WORDS).find((word) => !wordlist.includes(word));
  if (unknown) return unreadable(isNumber(unknown) ? 'unknown_word_number' : 'unknown_word', unknown);
  if (words.length !== PHRASE_WORDS) return unreadable('phrase_length', String(words.length));
  return isPhrase(words) ? readAs(words.join(' ')) : unreadable('phrase_checksum');
}

/** Whether the text is the phrase's word at this position, counted from 0, or that word's number. */
export function isWordAt(text: string, phrase: string, position: number): boolean {
  return typedWords(text).join(' ') === phrase.split(' ')[position];
}

/** The first few words of the list that start this way. Four letters always leave at most one. */
export function suggestWords(prefix: string, limit = 4): string[] {
  const start = partsOf(prefix).pop();
  return start ? wordlist.filter((word) => word.startsWith(start)).slice(0, limit) : [];
}
