import fc from 'fast-check';
import { parseKg, parseMoney, parsePercentBp } from '../input/numbers';
import { LANGUAGES } from '../text/languages';
import { LIMITS } from '../constants/limits';
import { forAll } from '../testing/properties';
import { CURRENCIES } from './currencies';
import {
  formatAmount,
  formatCount,
  formatDecimal,
  formatMoney,
  formatPercent,
  formatPercentBp,
} from './numbers';

const spaced = (text: string) => text.replace(/\s/g, ' ');

test('each language groups an amount its own way, exactly, up to the limit', () => {
  const largest = (language: string) => spaced(formatAmount(LIMITS.amountMinor - 1n, 2, language));
  for (const language of ['en', 'sw', 'ar']) expect(largest(language)).toBe('9,999,999,999,999.99');
  expect(largest('hi')).toBe('99,99,99,99,99,999.99');
  expect(largest('es')).toBe('9.999.999.999.999,99');
  expect(largest('fr')).toBe('9 999 999 999 999,99');
});

test("the pool's digits decide, whatever Intl holds for the currency", () => {
  expect(spaced(formatMoney(150_005n, { currency: 'UGX', minorDigits: 2 }, 'en'))).toBe('UGX 1,500.05');
  expect(formatMoney(1500n, { currency: 'INR', minorDigits: 0 }, 'hi')).toBe('₹1,500');
  expect([formatAmount(7n, 4, 'en'), formatAmount(-7n, 2, 'fr')]).toEqual(['0.0007', '-0,07']);
});

test('scores and ratios show no more digits than they need', () => {
  expect([formatDecimal(4.5, 1, 'fr'), formatDecimal(4, 1, 'fr')]).toEqual(['4,5', '4']);
  expect([formatPercent({ numerator: 2, denominator: 3 }, 'en'), formatPercentBp(1000, 'en')]).toEqual([
    '66.7%',
    '10%',
  ]);
});

describe.each(LANGUAGES)('what is printed in %s reads back the same', (language) => {
  test('any amount', () => {
    const amounts = fc.oneof(
      fc.bigInt(0n, 10n ** 5n),
      fc.bigInt(0n, 10n ** 9n),
      fc.bigInt(0n, LIMITS.amountMinor),
    );
    forAll(fc.tuple(amounts, fc.nat(LIMITS.minorDigits)), ([value, digits]) => {
      expect(parseMoney(formatAmount(value, digits, language), digits, language)).toEqual({
        ok: true,
        value,
      });
    });
  });

  test('money in every currency', () => {
    for (const { code: currency, minorDigits } of CURRENCIES) {
      for (const value of [5n, 45_000n, 123_456_789n]) {
        const text = formatMoney(value, { currency, minorDigits }, language);
        expect([text, parseMoney(text, minorDigits, language, currency)]).toEqual([
          text,
          { ok: true, value },
        ]);
      }
    }
  });

  test('any weight and any rate', () => {
    forAll(fc.tuple(fc.nat(LIMITS.qtyKg), fc.nat(LIMITS.premiumRateBp)), ([kg, rateBp]) => {
      expect(parseKg(formatCount(kg, language), language, 0)).toEqual({ ok: true, value: kg });
      expect(parsePercentBp(formatPercentBp(rateBp, language), language)).toEqual({
        ok: true,
        value: rateBp,
      });
    });
  });
});
