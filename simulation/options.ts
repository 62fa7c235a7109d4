import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

export const USAGE = `Usage: npm run simulate -- [options]

  --seed N      What every draw follows from (default: a new one)
  --pools N     How many sales to run (default: 100)
  --only N      Run pool N of that seed alone, and print all that happens in it
  --jobs N      Processes, each with a server and a database of its own (default: 2)
  --keep-going  Carry on after a breach`;

export interface Options {
  seed: number;
  firstPool: number;
  poolCount: number;
  jobCount: number;
  isTraced: boolean;
  keepsGoing: boolean;
}

function whole(name: string, text: string | undefined, min: number): number | undefined {
  if (text === undefined) return undefined;
  if (/^\d{1,15}$/.test(text) && Number(text) >= min) return Number(text);
  throw new Error(`--${name} takes a whole number from ${min}, not "${text}"`);
}

/** Null for `--help`. Throws a message that names a bad option. */
export function readOptions(args: string[]): Options | null {
  const [number, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  const { values } = parseArgs({
    args,
    options: { seed: number, pools: number, only: number, jobs: number, 'keep-going': flag, help: flag },
  });
  if (values.help) return null;
  const only = whole('only', values.only, 1);
  if (only && values.seed === undefined) throw new Error('--only needs the --seed of the run to replay');
  const poolCount = only ? 1 : (whole('pools', values.pools, 1) ?? 100);
  return {
    seed: whole('seed', values.seed, 0) ?? randomInt(1_000_000),
    firstPool: only ?? 1,
    poolCount,
    jobCount: Math.min(poolCount, whole('jobs', values.jobs, 1) ?? 2),
    isTraced: !!only,
    keepsGoing: !!values['keep-going'],
  };
}
