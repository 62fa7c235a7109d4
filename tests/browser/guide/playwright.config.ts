import { defineConfig } from '@playwright/test';
import base from '../../../playwright.config';

// A configuration of its own keeps these out of `npm test`, which must not rewrite the docs.
export default defineConfig({
  ...base,
  testDir: '../..',
  projects: [
    ...base.projects!.filter(({ name }) => name === 'web-build'),
    { name: 'guide', testMatch: 'guide/pictures.ts', dependencies: ['web-build'], timeout: 300_000 },
  ],
});
