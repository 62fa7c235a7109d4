import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { namelessRowsLine, payoutSheet } from '@crop-pool/core';
import { SamplePool } from '../../../packages/core/src/testing/sample-pool';
import { allocationVectors } from '../../../packages/core/src/testing/vectors';
import { splitLine } from './split-line';
import { MAX_LINE_CHARS, splitStream } from './split-stream';

const cwd = join(__dirname, '../../..');
const COMMAND = ['run', '-s', 'split'];
const PROCESS_TIMEOUT_MS = 60_000;

const asLines = (key: 'input' | 'expected') =>
  allocationVectors.map((vector) => `${JSON.stringify(vector[key])}\n`).join('');
const { input: pool, expected } = allocationVectors[0]!;
const good = JSON.stringify(pool);
const answer = `${JSON.stringify(expected)}\n`;

async function run(chunks: string[]) {
  const errors: string[] = [];
  const output = await text(splitStream(Readable.from(chunks), (message) => errors.push(message)));
  return { output, errors };
}

describe('the command', () => {
  const split = (input: string, ...args: string[]) =>
    spawnSync('npm', [...COMMAND, ...args], { cwd, input, encoding: 'utf8' });

  test(
    'prints what every vector expects, refusals included',
    () => {
      expect(split(asLines('input'))).toMatchObject({ status: 0, stdout: asLines('expected'), stderr: '' });
    },
    PROCESS_TIMEOUT_MS,
  );

  test(
    'names a malformed line, carries on, and exits non-zero',
    () => {
      expect(split(`${good}\n\n{}\n${good}\n`)).toMatchObject({
        status: 1,
        stdout: answer + answer,
        stderr: 'line 3: bidMinor is missing\n',
      });
    },
    PROCESS_TIMEOUT_MS,
  );

  test(
    'shows its usage when given a file name',
    () => {
      expect(split('', 'pools.jsonl')).toMatchObject({
        status: 2,
        stderr: expect.stringContaining('split < pools.jsonl'),
      });
    },
    PROCESS_TIMEOUT_MS,
  );

  test(
    'ends quietly when its reader has gone',
    async () => {
      const child = spawn('npm', COMMAND, { cwd });
      child.stdout.destroy();
      child.stdin.end(asLines('input'));
      expect(await Promise.all([text(child.stderr), once(child, 'close')])).toEqual(['', [0, null]]);
    },
    PROCESS_TIMEOUT_MS,
  );
});

test('a byte order mark, any line ending, blank lines and cuts between chunks change nothing', async () => {
  const file = `\ufeff${good}\r\n \r\n\t${good} \r${good}\n[\r\n${good}`;
  const result = { output: answer.repeat(4), errors: [expect.stringMatching(/^line 5: not valid JSON/)] };
  expect(await run([file])).toEqual(result);
  expect(await run([...file])).toEqual(result);
});

test('an endless line is refused, and the next is still split', async () => {
  const chunks = [...Array(102).fill('x'.repeat(MAX_LINE_CHARS / 100)), `\n${good}`];
  expect(await run(chunks)).toEqual({
    output: answer,
    errors: [`line 1: longer than ${MAX_LINE_CHARS} characters`],
  });
});

test("the app's nameless rows give the amounts on its payout sheet, with an agreed payout too", () => {
  const pool = SamplePool.sold();
  pool.confirm(2, 0);
  pool.agree({ kind: 'payout', receivedMinor: 70_070n, transportMinor: 65_000n, cashUnitMinor: 500n });
  const sheet = payoutSheet(pool.view())!;
  expect(JSON.parse(splitLine(namelessRowsLine(sheet)))).toMatchObject({
    shares: sheet.rows.map(({ ofBid }, at) => ({
      id: `${at + 1}`,
      transport: `${ofBid.transport.amountMinor}`,
      total: `${ofBid.totalMinor}`,
    })),
    agreedPayout: {
      shares: sheet.rows.map((row, at) => ({ id: `${at + 1}`, toPay: `${row.toPayMinor}` })),
      uncoveredTransport: '1937',
      leftOver: '7',
    },
  });
});

test('an amount may be a JSON number while that is exact', () => {
  expect(JSON.parse(splitLine(JSON.stringify({ ...pool, bidMinor: 100_001 })))).toEqual(expected);
});

const [farmer] = pool.farmers;
const grade = { grader: 'aa', sack: 'bb', scores: [1, 2, 3] };
const rows = (deliveredKg: number, premiumWeight: string) => ({
  farmers: undefined,
  grades: undefined,
  rows: [{ deliveredKg, premiumWeight }],
});

test.each([
  [{ bidMinor: '1000000000000001' }, 'bidMinor must be a string of digits from "1" to "1000000000000000"'],
  [{ bidMinor: 2 ** 53 }, 'bidMinor must be a string of digits'],
  [{ bidMinor: '1,000' }, 'bidMinor must be a string of digits'],
  [{ bidMinor: 10.5 }, 'bidMinor must be a string of digits'],
  [{ bidMinor: '0x10' }, 'bidMinor must be a string of digits'],
  [{ transportMinor: '' }, 'transportMinor must be a string of digits'],
  [{ transportMinor: -1 }, 'transportMinor must be a string of digits'],
  [{ premiumRateBp: 3001 }, 'premiumRateBp must be a whole number from 0 to 3000'],
  [
    { farmers: [{ ...farmer, revealedKg: 0 }] },
    'farmers[0].revealedKg must be a whole number from 1 to 100000',
  ],
  [{ farmers: [{ ...farmer, deliveredKg: 1.5 }] }, 'farmers[0].deliveredKg must be a whole number'],
  [{ farmers: [{ ...farmer, id: 'Jos\ufffd' }] }, 'farmers[0].id must be text in UTF-8'],
  [{ farmers: [farmer, null] }, 'farmers[1] must be an object'],
  [{ farmers: [farmer, farmer] }, 'farmers[1].id repeats'],
  [{ grades: undefined }, 'grades is missing'],
  [{ grades: [{ ...grade, grader: 'zz' }] }, 'grades[0].grader is not among the farmers'],
  [{ grades: [{ ...grade, sack: '__proto__' }] }, 'grades[0].sack is not among the farmers'],
  [{ grades: [{ ...grade, sack: 'aa' }] }, "grades[0].sack is the grader's own"],
  [{ grades: [grade, grade] }, 'grades[1] repeats'],
  [{ grades: [{ ...grade, scores: [1, 2, 6] }] }, 'grades[0].scores[2] must be a whole number from 1 to 5'],
  [{ grades: [{ ...grade, scores: [1, 2, 3, 4] }] }, 'grades[0].scores must be three scores, or null'],
  [{ rows: [] }, 'rows cannot stand beside farmers or grades'],
  [rows(1, '8641'), 'rows[0].premiumWeight cannot come from 1 kg'],
  [rows(5, '0'), 'rows[0].premiumWeight cannot come from 5 kg'],
])('%j is malformed: %s', (change, message) => {
  expect(() => splitLine(JSON.stringify({ ...pool, ...change }))).toThrow(message);
});

test.each(['null', '7', '[]'])('%s is no pool', (line) => {
  expect(() => splitLine(line)).toThrow('a pool must be a JSON object');
});
