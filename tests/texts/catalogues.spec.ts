import { LANGUAGES } from '@crop-pool/core';
import { expect, test } from '@playwright/test';
import { loadCatalogue } from '../../apps/server/src/foundation/texts/translator';
import { phoneCatalogue } from '../support/texts';
import { catalogueGaps } from './catalogue-gaps';

for (const [app, load] of Object.entries({ phone: phoneCatalogue, server: loadCatalogue })) {
  for (const language of LANGUAGES) {
    test(`the ${app}'s ${language} catalogue has every key, placeholder and plural form`, () => {
      expect(catalogueGaps(load('en'), load(language), language)).toEqual([]);
    });
  }
}

test('the comparison names missing and stray keys and placeholders', () => {
  const source = { lot: { title: 'Lot', weight: '{{amount}} kg' }, back: 'Back' };
  const translation = { lot: { weight: '{{monto}} kg', old: 'Viejo' }, back: ' ' };
  expect(catalogueGaps(source, translation, 'es')).toEqual([
    'lot.title is missing',
    'lot.weight lacks {{amount}}',
    'lot.weight has an unknown {{monto}}',
    'back is missing',
    'lot.old is never used',
  ]);
});

test("the comparison asks for each language's own plural forms", () => {
  const source = { days_one: 'A day', days_other: '{{count}} days' };
  expect(catalogueGaps(source, source, 'en')).toEqual([]);
  expect(catalogueGaps(source, source, 'fr')).toEqual(['days_many is missing', 'days_one lacks {{count}}']);
  expect(catalogueGaps(source, { ...source, days_two: 'يومان' }, 'ar')).toEqual([
    'days_few is missing',
    'days_many is missing',
    'days_zero is missing',
  ]);
});
