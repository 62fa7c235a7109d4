import { pipeline } from 'node:stream/promises';
import { splitStream } from './split-stream';

const USAGE = `Usage: npm run -s split < pools.jsonl

Reads one pool a line as JSON on standard input, and prints a line of shares for each. A pool is either
  {"bidMinor":"100001","premiumRateBp":1000,"transportMinor":"1000","farmers":[{"id":"a","revealedKg":100,"deliveredKg":100},{"id":"b","revealedKg":80,"deliveredKg":50}],"grades":[{"grader":"a","sack":"b","scores":[4,5,3]}]}
or the nameless rows that the app shares:
  {"bidMinor":"100001","premiumRateBp":1000,"transportMinor":"1000","rows":[{"deliveredKg":100,"premiumWeight":"518400"},{"deliveredKg":50,"premiumWeight":"345600"}]}
Either may also hold
  "agreedPayout":{"receivedMinor":"70000","transportMinor":"1500","cashUnitMinor":"100"}
docs/split.md describes them.`;

function fail(message: string, exitCode = 1): void {
  console.error(message);
  process.exitCode = exitCode;
}

async function split(): Promise<void> {
  if (process.stdin.isTTY) console.error('Paste one pool a line. Ctrl-D ends, and --help shows the format.');
  try {
    await pipeline(process.stdin.setEncoding('utf8'), (chunks) => splitStream(chunks, fail), process.stdout);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // A reader such as `head` has all that it wants.
    if (code !== 'EPIPE') fail(`split: ${message}`);
  }
}

const [argument] = process.argv.slice(2);
if (argument === undefined) await split();
else if (argument === '--help' || argument === '-h') console.log(USAGE);
else fail(`split takes no arguments.\n\n${USAGE}`, 2);
