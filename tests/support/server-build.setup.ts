import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';

test('the server builds', () => {
  execFileSync('npm', ['run', '-s', 'build'], { stdio: 'inherit' });
  expect(existsSync('apps/server/dist/main.js')).toBe(true);
});
