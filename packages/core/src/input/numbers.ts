import { kgInBags } from '../format/bags';
import { formatDecimal } from '../format/numbers';
import { LIMITS } from '../constants/limits';
import { readDigits } from './digits';
import { isMoneyUnit } from './money-units';
import { plainText } from '../text/plain-text';
import { readAs, unreadable, type Reading, type Unreadable } from './reading';
import { isBags, isKg, isMultiplier, isPercent, type Side, type UnitTest } from './units';

interface NumberRule {
  decimals: number;
  /** Both bounds count in 10^-decimals. */
  min: bigint | number;
  max: bigint | number;
  isUnit: UnitTest;
}

const MAX_TYPED_CHARS = 200;

function faultBeside(words: string, side: Side, isUnit: UnitTest): Unreadable | null {
  if (words === '' || isUnit(words, side)) return null;
  if (/^-|[-(]$/.test(words)) return unreadable('negative');
  // A lone letter multiplies only what stands before it.
  const multiplier = words
    .split(/[ .\p{Sc}]/u)
    .find((word) => isMultiplier(word) && (side === 'after' || word.length > 1));
  return multiplier ? unreadable('shorthand', multiplier) : unreadable('wrong_unit', words);
}

/** The one reader under every numeric field. */
function readNumber(
  typed: string,
  locale: string,
  { decimals, min, max, isUnit }: NumberRule,
): Reading<bigint> {
  if (typed.trim().length > MAX_TYPED_CHARS) return unreadable('not_a_number');
  const text = plainText(typed).replace(/،/g, ',');
  if (text === '') return unreadable('empty');

  const [, before = '', run, after = ''] =
    /^((?![.,٫]\d)\D*|)([.,٫]?\d(?:[\d '.,٫٬]*\d)?)(\D*)$/.exec(text) ?? [];
  if (!run) return unreadable('not_a_number');
  // "Rs.50" is fifty, but "₹.50" is written for both fifty and a half.
  if (/[ %٪:\p{Sc}][.,٫]$/u.test(before)) return unreadable('unclear_number', text);
  // "/-", "/=", ",-" or a full stop closes a figure, so that nobody can add to it.
  const unitAfter = after.replace(/^ ?(\/ ?[-=]+|=\/?|[.,]-*)/, '').replace(/\bonly$/i, '');
  const fault =
    faultBeside(before.trim(), 'before', isUnit) ?? faultBeside(unitAfter.trim(), 'after', isUnit);
  if (fault) return fault;

  // Keyboards add a space after a comma or a full stop.
  const reading = readDigits(run.replace(/ ?([.,٫٬]) ?/g, '$1'), decimals, locale);
  if (!reading.ok || (reading.value >= min && reading.value <= max)) return reading;
  const [cause, bound] = reading.value < min ? (['too_small', min] as const) : (['too_large', max] as const);
  return unreadable(cause, formatDecimal(Number(bound) / 10 ** decimals, decimals, locale));
}

function readSmallNumber(typed: string, locale: string, rule: NumberRule): Reading<number> {
  const reading = readNumber(typed, locale, rule);
  return reading.ok ? readAs(Number(reading.value)) : reading;
}

/** Ordinary units as typed, to minor units from 0 up. Given the pool's `currency`, it refuses any other. */
export function parseMoney(
  text: string,
  minorDigits: number,
  locale: string,
  currency?: string,
): Reading<bigint> {
  const isUnit: UnitTest = (words, side) => isMoneyUnit(words, side, currency);
  return readNumber(text, locale, { decimals: minorDigits, min: 0, max: LIMITS.amountMinor, isUnit });
}

export function parseKg(
  text: string,
  locale: string,
  minKg = 1,
  maxKg: number = LIMITS.qtyKg,
): Reading<number> {
  return readSmallNumber(text, locale, { decimals: 0, min: minKg, max: maxKg, isUnit: isKg });
}

export function parseWhole(text: string, locale: string, min: number, max: number): Reading<number> {
  return readSmallNumber(text, locale, { decimals: 0, min, max, isUnit: () => false });
}

/** A premium rate typed as a percentage: "12.5" is 1250. */
export function parsePercentBp(text: string, locale: string): Reading<number> {
  return readSmallNumber(text, locale, { decimals: 2, min: 0, max: LIMITS.premiumRateBp, isUnit: isPercent });
}

// "21/2" is left as it is, and refused: it may be 2½ or 10½.
const HALF = /(?:(\d)[ -]?)?(?:½|\b1[/⁄]2)(?!\d)/;

function withHalfAsDecimal(text: string): string {
  return plainText(text).replace(HALF, (_, lastDigit = '0') => `${lastDigit}.5`);
}

/** Kg as a scale shows them, to two decimals: "87.5", "87,5" and "87½" are all 87500 grams. */
export function parseScaleGrams(text: string, locale: string): Reading<number> {
  const rule = { decimals: 2, min: 0, max: 100 * LIMITS.qtyKg, isUnit: isKg };
  const hundredths = readSmallNumber(withHalfAsDecimal(text), locale, rule);
  return hundredths.ok ? readAs(10 * hundredths.value) : hundredths;
}

/** Whole or half bags: "3", "2.5", "2,5", "2½" or "2 1/2". */
export function parseBags(text: string, locale: string): Reading<number> {
  const rule = { decimals: 1, min: 5, max: 10 * LIMITS.qtyKg, isUnit: isBags };
  const tenths = readSmallNumber(withHalfAsDecimal(text), locale, rule);
  if (tenths.ok ? tenths.value % 5 !== 0 : tenths.cause === 'too_many_decimals' || /[¼¾⅓⅔]/.test(text)) {
    return unreadable('not_half_bags');
  }
  return tenths.ok ? readAs(tenths.value / 10) : tenths;
}

export function bagsToKg(bags: number, bagKg: number): Reading<number> {
  const totalKg = kgInBags(bags, bagKg);
  if (bags < 0 || bagKg < 0) return unreadable('negative');
  if (totalKg < 1) return unreadable('too_small', '1');
  return totalKg > LIMITS.qtyKg ? unreadable('too_large', String(LIMITS.qtyKg)) : readAs(totalKg);
}
