import { expect, test } from '@playwright/test';
import { once } from 'node:events';
import { spawnExpo } from '../../dev/expo';
import { METRO_URL, WEB_BUILD_DIR } from './web-build';

test('the app builds for the browser', async ({ request }) => {
  test.setTimeout(5 * 60_000);
  if (METRO_URL) return expect(await request.get(METRO_URL)).toBeOK();
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIR],
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = await once(expo, 'exit');
  expect(exitCode).toBe(0);
});
