import { premiumFactor } from '../grading/scores';
import { commit } from '../identity/commitment';
import { inTieOrder, splitBid, splitRow, WEIGHT_SCALE, type Split } from '../money/split';
import { countedKg } from '../pool/delivery';
import type { AuditView } from '../wire/subjects/shares';
import { finding, findingOfAll, type AuditInput, type Finding } from './finding';

/** The entry behind each nameless row. */
function entriesOf({
  openings,
}: AuditView): { id: string; revealedKg: number; confirmedKg: number | null }[] {
  return inTieOrder(
    openings.map(({ farmerId, qtyKg, confirmedKg }) => ({ id: farmerId, revealedKg: qtyKg, confirmedKg })),
  );
}

/** Whether `shown` has every figure of `worked`, at any depth. */
function hasFigures(shown: unknown, worked: unknown): boolean {
  if (typeof worked !== 'object' || worked === null) return shown === worked;
  return Object.entries(worked).every(([key, value]) =>
    hasFigures((shown as Record<string, unknown>)[key], value),
  );
}

function isMyShareRight({ share, myRow, bidMinor }: AuditView, { shares, ...lot }: Split): boolean {
  const mine = shares[myRow];
  if (!mine) return false;
  const { row, ...amounts } = mine;
  return hasFigures(share, {
    ...lot,
    ...amounts,
    bidMinor,
    deliveredKg: row.deliveredKg,
    premiumWeight: row.premiumWeight,
  });
}

/** What any phone can work out again, even one restored today. */
export const ARITHMETIC_CHECKS = {
  openings({ poolId, audit }: AuditInput): Finding {
    return findingOfAll(
      audit.openings.map((entry) => commit({ ...entry, poolId }, entry) === entry.commitment),
    );
  },

  weights({ witness: { weightsPerKg, acceptedBidId }, audit }: AuditInput): Finding {
    const entries = entriesOf(audit);
    const missedWithdrawal = !acceptedBidId && entries.length < (weightsPerKg?.length ?? 0);
    const seen = missedWithdrawal ? null : weightsPerKg;
    const length = Math.max(entries.length, audit.rows.length, seen?.length ?? 0);
    const matches = Array.from({ length }, (_, at) => {
      const [entry, row, weightPerKg] = [entries[at], audit.rows[at], seen?.[at]];
      if (!entry || row?.deliveredKg !== countedKg(entry, !audit.share.provisional)) return false;
      if (weightPerKg === undefined) return !seen;
      return row.premiumWeight === splitRow({ ...entry, weightPerKg }, row.deliveredKg).premiumWeight;
    });
    return findingOfAll(matches);
  },

  my_premium({ farmerId, witness, audit }: AuditInput): Finding {
    const [entry, row] = [entriesOf(audit)[audit.myRow], audit.rows[audit.myRow]];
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
        ({ totalMinor, row }, at) =>
          totalMinor === row.totalMinor && (at !== audit.myRow || isMyShareRight(audit, split)),
      ),
    );
  },
};
