import type { Marks } from '@crop-pool/core';
import type { NotNull } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { PoolTables } from '../../foundation/pool/pool-tables';

export interface LotEntry {
  seat: number;
  /** The farmerId. */
  id: string;
  revealedKg: number;
  marks: Marks | null;
}

/** The revealed entries. */
export function loadLot(pool: PoolTables): Promise<LotEntry[]> {
  return pool
    .selectFrom('entries', { status: 'revealed' })
    .innerJoin('members', onSeat('members', 'entries'))
    .select(['entries.seat', 'farmer_id as id', 'qty_kg as revealedKg', 'marks'])
    .$narrowType<{ id: NotNull; revealedKg: NotNull }>()
    .execute();
}

/** The revealed entries with their marks. Empty until grading ends. */
export async function loadMarkedLot(pool: PoolTables): Promise<(LotEntry & { marks: Marks })[]> {
  return (await loadLot(pool)).flatMap(({ marks, ...entry }) => (marks ? { ...entry, marks } : []));
}
