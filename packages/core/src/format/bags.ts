import { formatCount } from './numbers';

export interface BagCount {
  /** To the nearest half, so it is 0 for less than a quarter of a bag. */
  bags: number;
  /** Whether that many bags is the very weight. If not, say "about". */
  exact: boolean;
}

/** Rounds a half kg down, so that a farmer never promises more than is in the bags. */
export function kgInBags(bags: number, bagKg: number): number {
  return Math.floor(bags * bagKg);
}

export function countBags(weightKg: number, bagKg: number): BagCount {
  const bags = Math.round((2 * weightKg) / bagKg) / 2;
  return { bags, exact: kgInBags(bags, bagKg) === weightKg };
}

/** The values for a text such as "{{amount}} bags": 2.5 is "2½". `count` picks the plural form. */
export function formatBags(bags: number, language: string): { amount: string; count: number } {
  if (bags === 0.5) return { amount: '½', count: 1 };
  const whole = formatCount(Math.floor(bags), language);
  return { amount: Number.isInteger(bags) ? whole : `${whole}½`, count: bags };
}
