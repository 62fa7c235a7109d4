import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { loadCatalogue } from '../../apps/server/src/foundation/texts/translator';
import { phoneCatalogue } from '../support/texts';
import { keyUseFaults } from './key-uses';

function sourcesIn(folder: string) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(
    (file) => /\.tsx?$/.test(file) && !/\.test\.|\btesting\b/.test(file),
  );
  return Object.fromEntries(files.map((file) => [file, readFileSync(join(folder, file), 'utf8')]));
}

// app.config.ts reads this text straight from its file, for iOS's own camera prompt.
const BUILD_USES = { 'app.config.ts': "t('seal.camera.purpose')" };

for (const [app, load] of Object.entries({ phone: phoneCatalogue, server: loadCatalogue })) {
  test(`the ${app} uses every text, and fills in every placeholder`, () => {
    expect(keyUseFaults(load('en'), { ...sourcesIn(`apps/${app}/src`), ...BUILD_USES })).toEqual([]);
  });
}

test('the search names unused texts and unfilled placeholders', () => {
  const catalogue = {
    stages: { seal: 'Seal', reveal: 'Open' },
    lot: { old: 'Old', none: 'None', kg: '{{amount}} kg', bags_one: 'A bag', bags_other: '{{count}} bags' },
  };
  const source = "t(`stages.${stage}`); t(kg ? 'lot.kg' : 'lot.none', { kg }); t('lot.bags', { count });";
  expect(keyUseFaults(catalogue, { 'lot.ts': source })).toEqual([
    'no code uses lot.old',
    'a call gives lot.kg no {{amount}}',
  ]);
});
