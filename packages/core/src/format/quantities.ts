import { countBags, formatBags } from './bags';
import { formatCount, formatMoney, type MoneyTerms } from './numbers';

export interface QuantityFormat {
  money(amountMinor: bigint, terms: MoneyTerms): string;
  kg(weightKg: number): string;
  /** A weight counted in bags: "2½ bags", or "about 3 bags". */
  bags(weightKg: number, bagKg: number): string;
  count(count: number): string;
}

/** The caller's translations, each of which puts a figure with its unit. */
interface UnitTexts {
  kg(amount: string): string;
  bags(values: { amount: string; count: number }): string;
  aboutBags(bags: string): string;
  /** In place of "about 0 bags". */
  partOfBag?: string;
}

export function quantityFormat(locale: string, texts: UnitTexts): QuantityFormat {
  return {
    money: (amountMinor, terms) => formatMoney(amountMinor, terms, locale),
    kg: (weightKg) => texts.kg(formatCount(weightKg, locale)),
    bags(weightKg, bagKg) {
      const { bags, exact } = countBags(weightKg, bagKg);
      const text = texts.bags(formatBags(bags, locale));
      if (exact) return text;
      return bags === 0 && texts.partOfBag ? texts.partOfBag : texts.aboutBags(text);
    },
    count: (count) => formatCount(count, locale),
  };
}
