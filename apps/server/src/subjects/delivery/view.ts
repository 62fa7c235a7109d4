import type { PoolUpdate } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';
import { readShare } from './share-view';

export const EMPTY_DELIVERY_VIEW: Pick<PoolUpdate, 'myConfirmations' | 'seenByOthers' | 'myShare'> = {
  myConfirmations: [],
  seenByOthers: [],
  myShare: null,
};

/** The unmatched confirmations that the viewer gave or got. Nobody else learns who gave one. */
async function unmatchedConfirmations({
  db,
  pool,
  seat,
}: Viewer): Promise<Pick<PoolUpdate, 'myConfirmations' | 'seenByOthers'>> {
  const rows = await db
    .selectFrom('confirmations')
    .select(['seat as owner', 'confirmer_seat as confirmer', 'delivered_kg as deliveredKg'])
    .where('pool_id', '=', pool.id)
    .where((where) => where.or({ seat, confirmer_seat: seat }))
    .orderBy('seat')
    .orderBy('confirmer_seat')
    .execute();
  return {
    myConfirmations: rows
      .filter(({ confirmer }) => confirmer === seat)
      .map(({ owner, deliveredKg }) => ({ seat: owner, deliveredKg })),
    seenByOthers: rows
      .filter(({ owner }) => owner === seat)
      .map(({ confirmer, deliveredKg }) => ({ seat: confirmer, deliveredKg })),
  };
}

export async function deliveryView(viewer: Viewer): Promise<typeof EMPTY_DELIVERY_VIEW> {
  const { db, pool, seat } = viewer;
  if (pool.stage !== 'delivery' && pool.stage !== 'settled') return EMPTY_DELIVERY_VIEW;
  return {
    ...(await unmatchedConfirmations(viewer)),
    myShare: await readShare(db, pool.id, seat),
  };
}
