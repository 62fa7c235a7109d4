import { plainText } from './plain-text';

/** Whole phone numbers in the smallest countries have this many. */
const PHONE_DIGITS = 7;

/** Digits, and the marks that people put inside a phone number. A comma and a space part two numbers. */
const DIGIT_RUN = /\d(?:(?:[ ().·_*/-]{0,3}|,)\d)*/g;

const YEAR = '20[2-4]\\d';
const SEASON = `${YEAR}( ?[/-] ?(20)?[2-4]\\d)?`;
const DEGREES = '1?\\d?\\d\\.\\d{4,7}';

/** Long numbers that describe a crop or a place. Each must match a whole run of digits. */
const NOT_A_PHONE = [
  `(\\d{1,4}[ (-]+)?${SEASON}`, // "DK 8031 2027", "2026/2027"
  `[0-3]?\\d[./-][0-3]?\\d[./-]${YEAR}|${YEAR}-[01]\\d-[0-3]\\d`, // dates
  '\\d\\d?[035]0 ?- ?\\d\\d[035]0', // "1200-1850 m", "0830-1700"
  '\\d{1,4} ?/ ?\\d{1,4}', // two varieties, or a plot
  '\\d{5}-\\d{3}', // a Brazilian postcode
  `${DEGREES}([ ,]-?${DEGREES})?`, // coordinates
].map((pattern) => new RegExp(`^(${pattern})$`));

const EMAIL = [
  /(@|[([]at[)\]]) ?[\p{L}\p{M}\d-]+(\.\p{L}[\p{L}\p{M}]|( ?[.,] ?| dot )(com|org|net|co)\b)/iu,
  // These give an address away however its @ and dot are spelled.
  /\b(gmail|hotmail|rediffmail|protonmail|yahoo|icloud)\b|जीमेल|جيميل/i,
];

function isPhoneNumber(run: string): boolean {
  return run.replace(/\D/g, '').length >= PHONE_DIGITS && !NOT_A_PHONE.some((shape) => shape.test(run));
}

/**
 * Whether text holds a phone number or an e-mail address, which buyers are never shown.
 * It stops a farmer who does not know that. One who spells a number out in words gets past it.
 */
export function hasContactDetails(typed: string): boolean {
  // NFKC reads circled digits, and the two marks make a digit into a keycap emoji.
  const text = plainText(typed.normalize('NFKC').replace(/\ufe0f|\u20e3/g, ''));
  return EMAIL.some((shape) => shape.test(text)) || (text.match(DIGIT_RUN) ?? []).some(isPhoneNumber);
}
