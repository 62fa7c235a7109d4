import { JOIN_CODE_PATTERN } from '../pool/join-code';
import { plainText } from '../text/plain-text';
import { readAs, unreadable, type Reading } from './reading';

const SPACERS = /[ .,_*'"“”«»-]/g;

const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, captured = '']) => captured);

/** Codes have no 0 or 1, so those can only be a misread O or I. */
const asJoinCode = (text: string): string =>
  text
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');

const BUYER_LINK = /\/b\/[\da-f]{32}\b/;
/** "Code for farmers: K7MQO2 Link for buyers: https…", in any language. A crop or place can look like a code too. */
const CODE_BEFORE_LINK = /: ?([A-Z\d]{6})[^:\d]+: ?https?:/g;

/** In running text a code stands out from six-letter words by its capitals or a digit. */
function codesInMessage(text: string): string[] {
  const linked = captures(text, /(?:[?&]code=|\/j(?:oin)?\/)([a-z\d]{6})\b/gi);
  if (linked.length > 0) return linked;
  if (BUYER_LINK.test(text)) return captures(text, CODE_BEFORE_LINK);
  const words = captures(text.replace(/:\/\/\S+/g, ''), /\b([a-z\d]{6})\b/gi);
  return words.filter((word) => /\d/.test(word) || word === word.toUpperCase());
}

/** A code as typed, or within a pasted link or invitation. */
export function parseJoinCode(typed: string): Reading<string> {
  const text = plainText(typed);
  if (text === '') return unreadable('empty');
  const alone = asJoinCode(text.replace(SPACERS, ''));
  if (JOIN_CODE_PATTERN.test(alone)) return readAs(alone);
  const [code, another] = new Set(codesInMessage(text).map(asJoinCode));
  if (another) return unreadable('several_codes');
  return code ? readAs(code) : unreadable(BUYER_LINK.test(text) ? 'buyer_link' : 'not_a_code');
}

/** Gives ASCII digits, so that a PIN still opens the app after a change of keyboard. */
export function parsePin(typed: string): Reading<string> {
  const pin = plainText(typed).replace(/ /g, '');
  if (pin === '') return unreadable('empty');
  return /^\d{4,6}$/.test(pin) ? readAs(pin) : unreadable('not_a_pin');
}

/** A token as typed, or within a pasted receipt link. */
export function parseReceiptToken(typed: string): Reading<string> {
  const text = plainText(typed).toLowerCase();
  if (text === '') return unreadable('empty');
  // A link also holds the pool's buyer token, which has the same shape.
  const linked = /[/?&](?:r|receipts?)[/=]([\da-f]{32})\b/.exec(text)?.[1];
  const token = linked ?? text.replace(SPACERS, '').replace(/o/g, '0').replace(/[il]/g, '1');
  return /^[\da-f]{32}$/.test(token) ? readAs(token) : unreadable('not_a_receipt');
}
