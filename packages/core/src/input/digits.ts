import { separatorsOf } from '../format/numbers';
import { readAs, unreadable, type Reading } from './reading';

const GROUP_MARKS = /[ '.,٬]/g;
const THOUSANDS_OR_LAKHS = /^[1-9](\d{0,2}(_\d{3})*|\d?(_\d\d)+)_\d{3}$/;

function isWholeNumber(text: string): boolean {
  if (text.includes('.') && text.includes(',')) return false;
  return /^\d*$/.test(text) || THOUSANDS_OR_LAKHS.test(text.replace(GROUP_MARKS, '_'));
}

/**
 * Digits with marks between them, as a count of 10^-decimals. The shape decides wherever it can
 * ("2,4", "1.500,50"). Only "1,500" has two readings, and there the locale decides or nobody does.
 */
export function readDigits(text: string, decimals: number, locale: string): Reading<bigint> {
  const scaled = (whole: string, fraction = ''): Reading<bigint> =>
    readAs(BigInt(`0${whole.replace(GROUP_MARKS, '')}${fraction.padEnd(decimals, '0').slice(0, decimals)}`));
  const unclear = unreadable('unclear_number', text);

  const [, whole = '', mark, fraction = ''] = /^(.*)([.,٫])(\d+)$/.exec(text) ?? [];
  const mayBeWhole = isWholeNumber(text);
  if (!mark || whole.includes(mark) || !isWholeNumber(whole)) return mayBeWhole ? scaled(text) : unclear;

  // Past two digits a "fraction" may be thousands: "1,500", or with a mark forgotten "1500,000" and "1,0000".
  if (fraction.length > 2 && /[1-9]/.test(whole) && !/[.,٬]/.test(whole)) {
    const { group, decimal } = separatorsOf(locale);
    const fits = fraction.length <= decimals;
    if (mark !== decimal && mark !== '٫') {
      return mayBeWhole && !whole.includes(' ') && (mark === group || !fits) ? scaled(text) : unclear;
    }
    if (!fits && fraction.length % 3 === 0) return unclear;
  }
  if (!/[1-9]/.test(fraction.slice(decimals))) return scaled(whole, fraction);
  return decimals === 0 ? unreadable('not_whole') : unreadable('too_many_decimals', String(decimals));
}
