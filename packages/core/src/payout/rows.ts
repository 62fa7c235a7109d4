import { splitBid, type SplitRefusal } from '../money/split';
import type { PayoutView } from '../wire/subjects/shares';

/** One line of JSON for `npm run split`. It holds no name, revealed kg or grade. */
export function namelessRowsLine({ bidMinor, premiumRateBp, transportMinor, rows }: PayoutView): string {
  return JSON.stringify({
    bidMinor: String(bidMinor),
    premiumRateBp,
    transportMinor: String(transportMinor),
    rows: rows.map(({ deliveredKg, premiumWeight }) => ({
      deliveredKg,
      premiumWeight: String(premiumWeight),
    })),
  });
}

/** The same sheet by the same rules, had the bid been `paidMinor`. */
export function resplit(payout: PayoutView, paidMinor: bigint): PayoutView | SplitRefusal {
  const paid = { ...payout, bidMinor: paidMinor };
  const split = splitBid(paid, payout.rows);
  if ('refused' in split) return split;
  const rows = split.shares.map(({ row, keptMinor, transport, totalMinor }) => ({
    ...row,
    keptMinor,
    transportMinor: transport.amountMinor,
    totalMinor,
  }));
  return { ...paid, rows };
}
