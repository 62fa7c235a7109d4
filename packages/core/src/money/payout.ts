import { roundByLargestRemainder, sumOf } from './apportion';
import { potsOf, splitBid } from './split';
import type { SaleTerms, Share, Split, SplitRefusal, SplitRow } from './split';

/** The money that really changed hands, and how it is handed out. */
export interface PayoutTerms {
  receivedMinor: bigint;
  transportMinor: bigint;
  /** The smallest coin or note. */
  cashUnitMinor: bigint;
}

export interface PaidShare extends Share {
  /** `keptMinor` in whole cash units: what the farmer is to be handed. */
  toPayMinor: bigint;
}

export interface Payout<Row = SplitRow> extends Split<Row> {
  shares: (PaidShare & { row: Row })[];
  /** Transport that the amount received cannot cover. It is charged to nobody. */
  uncoveredTransportMinor: bigint;
  /** Less than one cash unit, and so handed to nobody. */
  leftOverMinor: bigint;
}

/** What is paid out unless the farmers agree otherwise. */
export function payoutTermsOfBid({ bidMinor, transportMinor }: SaleTerms): PayoutTerms {
  return { receivedMinor: bidMinor, transportMinor, cashUnitMinor: 1n };
}

function roundToCash(amountsMinor: readonly bigint[], unitMinor: bigint): readonly bigint[] {
  if (unitMinor === 1n) return amountsMinor;
  return roundByLargestRemainder(amountsMinor, unitMinor).map((units) => units.amountMinor * unitMinor);
}

/** Splits the amount received as a bid would be split. The amounts to pay, transport and what is left over sum to it. */
export function splitPayout<Row extends SplitRow>(
  { receivedMinor, transportMinor, cashUnitMinor }: PayoutTerms,
  premiumRateBp: number,
  rows: readonly Row[],
): Payout<Row> | SplitRefusal {
  const terms = { bidMinor: receivedMinor, premiumRateBp, transportMinor };
  const { coreMinor } = potsOf(terms);
  const uncoveredTransportMinor = coreMinor < 0n ? -coreMinor : 0n;
  const split = splitBid({ ...terms, transportMinor: transportMinor - uncoveredTransportMinor }, rows);
  if ('refused' in split) return split;

  const kept = split.shares.map(({ keptMinor }) => keptMinor);
  const toPay = roundToCash(kept, cashUnitMinor);
  return {
    ...split,
    shares: split.shares.map((share, at) => ({ ...share, toPayMinor: toPay[at] as bigint })),
    uncoveredTransportMinor,
    leftOverMinor: sumOf(kept) - sumOf(toPay),
  };
}
