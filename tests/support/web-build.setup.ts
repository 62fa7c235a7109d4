import { expect, test } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { exportWebBuild, METRO_URL, WEB_BUILD_DIR } from './web-build';

test('the app builds for the browser', async ({ request }) => {
  if (METRO_URL) return expect(await request.get(METRO_URL)).toBeOK();
  await exportWebBuild();
  expect(readdirSync(WEB_BUILD_DIR)).toContain('index.html');
});
