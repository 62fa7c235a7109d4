import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

// The headless shell is Chromium without its windows, and runs the tests faster.
const BROWSER_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((dir) => BROWSER_NAMES.map((name) => join(dir, name)))
    .find(existsSync);

const phoneTests = { dependencies: ['web-build'], timeout: 180_000 };

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  // Tests often wait for timers, so it takes three to keep two cores busy.
  workers: 3,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--use-fake-device-for-media-stream'] },
  },
  // Projects start in this order. Long tests come before short ones, so that no core idles at the end.
  projects: [
    { name: 'web-build', testMatch: 'support/web-build.setup.ts', timeout: 600_000 },
    { name: 'simulation', testMatch: 'simulation/*.spec.ts', workers: 1 },
    {
      name: 'server',
      testMatch: '**/*.spec.ts',
      testIgnore: ['acceptance/**', 'browser/**', 'operations/**', 'simulation/**'],
    },
    { name: 'server-build', testMatch: 'support/server-build.setup.ts' },
    // Each of these starts several servers, and PostgreSQL allows 100 connections by default.
    { name: 'operations', testMatch: 'operations/**/*.spec.ts', dependencies: ['server-build'], workers: 1 },
    { name: 'browser', testMatch: 'browser/**/*.spec.ts', ...phoneTests },
    { name: 'acceptance', testMatch: 'acceptance/**/*.spec.ts', ...phoneTests },
  ],
});
