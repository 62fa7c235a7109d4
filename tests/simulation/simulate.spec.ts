import { spawnSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { EVENTS } from '../../simulation/base/event-log';

test.slow();

function run(command: string, env = {}) {
  const { status, stdout, stderr } = spawnSync(command, {
    shell: true,
    encoding: 'utf8',
    timeout: test.info().timeout,
    env: { ...process.env, ...env },
  });
  return { status, output: stdout + stderr };
}

test('a short run meets the faults, and breaches nothing', () => {
  const { status, output } = run('npm run simulate -- --seed 1 --pools 6 --jobs 1');
  expect(status, output).toBe(0);
  expect(output).toContain('6 of 6 pools');

  // Any change to the product shifts the draws, so only what six pools are all but sure to meet is listed.
  const expected = [
    ...EVENTS.Network.filter((event) => !['upload cut', 'request held until the deadline'].includes(event)),
    ...EVENTS.Checks,
    ...['phone killed at a write', 'phone out of signal', 'phone clock skewed', 'background task'],
    ...['attachPhoto', 'leaveCopies', 'revealFor', 'back', 'delivered short', 'stage_closed', 'settled'],
  ];
  expect(expected.filter((event) => !new RegExp(`^ +[1-9]\\d* +${event}$`, 'm').test(output))).toEqual([]);
});

test('a breach fails the run, and the command that it prints finds it again', () => {
  const env = { NODE_OPTIONS: `--import tsx --import ${new URL('forgetful-database.ts', import.meta.url)}` };
  const first = run('npm run simulate -- --seed 1 --pools 6 --jobs 1', env);
  expect(first.status).toBe(1);
  const [breach, replay] = /Breach in pool.*Replay: ([^\n]+)/s.exec(first.output)!;
  expect(breach).toMatch(/exactly once.*had been applied, and its repeat/s);

  const again = run(replay!, env);
  expect(again.status).toBe(1);
  expect(again.output).toContain(breach);
});

test('a bad option is named, and nothing runs', () => {
  const { status, output } = run('npm run simulate -- --pools many');
  expect(status).toBe(2);
  expect(output).toContain('--pools takes a whole number from 1, not "many"');
});
