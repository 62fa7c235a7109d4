import { parseScaleGrams } from '../input/numbers';
import { doubtfulBags, roundToKg, sumTally } from './tally';

test.each([
  ['87.5', 'en', 87_500],
  ['87,5', 'en', 87_500],
  ['87.5', 'fr', 87_500],
  ['87,25 kg', 'es', 87_250],
  ['८७.५', 'hi', 87_500],
  ['٨٧٫٥', 'ar', 87_500],
  ['87½', 'sw', 87_500],
  ['.12', 'en', 120],
  ['0', 'en', 0],
  ['4,500', 'en', 4_500_000],
])('the scale reading %s in %s is %i g', (text, locale, grams) => {
  expect(parseScaleGrams(text, locale)).toEqual({ ok: true, value: grams });
});

test.each([
  ['4.500', 'unclear_number'],
  ['-87', 'negative'],
  ['100001', 'too_large'],
  ['87 lb', 'wrong_unit'],
])('the scale reading %s is refused as %s', (text, cause) => {
  expect(parseScaleGrams(text, 'en')).toMatchObject({ ok: false, cause });
});

test('a tally is rounded once, after the empty bags are taken off', () => {
  expect(sumTally({ bagsGrams: Array(30).fill(87_500), emptyBagGrams: 120 })).toEqual({
    scaleGrams: 2_625_000,
    emptyBagsGrams: 3600,
    cropGrams: 2_621_400,
    cropKg: 2621,
  });
  expect([499, 500, 87_490, 87_500].map(roundToKg)).toEqual([0, 1, 87, 88]);
});

test('a forgotten decimal mark and a bag lighter than its sack are marked, and a half bag is not', () => {
  const bagsGrams = [87_500, 875_000, 40_000, 870, 90_000];
  expect(doubtfulBags({ bagsGrams, emptyBagGrams: 1000 })).toEqual([false, true, false, true, false]);
});
