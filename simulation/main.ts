import { SECOND_MS } from '@crop-pool/core';
import { readOptions, USAGE, type Options } from './options';
import type { SaleTask, SaleResult } from './sale';
import { summary } from './summary';
import { work } from './workers';

const PROGRESS_EVERY_MS = 5 * SECOND_MS;

/** Says whether every pool ran, and without a breach. */
async function simulate({
  seed,
  firstPool,
  poolCount,
  jobCount,
  isTraced,
  keepsGoing,
}: Options): Promise<boolean> {
  const results: SaleResult[] = [];
  const breaches: string[] = [];
  const elapsedSeconds = (): number => Math.round(process.uptime());
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());

  let startedCount = 0;
  function nextTask(): SaleTask | undefined {
    if (startedCount === poolCount || (breaches.length && !keepsGoing)) return undefined;
    return { seed, pool: firstPool + startedCount++, isTraced };
  }

  let shownAtMs = -Infinity;
  function onResult(result: SaleResult): void {
    const { pool, breach, fingerprint } = result;
    results.push(result);
    if (breach) {
      const replay = `npm run simulate -- --seed ${seed} --only ${pool}`;
      breaches.push(`\nBreach in pool ${pool} (fingerprint ${fingerprint}):\n${breach}\nReplay: ${replay}`);
      console.log(`Pool ${pool}: ${breach}`);
    }
    if (performance.now() - shownAtMs < PROGRESS_EVERY_MS && results.length < poolCount) return;
    shownAtMs = performance.now();
    console.log(`${results.length} of ${poolCount} pools, ${elapsedSeconds()} s`);
  }

  console.log(`Seed ${seed}`);
  const jobs = await Promise.allSettled(
    Array.from({ length: jobCount }, () => work(nextTask, onResult, interruption.signal)),
  );
  if (results.length) console.log(['', summary(results, elapsedSeconds()), ...breaches].join('\n'));
  const failed = jobs.find((job) => job.status === 'rejected');
  if (failed)
    console.error(`The simulation needs PostgreSQL, at DATABASE_URL or on this machine: ${failed.reason}`);
  return !failed && !breaches.length && results.length === poolCount;
}

let options: Options | null;
try {
  options = readOptions(process.argv.slice(2));
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exit(2);
}
if (!options) console.log(USAGE);
else if (!(await simulate(options))) process.exitCode = 1;
