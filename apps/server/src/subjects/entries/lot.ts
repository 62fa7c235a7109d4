import type { Marks } from '@crop-pool/core';
import type { NotNull } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Sql } from '../../foundation/db/tables';

export interface LotEntry {
  seat: number;
  /** The farmerId. */
  id: string;
  revealedKg: number;
  marks: Marks | null;
}

/** The revealed entries. */
export function loadLot(db: Sql, poolId: string): Promise<LotEntry[]> {
  return db
    .selectFrom('entries')
    .innerJoin('members', onSeat('members', 'entries'))
    .select(['entries.seat', 'farmer_id as id', 'qty_kg as revealedKg', 'marks'])
    .where('entries.pool_id', '=', poolId)
    .where('status', '=', 'revealed')
    .$narrowType<{ id: NotNull; revealedKg: NotNull }>()
    .execute();
}

/** The revealed entries with their marks. Empty until grading ends. */
export async function loadMarkedLot(db: Sql, poolId: string): Promise<(LotEntry & { marks: Marks })[]> {
  return (await loadLot(db, poolId)).flatMap(({ marks, ...entry }) => (marks ? { ...entry, marks } : []));
}
