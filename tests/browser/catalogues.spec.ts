import { LANGUAGES } from '@crop-pool/core';
import { expect, test } from '@playwright/test';
import { CATALOGUES } from '../../apps/phone/src/locales';
import { catalogueGaps } from '../support/catalogue-gaps';

for (const language of LANGUAGES) {
  test(`the phone's ${language} catalogue has every key and placeholder`, () => {
    expect(catalogueGaps(CATALOGUES.en, CATALOGUES[language], language)).toEqual([]);
  });
}
