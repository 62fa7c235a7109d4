import {
  DAY_MS,
  LANGUAGES,
  OPEN_STAGES,
  scheduleFault,
  type Language,
  type NewPoolTerms,
} from '@crop-pool/core';
import { translator } from '../../i18n';
import { BLANK_FORM, formLike, resolveTerms, type PoolForm } from './pool-form';
import { deadlinesOf, SALE_DAYS } from './schedule';

const NOW_MS = Date.UTC(2027, 2, 10, 12);
const FILLED = { ...BLANK_FORM, crop: 'Maize', expected: '30', currency: 'KES' };
const resolve = (changes: Partial<PoolForm>, language: Language = 'en') =>
  resolveTerms({ ...FILLED, ...changes }, { t: translator(language).t, language, nowMs: NOW_MS });

test('a crop, a number of farmers and a currency are enough', () => {
  expect(resolve({}).values).toMatchObject({ transportMinor: 0n, bagKg: null, collectionPlace: null });
});

test('each fault is named beside its field', () => {
  const { errors } = resolve({
    crop: 'Maize 0712 345 678',
    place: 'amina@example.org',
    bagKg: '9000 kg',
    schedule: { kind: 'market', marketDay: null },
  });
  const saying = (words: string) => ({ message: expect.stringContaining(words) });
  expect(errors).toMatchObject({
    crop: saying('Buyers see this'),
    place: saying('Buyers see this'),
    bagKg: saying('1,000'),
    schedule: saying('market day'),
  });
});

test('by market day, every stage holds that weekday from morning to night, whenever the pool is made', () => {
  for (let nowMs = NOW_MS; nowMs < NOW_MS + 7 * DAY_MS; nowMs += DAY_MS / 5) {
    for (let marketDay = 0; marketDay < 7; marketDay++) {
      const deadlinesMs = deadlinesOf({ kind: 'market', marketDay }, nowMs)!;
      expect(scheduleFault(deadlinesMs, nowMs)).toBeNull();
      let opensAtMs = nowMs;
      for (const stage of OPEN_STAGES) {
        const closes = new Date(deadlinesMs[stage]);
        expect([closes.getDay(), closes.getHours()]).toEqual([marketDay, 21]);
        expect(deadlinesMs[stage] - opensAtMs).toBeGreaterThan(6 * DAY_MS);
        opensAtMs = deadlinesMs[stage];
      }
    }
  }
});

test.each(LANGUAGES)('selling again in %s gives the same terms', (language) => {
  for (const [at, currency] of ['UGX', 'KES', 'TND'].entries()) {
    for (const transportMinor of [0n, 500n, 1500n, 12_000n, 1_500_000n, 123_456_789n]) {
      const schedule = { kind: 'days', days: SALE_DAYS[at]! } as const;
      const form = { currency, schedule, premium: '12.55', bagKg: '90', place: 'Depot' };
      const terms = { ...resolve({ ...form, collection: 'farmers_deliver' }).values, transportMinor };
      expect(resolve(formLike(terms as NewPoolTerms, language), language)).toEqual({
        values: terms,
        errors: {},
      });
    }
  }
});
