import type { QueryResult } from '@crop-pool/core';
import type { NotNull } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Viewer } from '../../foundation/handlers/reader';
import { saleTerms } from '../../foundation/pool/terms';
import { acceptedBid } from '../../subjects/bids/facts';
import { agreedCorrections } from '../../subjects/decisions/corrections';
import { readShare } from '../../subjects/delivery/share-view';

type AuditView = QueryResult<'audit'>;

/** What a phone needs for "Check this pool". The amount comes from the bid, so that the shares can be checked against it. */
export async function auditView(viewer: Viewer): Promise<AuditView> {
  const { tables, pool, seat, entry } = viewer;
  const bid = await acceptedBid(viewer);
  const rows = await tables
    .selectFrom('shares')
    .innerJoin('members', onSeat('members', 'shares'))
    .innerJoin('entries', onSeat('entries', 'shares'))
    .leftJoin('weights', onSeat('weights', 'shares'))
    .select(['shares.seat', 'delivered_kg', 'premium_weight', 'core_minor', 'premium_minor', 'total_minor'])
    .select(['farmer_id', 'qty_kg', 'grade', 'salt', 'photo_hash', 'commitment'])
    .select(['seal_count', 'confirmed_kg'])
    .orderBy('tie_order')
    .$narrowType<{ farmer_id: NotNull; qty_kg: NotNull; grade: NotNull; salt: NotNull }>()
    .execute();
  return {
    ...saleTerms(pool, bid.amount_minor),
    bidId: bid.id,
    openings: rows
      .toSorted((a, b) => a.seat - b.seat)
      .map((row) => ({
        seat: row.seat,
        farmerId: row.farmer_id,
        qtyKg: row.qty_kg,
        grade: row.grade,
        photoHash: row.photo_hash,
        salt: row.salt,
        commitment: row.commitment,
        sealCount: row.seal_count,
        confirmedKg: row.confirmed_kg,
      })),
    rows: rows.map((row) => ({
      deliveredKg: row.delivered_kg,
      premiumWeight: row.premium_weight,
      keptMinor: row.core_minor + row.premium_minor,
      totalMinor: row.total_minor,
    })),
    corrections: await agreedCorrections(viewer),
    myRow: rows.findIndex((row) => row.seat === seat),
    marks: entry?.marks as AuditView['marks'],
    share: await readShare(tables, seat),
  };
}
