import { LIMITS } from '../constants/limits';
import { formatAmount, type MoneyTerms } from '../format/numbers';
import { scalePriceMinor } from '../money/prices';
import { plainText } from '../text/plain-text';
import { parseMoney } from './numbers';
import { readAs, unreadable, type Reading } from './reading';
import { isBags, isKg, isPer } from './units';

/** What a typed price is for. The bid itself is always the price of the whole lot. */
export const PRICE_UNITS = ['kg', 'bag', 'lot'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export interface PricedLot extends MoneyTerms {
  totalKg: number;
  bagKg: number | null;
}

export interface Price {
  /** As typed: for one kg, one bag or the lot. */
  unitMinor: bigint;
  lotMinor: bigint;
}

export function priceUnitsOf({ bagKg }: Pick<PricedLot, 'bagKg'>): PriceUnit[] {
  return PRICE_UNITS.filter((unit) => unit !== 'bag' || bagKg !== null);
}

/** Works out the whole lot's price. A bound in the answer is for the same unit as the price. */
export function priceOf(unitMinor: bigint, unit: PriceUnit, lot: PricedLot, locale: string): Reading<Price> {
  const { totalKg, bagKg, minorDigits } = lot;
  const unitKg = { kg: 1, bag: bagKg, lot: totalKg }[unit];
  if (!unitKg) return unreadable('wrong_unit', unit);
  const lotMinor = scalePriceMinor(unitMinor, unitKg, totalKg);
  if (lotMinor > LIMITS.amountMinor) {
    const mostMinor = (LIMITS.amountMinor * BigInt(unitKg)) / BigInt(totalKg);
    return unreadable('too_large', formatAmount(mostMinor, minorDigits, locale));
  }
  if (lotMinor > 0n) return readAs({ unitMinor, lotMinor });
  const leastMinor = BigInt(Math.ceil(unitKg / (2 * Math.max(1, totalKg))));
  return unreadable('too_small', formatAmount(leastMinor, minorDigits, locale));
}

/** Drops a closing "/kg" or "per bag" that names the chosen unit. Any other unit stays, and is refused. */
function withoutUnit(text: string, unit: PriceUnit): string {
  const words = text.split(/ ?(\/) ?| /).filter(Boolean);
  const [per = '', name = ''] = words.slice(-2);
  const isChosen = unit === 'kg' ? isKg(name) : unit === 'bag' && isBags(name);
  if (!isChosen || !isPer(per)) return text;
  return text.slice(0, -name.length).trimEnd().slice(0, -per.length);
}

export function parsePrice(typed: string, unit: PriceUnit, lot: PricedLot, locale: string): Reading<Price> {
  const reading = parseMoney(withoutUnit(plainText(typed), unit), lot.minorDigits, locale, lot.currency);
  return reading.ok ? priceOf(reading.value, unit, lot, locale) : reading;
}
