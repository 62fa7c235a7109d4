import { parsePrice, type PriceUnit } from './price';

const lot = { currency: 'KES', minorDigits: 2, totalKg: 12_600, bagKg: 90 };
const read = (typed: string, unit: string, locale = 'en', of = lot) => {
  const reading = parsePrice(typed, unit as PriceUnit, of, locale);
  return reading.ok ? reading.value.lotMinor : `${reading.cause} ${reading.detail}`;
};

test.each([
  ['490,000', 'lot', 'en', 49_000_000n],
  ['3,500', 'bag', 'en', 49_000_000n],
  ['Ksh 3,500/= per bag', 'bag', 'en', 49_000_000n],
  ['3500 a bag', 'bag', 'en', 49_000_000n],
  ['3500 kwa gunia', 'bag', 'sw', 49_000_000n],
  ['3 500 le sac', 'bag', 'fr', 49_000_000n],
  ['3.500 a saca', 'bag', 'pt', 49_000_000n],
  ['38,50 o quilo', 'kg', 'pt', 48_510_000n],
  ['३५०० प्रति बोरी', 'bag', 'hi', 49_000_000n],
  ['38.5', 'kg', 'en', 48_510_000n],
  ['38,50 KES/kg', 'kg', 'es', 48_510_000n],
  ['38.50 / Kg.', 'kg', 'en', 48_510_000n],
  ['٣٨٫٥ لكل كغ', 'kg', 'ar', 48_510_000n],
])('%s for each %s', (typed, unit, locale, lotMinor) => {
  expect(read(typed, unit, locale)).toBe(lotMinor);
});

test('a price that names another unit than the chosen one is refused', () => {
  expect(read('3500 per bag', 'kg')).toBe('wrong_unit per bag');
  expect(read('35/kg', 'lot')).toBe('wrong_unit /kg');
  expect(read('35 kg', 'kg')).toBe('wrong_unit kg');
  expect(read('35 USD/kg', 'kg')).toBe('wrong_unit USD');
  expect(read('3.5k per bag', 'bag')).toBe('shorthand k');
});

test('part of a bag is priced by its weight, and rounded once', () => {
  expect(read('3500', 'bag', 'en', { ...lot, totalKg: 1000 })).toBe(3_888_889n);
});

test('the bounds are those of the lot, named in the typed unit', () => {
  expect(read('0', 'kg')).toBe('too_small 0.01');
  expect(read('0.22', 'bag', 'en', { ...lot, totalKg: 2 })).toBe('too_small 0.23');
  expect(read('0.23', 'bag', 'en', { ...lot, totalKg: 2 })).toBe(1n);
  expect(read('793,650,793.66', 'kg')).toBe('too_large 793,650,793.65');
  expect(read('793,650,793.65', 'kg')).toBe(999_999_999_999_000n);
});
