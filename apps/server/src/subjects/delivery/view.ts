import type { PoolUpdate } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';
import { readShare } from './share-view';

export const EMPTY_DELIVERY_VIEW: Pick<PoolUpdate, 'myConfirmations' | 'myShare'> = {
  myConfirmations: [],
  myShare: null,
};

function unmatchedConfirmations({ db, pool, seat }: Viewer): Promise<PoolUpdate['myConfirmations']> {
  return db
    .selectFrom('confirmations')
    .select(['seat', 'delivered_kg as deliveredKg'])
    .where('pool_id', '=', pool.id)
    .where('confirmer_seat', '=', seat)
    .orderBy('seat')
    .execute();
}

export async function deliveryView(viewer: Viewer): Promise<typeof EMPTY_DELIVERY_VIEW> {
  const { db, pool, seat } = viewer;
  if (pool.stage !== 'delivery' && pool.stage !== 'settled') return EMPTY_DELIVERY_VIEW;
  return {
    myConfirmations: pool.stage === 'delivery' ? await unmatchedConfirmations(viewer) : [],
    myShare: await readShare(db, pool.id, seat),
  };
}
