import type { Ratio } from '../grading/scores';
import { numberFormat } from './intl';

export interface MoneyTerms {
  currency: string;
  minorDigits: number;
}

export function formatCount(count: number, language: string): string {
  return formatDecimal(count, 0, language);
}

export function formatDecimal(value: number, maxDigits: number, language: string): string {
  return numberFormat(language, { maximumFractionDigits: maxDigits }).format(value);
}

/** Hermes cannot format a BigInt. Apart, the whole units and the fraction are each exact as a Number. */
export function formatAmount(amountMinor: bigint, minorDigits: number, language: string): string {
  if (amountMinor < 0n) return `-${formatAmount(-amountMinor, minorDigits, language)}`;
  const unit = 10 ** minorDigits;
  const whole = formatCount(Number(amountMinor / BigInt(unit)), language);
  if (minorDigits === 0) return whole;
  const digits = { minimumFractionDigits: minorDigits, maximumFractionDigits: minorDigits };
  const fraction = numberFormat(language, digits).format(Number(amountMinor % BigInt(unit)) / unit);
  return whole + fraction.slice(1);
}

/** Intl supplies the symbol and its side. The pool's digits decide, since Intl and ISO 4217 can disagree. */
export function formatMoney(
  amountMinor: bigint,
  { currency, minorDigits }: MoneyTerms,
  language: string,
): string {
  return numberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace(/[1١]/, formatAmount(amountMinor, minorDigits, language));
}

export function formatPercent({ numerator, denominator }: Ratio, language: string): string {
  return numberFormat(language, { style: 'percent', maximumFractionDigits: 1 }).format(
    numerator / denominator,
  );
}

export function formatPercentBp(rateBp: number, language: string): string {
  return numberFormat(language, { style: 'percent', maximumFractionDigits: 2 }).format(rateBp / 10_000);
}

/** What a language, or a regional tag such as es-MX, writes between thousands and before a fraction. */
export function separatorsOf(locale: string): { group: string; decimal: string } {
  const sample = formatDecimal(11_111.1, 1, locale).replace('٬', ',').replace('٫', '.');
  return { group: sample.charAt(2), decimal: sample.charAt(6) };
}
