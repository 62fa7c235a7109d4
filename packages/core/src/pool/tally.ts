/** Bags weighed one at a time. It is kept in whole grams, so that the sum is exact. */
export interface Tally {
  /** Each bag as the scale showed it. */
  bagsGrams: number[];
  emptyBagGrams: number;
}

export interface TallySum {
  scaleGrams: number;
  emptyBagsGrams: number;
  cropGrams: number;
  /** The figure to record. */
  cropKg: number;
}

export const GRAMS_PER_KG = 1000;

/** To the nearest kg. Half a kg goes up. */
export function roundToKg(grams: number): number {
  return Math.round(grams / GRAMS_PER_KG);
}

/** Rounds only the sum: rounding each bag could move thirty of them by 15 kg. */
export function sumTally({ bagsGrams, emptyBagGrams }: Tally): TallySum {
  const scaleGrams = bagsGrams.reduce((sum, grams) => sum + grams, 0);
  const emptyBagsGrams = bagsGrams.length * emptyBagGrams;
  const cropGrams = Math.max(0, scaleGrams - emptyBagsGrams);
  return { scaleGrams, emptyBagsGrams, cropGrams, cropKg: roundToKg(cropGrams) };
}

/** Marks each bag that looks mistyped: no heavier than an empty one, or over three times the middle bag. */
export function doubtfulBags({ bagsGrams, emptyBagGrams }: Tally): boolean[] {
  const middleGrams = [...bagsGrams].sort((a, b) => a - b)[Math.floor(bagsGrams.length / 2)] ?? 0;
  return bagsGrams.map((grams) => grams <= emptyBagGrams || grams > 3 * middleGrams);
}
