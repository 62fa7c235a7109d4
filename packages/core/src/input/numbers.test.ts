import fc from 'fast-check';
import { LANGUAGES } from '../text/languages';
import { forAll } from '../testing/properties';
import { typedVectors } from '../testing/vectors';
import { bagsToKg, parseBags, parseKg, parseMoney, parsePercentBp, parseWhole } from './numbers';
import { INPUT_CAUSES, type Reading } from './reading';

const outcome = <T>(reading: Reading<T>) => (reading.ok ? reading.value : reading.cause);

/** Maps each text to what it reads as, so that a failure shows every text that went wrong. */
function expectAll(texts: string[], read: (text: string) => Reading<unknown>, expected: unknown) {
  expect(texts.map((text) => [text, outcome(read(text))])).toEqual(texts.map((text) => [text, expected]));
}

describe('money', () => {
  test.each(typedVectors.money)(
    'vector: "$typed" in $locale is $minor',
    ({ typed, minorDigits, locale, minor }) => {
      const reading = parseMoney(typed, minorDigits, locale);
      expect(reading.ok ? String(reading.value) : null).toBe(minor);
    },
  );

  test.each(
    Object.entries({
      scripts: '१५००|١٥٠٠|۱۵۰۰|১৫০০|૧૫૦૦|੧੫੦੦|௧௫௦௦|౧౫౦౦|๑๕๐๐|１５００|𝟙𝟝𝟘𝟘|١٬٥٠٠٫٠٠|１，５００．００',
      marks:
        "1 500|1\u00a0500|1\u202f500|1\u2009500|1'500|1’500.00|1,500.00|1.500,00|1, 500. 00|1500,0|1500.|001500",
      'invisible marks': '\u200f1500\u200e|\u061c١٥٠٠|\u20661500\u2069|\ufeff1500\n|\t15\u200b00',
      closers: '1500/-|1500 /=|1500=|1500,-|1500.--|1500/–|Rs 1500/- only',
      currencies:
        'KSh 1500/-|Kshs.1500|Rs. 1500|Rs.1500|₹1500|रु. १५००|1500 रुपये|1500 FCFA|1500 F CFA|1500f|S/. 1500|S/1500|' +
        'Q1500|K1500|$1500|US$ 1500|1500 $US|1500€|kes 1500|1500 KES|shilingi 1500|1500 Dólares|١٥٠٠ ج.م.|1500 جنيه',
    }),
  )('all of these %s read as 1500 in every language', (_, texts) => {
    for (const language of LANGUAGES)
      expectAll(texts.split('|'), (text) => parseMoney(text, 2, language), 150_000n);
  });

  test.each(
    Object.entries({
      empty: '| |\u200f',
      shorthand:
        '5k|5 K|2 lakh|2 lak|1.5m|3 cr|elfu 5|5 mil|5 millones|5 milhoes|5 contos|5 हज़ार|٥ آلاف|5k€|5 M$|2 Md€|KSh 5k|2 lakh rupees|5L',
      wrong_unit:
        '3 bags|2 t|50 lb|500 kg|500 kgs|50¢|50 cents|50p|10%|45/kg|45 per kg|15OO|l500|1½|10²|~500|500+',
      negative: '-5|−5|– 5|5-|(500)|-$5|$-5|KSh -5',
      not_a_number: `1e5|0x10|abc|.|2x50|100-200|1500/50|5 or 6|1:30|1O0|Infinity|${'9'.repeat(300)}`,
      unclear_number:
        "1,2,3|1.2.3|1,50,0|12 34|12'50|1,,500|1.500.50|1,500.000,00|1500,000|1234.500|₹.500|Rs .50|0,500,000",
      too_large: '10000000000000.01|99999999999999999999999',
    }),
  )('these are refused as %s in every language', (cause, texts) => {
    for (const language of LANGUAGES)
      expectAll(texts.split('|'), (text) => parseMoney(text, 2, language), cause);
  });

  test.each([
    ['1,500', 2, 'hi', 150_000n],
    ['١،٥٠٠', 2, 'ar', 150_000n],
    ['1,500', 2, 'es-MX', 150_000n],
    ['1.500', 0, 'fr', 1500n],
    ['1.500', 2, 'pt', 150_000n],
    ['1 500,50', 2, 'pt', 150_050n],
    ['1,500', 2, 'pt', 'unclear_number'],
    ["1'500.000", 2, 'es', 150_000_000n],
    ['1,500', 2, 'es', 'unclear_number'],
    ['5,000', 0, 'fr', 'unclear_number'],
    ['5.000', 2, 'en', 'unclear_number'],
    ['٥٫٠٠٠', 2, 'ar', 'unclear_number'],
    ['1,0000', 2, 'en', 'unclear_number'],
    ['1 500,000', 2, 'en', 'unclear_number'],
    ['1,500', 3, 'fr', 1500n],
    ['1,500', 3, 'en', 1_500_000n],
    ['1.500', 3, 'fr', 'unclear_number'],
    ['1.500.000', 2, 'en', 150_000_000n],
    ['1,500,000', 2, 'fr', 150_000_000n],
    ['12,34,567.89', 2, 'es', 123_456_789n],
    ['0,500', 2, 'en', 50n],
    ['.5', 2, 'en', 50n],
    ['0', 2, 'en', 0n],
    ['1,500.005', 2, 'en', 'too_many_decimals'],
    ['1.5', 0, 'en', 'not_whole'],
  ])('"%s" with %i decimals in %s gives %p', (text, minorDigits, locale, expected) => {
    expect(outcome(parseMoney(text, minorDigits, locale))).toBe(expected);
  });

  test("another currency is not taken for the pool's", () => {
    const inShillings = (text: string) => parseMoney(text, 2, 'en', 'KES');
    expectAll(
      ['500 USD', '$500', 'US$500', '€500', 'TSh 500', 'Rs 500', '500 KGS'],
      inShillings,
      'wrong_unit',
    );
    expectAll(['500 kes', 'KSh 500', '500 bob', 'Sh. 500'], inShillings, 50_000n);
  });

  test.each([
    ['MZN', '1.500,00 MT|1500 meticais|1500mts'],
    ['AOA', 'Kz 1 500|1.500 kwanzas'],
    ['BRL', 'R$ 1.500,00|1500 reais'],
  ])('the local names of %s mean no other currency', (currency, texts) => {
    expectAll(texts.split('|'), (text) => parseMoney(text, 2, 'pt', currency), 150_000n);
    expectAll(texts.split('|'), (text) => parseMoney(text, 2, 'pt', 'USD'), 'wrong_unit');
  });

  test('a refusal names the word or the bound', () => {
    expect(parseMoney('2 lakh', 2, 'hi')).toEqual({ ok: false, cause: 'shorthand', detail: 'lakh' });
    expect(parseKg('3 bags', 'en')).toEqual({ ok: false, cause: 'wrong_unit', detail: 'bags' });
    expect(parseKg('100001', 'hi')).toEqual({ ok: false, cause: 'too_large', detail: '1,00,000' });
  });

  test('any text is either refused with a cause or read with no digit lost or added', () => {
    const significant = (digits: string) => digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const keys = fc.string({ unit: fc.constantFrom(..."0001259.,' -/$k\u200f\0\ud800"), maxLength: 9 });
    forAll(
      fc.tuple(keys, fc.nat(4), fc.constantFrom(...LANGUAGES)),
      ([text, minorDigits, language]) => {
        const reading = parseMoney(text, minorDigits, language);
        if (reading.ok) expect(significant(String(reading.value))).toBe(significant(text));
        else expect(INPUT_CAUSES).toContain(reading.cause);
      },
      3000,
    );
  });
});

describe('kg', () => {
  test.each(typedVectors.kg)('vector: "$typed" in $locale is $kg', ({ typed, locale, kg }) => {
    const reading = parseKg(typed, locale);
    expect(reading.ok ? reading.value : null).toBe(kg);
  });

  test('the unit may be written in any of the languages', () => {
    const texts =
      '120kg|120 KGS.|120 Kilos|kilo 120|kilogramu 120|१२० किलो|120 कि.ग्रा.|120 kilogramos|120 kilogrammes|120 quilos|١٢٠ كغ|120 كيلو جرام|120.0';
    expectAll(texts.split('|'), (text) => parseKg(text, 'en'), 120);
  });

  test('no other unit is taken for kg', () => {
    const texts = '3 bags|2 t|2 tonnes|50 lb|500 g|5 qq|2 क्विंटल|gunia 3|3 sacs|٢ طن|$120';
    expectAll(texts.split('|'), (text) => parseKg(text, 'en'), 'wrong_unit');
  });

  test('a delivery may be 0, but an entry may not', () => {
    expect([parseKg('0', 'en', 0), parseKg('0', 'en')].map(outcome)).toEqual([0, 'too_small']);
  });

  test.each([
    [9, 50, 450],
    [2.5, 90, 225],
    [2.5, 45, 112],
    [0, 50, 'too_small'],
    [-2, -50, 'negative'],
    [2001, 50, 'too_large'],
  ])('%d bags of %d kg give %p', (bags, kgPerBag, expected) => {
    expect(outcome(bagsToKg(bags, kgPerBag))).toBe(expected);
  });
});

test.each([
  [2.5, '2.5|2,5|2½|2 ½|2 1/2|2-1/2|2.50|٢٫٥|२.५|2½ bags|magunia 2.5|2,5 sacs'],
  [0.5, '½|1/2|.5|0,5'],
  [12, '12|12.0|12 sacks|१२ बोरी'],
  ['not_half_bags', '2.3|2,25|2¼'],
  ['not_a_number', '21/2|2/3|1/25|two'],
  ['wrong_unit', '90 kg|½2'],
  ['too_small', '0'],
])('typed bags read as %p', (expected, texts) => {
  expectAll(texts.split('|'), (text) => parseBags(text, 'en'), expected);
});

test('a count keeps to its bounds and takes no unit', () => {
  const readings = ['२५', '1', '501', '2.5', '5 kg'].map((text) => outcome(parseWhole(text, 'en', 2, 500)));
  expect(readings).toEqual([25, 'too_small', 'too_large', 'not_whole', 'wrong_unit']);
});

test('a premium rate is typed as a percentage of at most 30', () => {
  expectAll(
    ['12.5', '12,5 %', '١٢٫٥٪', '%12.50', 'asilimia 12.5'],
    (text) => parsePercentBp(text, 'sw'),
    1250,
  );
  expect(['0', '30', '30.01'].map((text) => outcome(parsePercentBp(text, 'en')))).toEqual([
    0,
    3000,
    'too_large',
  ]);
});
