import { plainText } from '../text/plain-text';
import { readAs, unreadable, type Reading } from './reading';

/** 6 to 15 digits, in groups. It has no * or #, so dialling it can never run a carrier's service code. */
export const PHONE_PATTERN = /^\+?\d( ?\d){5,14}$/;

/** One phone number as people write it, in ASCII digits and in the groups that were typed. Null if left empty. */
export function parsePhone(typed: string): Reading<string | null> {
  const text = plainText(typed);
  if (text === '') return readAs(null);
  const phone = text
    // A word such as "Tel:". A single letter is more likely a mistyped digit.
    .replace(/^[\p{L}\p{M}]{2,}[.:]*/u, '')
    // In "+254 (0)712…" the 0 is dialled only without the country's code.
    .replace(/(\+\d+ ?)\(0\)/, '$1 ')
    .replace(/[ ().-]+/g, ' ')
    .replace('+ ', '+')
    .trim();
  return PHONE_PATTERN.test(phone) ? readAs(phone) : unreadable('not_a_phone');
}
