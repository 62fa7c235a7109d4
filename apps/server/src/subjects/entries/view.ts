import { gradeMixKg, inTieOrder, weightPerKg, type PoolView } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';
import { loadMarkedLot } from './lot';

export function ownEntryView({ entry }: Viewer): PoolView['myEntry'] {
  if (!entry) return null;
  return {
    id: entry.id,
    sackId: entry.sack_id,
    status: entry.status,
    withdrawnReason: entry.withdrawn_reason,
    commitment: entry.commitment,
    photoHash: entry.photo_hash,
    photoStored: entry.photo_stored,
    autoReveal: entry.auto_reveal,
    sealedAtMs: entry.sealed_at_ms,
    qtyKg: entry.qty_kg,
    grade: entry.grade,
  };
}

/** Null until grading ends and the entries have their marks. */
export async function lotView({ tables, shared, pool, seat, entry }: Viewer): Promise<PoolView['lot']> {
  if (!entry?.marks || pool.stage === 'cancelled') return null;
  const lot = await shared('lot', async () => inTieOrder(await loadMarkedLot(tables)));
  return {
    totalKg: lot.reduce((sum, { revealedKg }) => sum + revealedKg, 0),
    gradeMixKg: gradeMixKg(lot),
    rows: lot.map(({ revealedKg, marks }) => ({ revealedKg, weightPerKg: weightPerKg(marks) })),
    myRow: lot.findIndex((row) => row.seat === seat),
    myMarks: entry.marks,
  };
}
