import { OWNER_FIRST_MS, type PoolView, type QueryResult } from '@crop-pool/core';
import type { NotNull } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Row } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import type { Viewer } from '../../foundation/handlers/reader';
import type { PoolTables } from '../../foundation/pool/pool-tables';
import { revealIfMatching } from './reveal';

interface HeldCopy extends Pick<Row<'entries'>, 'seat' | 'commitment' | 'photo_hash'> {
  farmer_id: string;
  copy: string;
}

/** From when a member may use the copies left for them. Null unless the stage is reveal and their own entry is open. */
function usableFromMs(
  { stage, reveal_began_at_ms }: Row<'pools'>,
  own: Row<'entries'> | null,
): number | null {
  if (stage !== 'reveal' || reveal_began_at_ms === null || own?.status !== 'revealed') return null;
  return reveal_began_at_ms + OWNER_FIRST_MS;
}

/** An entry without its photo cannot be revealed, so its quantity stays secret and its copy is left out. */
function loadHeldCopies(
  pool: PoolTables,
  match: { holder_seat: number; seat?: number },
): Promise<HeldCopy[]> {
  return pool
    .selectFrom('opening_copies', match)
    .innerJoin('entries', onSeat('entries', 'opening_copies'))
    .innerJoin('members', onSeat('members', 'opening_copies'))
    .select(['entries.seat', 'commitment', 'photo_hash', 'farmer_id', 'copy'])
    .where('photo_stored', '=', true)
    .orderBy('entries.seat')
    .$narrowType<{ farmer_id: NotNull }>()
    .execute();
}

export async function entriesToOpenView(viewer: Viewer): Promise<PoolView['entriesToOpen']> {
  const fromMs = usableFromMs(viewer.pool, viewer.entry);
  if (fromMs === null) return undefined;
  const held = await loadHeldCopies(viewer.tables, { holder_seat: viewer.seat });
  return { seats: held.map((copy) => copy.seat), fromMs };
}

export async function heldCopiesView(viewer: Viewer, nowMs: number): Promise<QueryResult<'heldCopies'>> {
  if (nowMs < (usableFromMs(viewer.pool, viewer.entry) ?? Infinity)) return { copies: null };
  const held = await loadHeldCopies(viewer.tables, { holder_seat: viewer.seat });
  return { copies: held.map(({ seat, commitment, copy }) => ({ seat, commitment, copy })) };
}

export const revealFor: Handler<'revealFor'> = {
  seenByActorAlone: true,
  async run({ pool, me, input }) {
    if (pool.nowMs < (usableFromMs(pool.row, me.entry) ?? Infinity)) return { revealed: false };
    const [held] = await loadHeldCopies(pool, { holder_seat: me.seat, seat: input.seat });
    const revealed = held !== undefined && (await revealIfMatching(pool, held, held.farmer_id, input));
    if (revealed) pool.announce();
    return { revealed };
  },
};
