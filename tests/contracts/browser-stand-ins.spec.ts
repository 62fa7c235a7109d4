import { fileURLToPath } from 'node:url';
import { test } from '@playwright/test';
import { build } from 'esbuild';
import { caseTitles, PORT_NAMES } from './suites';
import { startContractServer, type ContractServer } from './suites/server';

let server: ContractServer;
let script: string;

test.describe.configure({ mode: 'default' });
test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeAll(async () => {
  server = await startContractServer();
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('browser-rigs.ts', import.meta.url))],
    bundle: true,
    write: false,
    jsx: 'automatic',
    define: { 'process.env.EXPO_PUBLIC_SERVER_URL': 'undefined' },
    loader: { '.css': 'empty' },
  });
  script = outputFiles[0]!.text;
});

test.afterAll(() => server.close());

// These two have no stand-in in the browser.
for (const port of PORT_NAMES.filter((name) => name !== 'random' && name !== 'foreground')) {
  for (const title of caseTitles(port)) {
    test(`${port}: ${title}`, async ({ page }) => {
      await page.goto(server.url);
      await page.addScriptTag({ content: script });
      await page.evaluate(([name, text]) => runContractCase(name, text), [port, title] as const);
    });
  }
}
