import { pricePerKgMinor } from './prices';
import { splitBid, splitRow, type SaleTerms, type Share, type SplitRefusal } from './split';

export const PREVIEW_PERCENTS = [100, 90, 75, 50] as const;

/** The lot without names, in tie order, and which row is the viewer's. */
export interface LotRows {
  rows: readonly { revealedKg: number; weightPerKg: bigint }[];
  myRow: number;
}

export interface Scenario {
  percent: (typeof PREVIEW_PERCENTS)[number];
  /** Whose delivery is short. */
  who: 'everyone' | 'me';
}

export type PreviewOutcome = { bidMinor: bigint; perKgMinor: bigint; mine: Share } | SplitRefusal;

export interface Preview {
  totalKg: number;
  myKg: number;
  /** The buyer pays the whole bid whatever arrives, as the pool's own split assumes. */
  fixedBid: PreviewOutcome;
  /** A what-if: the buyer pays only for what arrives. */
  paidByKg: PreviewOutcome;
}

export function previewShare(terms: SaleTerms, lot: LotRows, { percent, who }: Scenario): Preview {
  const rows = lot.rows.map((row, index) => {
    const isShort = who === 'everyone' || index === lot.myRow;
    return splitRow(row, isShort ? Math.floor((row.revealedKg * percent) / 100) : row.revealedKg);
  });
  const totalKg = rows.reduce((sum, row) => sum + row.deliveredKg, 0);
  const revealedKg = lot.rows.reduce((sum, row) => sum + row.revealedKg, 0);

  const outcome = (bidMinor: bigint): PreviewOutcome => {
    const split = splitBid({ ...terms, bidMinor }, rows);
    if ('refused' in split) return split;
    const mine = split.shares[lot.myRow];
    if (!mine) throw new RangeError(`The lot has no row ${lot.myRow}`);
    return { bidMinor, perKgMinor: pricePerKgMinor(bidMinor, totalKg), mine };
  };
  const fixedBid = outcome(terms.bidMinor);
  const paidByKg =
    totalKg === revealedKg || totalKg === 0
      ? fixedBid
      : outcome((terms.bidMinor * BigInt(totalKg)) / BigInt(revealedKg));
  return { totalKg, myKg: rows[lot.myRow]?.deliveredKg ?? 0, fixedBid, paidByKg };
}
