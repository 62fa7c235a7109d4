import { sumOf } from '../money/apportion';
import type { PayoutSheet, SheetRow } from './sheet';

export interface RowGroup {
  /** In the order of the roster. Tie order means nothing to a reader. */
  rows: SheetRow[];
  totalMinor: bigint;
}

/** The sheet as it is shown: who can be paid now, and apart from them whose part is held back. */
export function groupRows(sheet: PayoutSheet): Record<'payable' | 'heldBack', RowGroup> {
  const group = (heldBack: boolean): RowGroup => {
    const rows = sheet.rows.filter((row) => row.heldBack === heldBack).sort((a, b) => a.seat - b.seat);
    return { rows, totalMinor: sumOf(rows.map(({ toPayMinor }) => toPayMinor)) };
  };
  return { payable: group(false), heldBack: group(true) };
}

/** One line of JSON for `npm run split`. It holds no name, revealed kg or grade. */
export function namelessRowsLine({ bidTerms, agreed, rows }: PayoutSheet): string {
  const line = {
    ...bidTerms,
    agreedPayout: agreed ?? undefined,
    rows: rows.map(({ deliveredKg, premiumWeight }) => ({ deliveredKg, premiumWeight })),
  };
  return JSON.stringify(line, (_, value: unknown) => (typeof value === 'bigint' ? String(value) : value));
}
