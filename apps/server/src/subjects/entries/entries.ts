import { Refusal, type Marks } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** An entry's row as one column, for a query that joins `entries`. Null where the member has none. */
export const wholeEntry = sql<Row<'entries'> | null>`to_json(entries)`.as('entry');

export function findEntry(pool: LockedPool, seat: number): Promise<Row<'entries'> | undefined> {
  return pool.selectFrom('entries', { seat }).selectAll().executeTakeFirst();
}

/** A request about an entry that has since been replaced or withdrawn is refused. */
export function sealedEntryOrThrow(entry: Row<'entries'> | null, entryId: string): Row<'entries'> {
  if (entry?.id !== entryId || entry.status !== 'sealed') throw new Refusal('no_entry');
  return entry;
}

/** Only during seal, when no other row refers to the entry. */
export async function deleteEntry(pool: LockedPool, seat: number): Promise<void> {
  await pool.delete('entries', { seat });
  pool.resendWholeView();
}

/** Takes the entries that are still sealed out of the sale. */
export async function closeUnrevealed(pool: LockedPool): Promise<void> {
  await pool.update('entries', { status: 'sealed' }, { status: 'unrevealed' });
}

export async function storeMarks(pool: LockedPool, marksBySeat: Record<number, Marks>): Promise<void> {
  await pool
    .updateTable('entries', { status: 'revealed' })
    .set({ marks: sql`${marksBySeat}::jsonb -> seat::text` })
    .where(sql<boolean>`seat = any(${Object.keys(marksBySeat)})`)
    .execute();
}
