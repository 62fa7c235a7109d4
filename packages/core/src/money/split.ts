import { premiumFactor, type Marks } from '../grading/scores';
import { apportion, sumOf, type Portion } from './apportion';

export interface SaleTerms {
  bidMinor: bigint;
  premiumRateBp: number;
  transportMinor: bigint;
}

export interface Pots {
  coreMinor: bigint;
  premiumMinor: bigint;
  transportMinor: bigint;
}

/** All that the split needs to know of a farmer. Rows stand in ascending farmerId, which breaks ties. */
export interface SplitRow {
  deliveredKg: number;
  premiumWeight: bigint;
}

export interface Share {
  core: Portion;
  premium: Portion;
  transport: Portion;
  /** core + premium: what is left once the farmer's part of the transport is paid. */
  keptMinor: bigint;
  totalMinor: bigint;
}

export interface Split<Row = SplitRow> {
  pots: Pots;
  totalKg: number;
  totalWeight: bigint;
  /** In the order of the rows. */
  shares: (Share & { row: Row })[];
}

export interface SplitRefusal {
  refused: 'bid_too_low' | 'nothing_delivered';
}

/** The premium weight of one kg with the best marks. With up to three assignments, every weight is then whole. */
export const WEIGHT_SCALE = 8640n;

export function weightPerKg(marks: Marks, scale = WEIGHT_SCALE): bigint {
  const { numerator, denominator } = premiumFactor(marks);
  if (scale % BigInt(denominator) !== 0n) throw new RangeError(`Scale ${scale} would round a premium weight`);
  return (BigInt(numerator) * scale) / BigInt(denominator);
}

/** Only kg that were both promised and delivered earn premium. */
export function splitRow(entry: { revealedKg: number; weightPerKg: bigint }, deliveredKg: number): SplitRow {
  return { deliveredKg, premiumWeight: entry.weightPerKg * BigInt(Math.min(deliveredKg, entry.revealedKg)) };
}

export function potsOf({ bidMinor, premiumRateBp, transportMinor }: SaleTerms): Pots {
  const premiumMinor = (bidMinor * BigInt(premiumRateBp)) / 10_000n;
  return { coreMinor: bidMinor - premiumMinor - transportMinor, premiumMinor, transportMinor };
}

export function coversCosts(terms: SaleTerms): boolean {
  return potsOf(terms).coreMinor >= 0n;
}

export function shareOf(core: Portion, premium: Portion, transport: Portion): Share {
  const keptMinor = core.amountMinor + premium.amountMinor;
  return { core, premium, transport, keptMinor, totalMinor: keptMinor + transport.amountMinor };
}

/** The one place where a bid becomes shares. */
export function splitBid<Row extends SplitRow>(
  terms: SaleTerms,
  rows: readonly Row[],
): Split<Row> | SplitRefusal {
  if (!coversCosts(terms)) return { refused: 'bid_too_low' };
  const kgs = rows.map((row) => BigInt(row.deliveredKg));
  const weights = rows.map((row) => row.premiumWeight);
  const totalKg = rows.reduce((sum, row) => sum + row.deliveredKg, 0);
  const totalWeight = sumOf(weights);
  if (totalKg === 0 || totalWeight === 0n) return { refused: 'nothing_delivered' };

  const pots = potsOf(terms);
  const cores = apportion(pots.coreMinor, kgs);
  const premiums = apportion(pots.premiumMinor, weights);
  const transports = apportion(pots.transportMinor, kgs);
  const shares = rows.map((row, at) => ({
    row,
    ...shareOf(cores[at] as Portion, premiums[at] as Portion, transports[at] as Portion),
  }));
  return { pots, totalKg, totalWeight, shares };
}

/** Plain code-unit order: a locale's collation could differ from one device to the next. */
export function inTieOrder<Farmer extends { id: string }>(farmers: readonly Farmer[]): Farmer[] {
  return [...farmers].sort((a, b) => (a.id < b.id ? -1 : 1));
}
