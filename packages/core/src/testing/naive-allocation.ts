// The money rules written out a second time, slowly and in exact fractions, as an oracle for the real ones.
// It imports nothing, so that it cannot share their mistakes.

export interface NaivePool {
  bidMinor: bigint;
  premiumRateBp: number;
  transportMinor: bigint;
  farmers: readonly { id: string; revealedKg: number; deliveredKg: number }[];
  /** Every assignment that was not excused. */
  grades: readonly { grader: string; sack: string; scores: readonly number[] | null }[];
}

export interface NaiveShare {
  id: string;
  core: bigint;
  premium: bigint;
  transport: bigint;
  total: bigint;
}

type Fraction = readonly [top: bigint, bottom: bigint];

const gcd = (a: bigint, b: bigint): bigint => (b === 0n ? a : gcd(b, a % b));
const abs = ([top, bottom]: Fraction): Fraction => [top < 0n ? -top : top, bottom];

function reduced(top: bigint, bottom: bigint): Fraction {
  const common = gcd(...abs([top, bottom]));
  return [top / common, bottom / common];
}

const of = (whole: number | bigint): Fraction => [BigInt(whole), 1n];
const plus = ([a, b]: Fraction, [c, d]: Fraction) => reduced(a * d + c * b, b * d);
const minus = (left: Fraction, [c, d]: Fraction) => plus(left, [-c, d]);
const times = ([a, b]: Fraction, [c, d]: Fraction) => reduced(a * c, b * d);
const over = (left: Fraction, [c, d]: Fraction) => times(left, [d, c]);
const sum = (values: Fraction[]) => values.reduce(plus, of(0));
const mean = (values: Fraction[]) => over(sum(values), of(values.length));

const CRITERIA = [0, 1, 2];
const HALF: Fraction = [1n, 2n];

function consensus({ grades }: NaivePool, sack: string, criterion: number): Fraction {
  const scores = grades
    .flatMap((grade) => (grade.sack === sack && grade.scores ? [grade.scores[criterion]!] : []))
    .sort((a, b) => a - b);
  if (scores.length === 0) return of(3);
  while (scores.length > 2) {
    scores.shift();
    scores.pop();
  }
  return mean(scores.map(of));
}

function agreement(pool: NaivePool, id: string): Fraction {
  const deviations = pool.grades
    .filter(({ grader }) => grader === id)
    .flatMap(({ sack, scores }) =>
      CRITERIA.map((at) => (scores ? abs(minus(of(scores[at]!), consensus(pool, sack, at))) : of(4))),
    );
  return deviations.length === 0 ? of(1) : minus(of(1), over(mean(deviations), of(4)));
}

/** Rounds every part down, then hands out what is left one unit at a time, to whoever is owed the most. */
function shareOut(amount: bigint, weights: Fraction[]): bigint[] {
  const totalWeight = sum(weights);
  const parts = weights.map((weight) => {
    const exact = times(of(amount), over(weight, totalWeight));
    return { exact, paid: exact[0] / exact[1] };
  });
  const owed = ({ exact, paid }: (typeof parts)[number]) => minus(exact, of(paid));
  while (parts.reduce((paid, part) => paid + part.paid, 0n) < amount) {
    parts.reduce((most, part) => (minus(owed(part), owed(most))[0] > 0n ? part : most)).paid += 1n;
  }
  return parts.map(({ paid }) => paid);
}

/** Shares in ascending id. */
export function naiveAllocate(
  pool: NaivePool,
): { shares: NaiveShare[] } | { refused: 'bid_too_low' | 'nothing_delivered' } {
  const premiumPot = (pool.bidMinor * BigInt(pool.premiumRateBp)) / 10_000n;
  const corePot = pool.bidMinor - premiumPot - pool.transportMinor;
  if (corePot < 0n) return { refused: 'bid_too_low' };
  if (pool.farmers.every(({ deliveredKg }) => deliveredKg === 0)) return { refused: 'nothing_delivered' };

  const ids = pool.farmers.map(({ id }) => id).sort();
  const farmers = ids.map((id) => pool.farmers.find((farmer) => farmer.id === id)!);
  const kgs = farmers.map(({ deliveredKg }) => of(deliveredKg));
  const weights = farmers.map(({ id, revealedKg, deliveredKg }) => {
    const quality = over(mean(CRITERIA.map((at) => consensus(pool, id, at))), of(5));
    const care = plus(HALF, times(HALF, agreement(pool, id)));
    return times(times(quality, care), of(Math.min(deliveredKg, revealedKg)));
  });

  const cores = shareOut(corePot, kgs);
  const premiums = shareOut(premiumPot, weights);
  const transports = shareOut(pool.transportMinor, kgs);
  const shares = ids.map((id, at) => {
    const [core, premium, transport] = [cores[at]!, premiums[at]!, transports[at]!];
    return { id, core, premium, transport, total: core + premium + transport };
  });
  return { shares };
}
