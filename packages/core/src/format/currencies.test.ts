import { CURRENCIES, currencyOf, searchCurrencies } from './currencies';

const codesFor = (text: string) => searchCurrencies(text).map(({ code }) => code);

test('currencies carry their ISO 4217 digits, and units that nobody is paid in are left out', () => {
  const digits = (code: string) => currencyOf(code)?.minorDigits;
  expect(['KES', 'UGX', 'XOF', 'TND', 'COP'].map(digits)).toEqual([2, 0, 0, 3, 2]);
  expect(['XAU', 'XXX', 'XDR', 'CLF', 'CUC'].map(digits)).toEqual(Array(5).fill(undefined));
  expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(CURRENCIES.length);
});

test.each([
  [' kes', 'KES'],
  ['Tanzania', 'TZS'],
  ['shilling ug', 'UGX'],
  ['cote d’ivoire', 'XOF'],
  ['Sénégal', 'XOF'],
  ['MÉXICO', 'MXN'],
  ['mad', 'MAD'],
  ['curacao', 'XCG'],
])('searching for %j finds %s first', (text, code) => {
  expect(codesFor(text)[0]).toBe(code);
});

test('no text finds all, and nonsense finds none', () => {
  expect([codesFor('').length, codesFor('zzz*').length]).toEqual([CURRENCIES.length, 0]);
});
