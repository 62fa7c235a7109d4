import { splitBid } from '../money/split';
import { entriesInTieOrder, isShareOf } from './arithmetic-checks';
import { findingOfAll, hasFigures, type AuditInput, type Finding } from './finding';

function areMyFiguresRight({ view: { lot, myShare }, sheet, audit }: AuditInput): boolean {
  const lotKg = audit.openings.reduce((sum, { qtyKg }) => sum + qtyKg, 0);
  return (
    hasFigures(lot, { myRow: audit.myRow, myMarks: audit.marks, totalKg: lotKg }) &&
    myShare?.provisional === !sheet.final &&
    isShareOf(myShare, sheet.bidTerms, splitBid(sheet.bidTerms, sheet.rows), audit.myRow)
  );
}

/**
 * Screens and papers take their figures from the pool's view, and the other checks mostly read the server's records.
 * This one compares the two, row by row.
 */
export function shownFigures(input: AuditInput): Finding {
  const { witness, view, sheet, audit } = input;
  const entries = entriesInTieOrder(audit);
  const revealedKgBySeat = new Map(view.members.map(({ seat, revealedKg }) => [seat, revealedKg]));
  // During delivery, a weight can be confirmed between the two readings.
  const hasNewerWeights = audit.share.provisional && (view.myShare?.version ?? 0) > audit.share.version;
  const matches = Array.from({ length: Math.max(entries.length, sheet.rows.length) }, (_, at) => {
    const [entry, row, stored] = [entries[at], sheet.rows[at], audit.rows[at]];
    if (!entry || !stored || row?.seat !== entry.seat) return false;
    const { deliveredKg, premiumWeight } = stored;
    return (
      [view.lot?.rows[at]?.revealedKg, revealedKgBySeat.get(row.seat)].every(
        (kg) => kg === entry.revealedKg,
      ) &&
      view.lot?.rows[at]?.weightPerKg === witness.weightsPerKg?.[at] &&
      (hasNewerWeights || hasFigures(row, { deliveredKg, premiumWeight })) &&
      (row !== sheet.mine || areMyFiguresRight(input))
    );
  });
  return findingOfAll(matches);
}
