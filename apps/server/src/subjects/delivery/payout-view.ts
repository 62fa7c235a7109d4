import { awaitsConfirmation, isUnusuallyHeavy, type QueryResult, type Weighing } from '@crop-pool/core';
import type { NotNull } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Viewer } from '../../foundation/handlers/reader';
import { saleTerms } from '../../foundation/pool/terms';
import { readShare } from './share-view';

function unconfirmedKg(
  weighing: Pick<Weighing, 'recordedKg' | 'confirmedKg'>,
  revealedKg: number,
  provisional: boolean,
): number | null {
  if (!awaitsConfirmation(weighing)) return null;
  // An unusually heavy weight is left out, so that its confirmer types what the scale showed and cannot copy it.
  return provisional && isUnusuallyHeavy(weighing.recordedKg ?? 0, revealedKg) ? null : weighing.recordedKg;
}

export async function payoutView({ db, pool, seat }: Viewer): Promise<QueryResult<'payout'>> {
  const { bidMinor, version, provisional } = await readShare(db, pool.id, seat);
  const rows = await db
    .selectFrom('shares')
    .innerJoin('members', onSeat('members', 'shares'))
    .innerJoin('entries', onSeat('entries', 'shares'))
    .leftJoin('weights', onSeat('weights', 'shares'))
    .selectAll('shares')
    .select(['alias', 'qty_kg', 'recorded_kg as recordedKg', 'confirmed_kg as confirmedKg'])
    .where('shares.pool_id', '=', pool.id)
    .orderBy('tie_order')
    .$narrowType<{ qty_kg: NotNull }>()
    .execute();
  return {
    ...saleTerms(pool, bidMinor),
    version,
    provisional,
    rows: rows.map((row) => ({
      seat: row.seat,
      alias: row.alias,
      deliveredKg: row.delivered_kg,
      premiumWeight: row.premium_weight,
      unconfirmedKg: unconfirmedKg(row, row.qty_kg, provisional),
      keptMinor: row.core_minor + row.premium_minor,
      transportMinor: row.transport_minor,
      totalMinor: row.total_minor,
    })),
  };
}
