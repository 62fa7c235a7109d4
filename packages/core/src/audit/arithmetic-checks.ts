import { premiumFactor } from '../grading/scores';
import { inTieOrder, splitBid, splitRow, WEIGHT_SCALE } from '../money/split';
import type { SaleTerms, Split, SplitRefusal } from '../money/split';
import { countedKg } from '../pool/delivery';
import type { AuditView, ShareView } from '../wire/subjects/shares';
import { finding, findingOfAll, hasFigures, type AuditInput, type Finding } from './finding';

interface AuditEntry {
  id: string;
  seat: number;
  revealedKg: number;
  confirmedKg: number | null;
}

/** The entry behind each nameless row. */
export function entriesInTieOrder({ openings }: AuditView): AuditEntry[] {
  return inTieOrder(
    openings.map(({ farmerId, seat, qtyKg, confirmedKg }) => ({
      id: farmerId,
      seat,
      revealedKg: qtyKg,
      confirmedKg,
    })),
  );
}

/** Whether a stored share has every figure of one row of the split. */
export function isShareOf(
  stored: ShareView,
  { bidMinor }: SaleTerms,
  split: Split | SplitRefusal,
  at: number,
): boolean {
  if ('refused' in split || !split.shares[at]) return false;
  const { pots, totalKg, totalWeight } = split;
  const { row, ...amounts } = split.shares[at];
  const { deliveredKg, premiumWeight } = row;
  return hasFigures(stored, { ...amounts, pots, totalKg, totalWeight, bidMinor, deliveredKg, premiumWeight });
}

/** What any phone can work out again, even one restored today. */
export const ARITHMETIC_CHECKS = {
  weights({ witness: { weightsPerKg }, audit }: AuditInput): Finding {
    const entries = entriesInTieOrder(audit);
    const length = Math.max(entries.length, audit.rows.length, weightsPerKg?.length ?? 0);
    const matches = Array.from({ length }, (_, at) => {
      const [entry, weightPerKg] = [entries[at], weightsPerKg?.[at]];
      if (!entry || weightPerKg === undefined) return false;
      const deliveredKg = countedKg(entry, !audit.share.provisional);
      return hasFigures(audit.rows[at], splitRow({ ...entry, weightPerKg }, deliveredKg));
    });
    return findingOfAll(matches);
  },

  my_premium({ farmerId, witness, audit }: AuditInput): Finding {
    const [entry, row] = [entriesInTieOrder(audit)[audit.myRow], audit.rows[audit.myRow]];
    if (entry?.id !== farmerId || !row) return finding(false);
    const { medianHalves } = audit.marks;
    if (witness.myMedianHalves?.some((seen, at) => seen !== medianHalves[at])) return finding(false);
    // Cross-multiplied, since altered marks need not give a whole weight.
    const { numerator, denominator } = premiumFactor(audit.marks);
    const perfect = splitRow({ ...entry, weightPerKg: WEIGHT_SCALE }, row.deliveredKg).premiumWeight;
    return finding(row.premiumWeight * BigInt(denominator) === perfect * BigInt(numerator));
  },

  shares({ audit }: AuditInput): Finding {
    const split = splitBid(audit, audit.rows);
    if ('refused' in split) return { outcome: 'failed', count: audit.rows.length };
    return findingOfAll(
      split.shares.map(
        ({ keptMinor, totalMinor, row }, at) =>
          totalMinor === row.totalMinor &&
          keptMinor === (row.keptMinor ?? keptMinor) &&
          (at !== audit.myRow || isShareOf(audit.share, audit, split, at)),
      ),
    );
  },
};
