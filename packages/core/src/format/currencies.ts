import { data } from 'currency-codes';
import { foldLetters } from '../text/plain-text';

export interface Currency {
  code: string;
  minorDigits: number;
  name: string;
  countries: string[];
}

// ISO 4217 also lists accounting units, metals and test codes, in which nobody is paid.
const NOT_TENDER = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|VED|X(?!AF|CD|CG|OF|PF)..)$/;
// Out of use, though the package's edition of the list still has them.
const WITHDRAWN = ['ANG', 'BGN', 'CUC'];
// Issued since that edition, of June 2024.
const ISSUED = [
  {
    code: 'XCG',
    digits: 2,
    currency: 'Caribbean Guilder',
    countries: ['Curaçao', 'Sint Maarten (Dutch Part)'],
  },
];

export const CURRENCIES: readonly Currency[] = [...data, ...ISSUED]
  .sort((a, b) => (a.code < b.code ? -1 : 1))
  .filter(({ code }) => !NOT_TENDER.test(code) && !WITHDRAWN.includes(code))
  .map(({ code, digits, currency, countries }) => ({
    code,
    minorDigits: digits,
    name: currency,
    countries: countries.map((country) => country.replace(/ \(The\)$/, '')),
  }));

export function currencyOf(code: string): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}

const words = (text: string): string[] =>
  foldLetters(text)
    .split(/[\s,.()'’-]+/)
    .filter(Boolean);

/** Those whose code, name or countries have a word starting with each word typed. Matching codes come first. */
export function searchCurrencies(text: string): Currency[] {
  const typed = words(text);
  const found = CURRENCIES.filter(({ code, name, countries }) => {
    const known = words(`${code} ${name} ${countries.join(' ')}`);
    return typed.every((start) => known.some((word) => word.startsWith(start)));
  });
  const byCode = ({ code }: Currency): boolean => code.toLowerCase().startsWith(typed.join(' '));
  return [...found.filter(byCode), ...found.filter((currency) => !byCode(currency))];
}
