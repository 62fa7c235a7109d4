import { CURRENCIES, foldLetters, searchCurrencies, type Currency, type Language } from '@crop-pool/core';

const names = new Map<string, string>();

/** Hermes has no `Intl.DisplayNames`, so the name is cut from an amount that is written out in words. */
export function currencyName({ code, name: inEnglish }: Currency, language: Language): string {
  let name = names.get(language + code);
  if (!name) {
    const words = new Intl.NumberFormat(`${language}-u-nu-latn`, {
      style: 'currency',
      currency: code,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .replace(/1|[\u061c\u200e\u200f]/g, '')
      .trim();
    name = words && words !== code ? words.charAt(0).toUpperCase() + words.slice(1) : inEnglish;
    names.set(language + code, name);
  }
  return name;
}

/** By code, by English name or country, or by name in the farmer's language. */
export function findCurrencies(text: string, language: Language): Currency[] {
  // Naming them all builds a formatter for each, which need not delay the list's first showing.
  if (!text.trim()) return [...CURRENCIES];
  // Arabic joins its article to the noun: the dinar of "الأردن" is "دينار أردني".
  const typed = foldLetters(text)
    .split(/\s+/)
    .map((word) => word.replace(/^ال/, ''));
  const named = CURRENCIES.filter((currency) => {
    const name = foldLetters(currencyName(currency, language));
    return typed.every((word) => name.includes(word));
  });
  return [...new Set([...searchCurrencies(text), ...named])];
}
