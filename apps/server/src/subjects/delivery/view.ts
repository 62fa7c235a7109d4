import type { PoolUpdate } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';
import { readShare } from './share-view';

export const EMPTY_DELIVERY_VIEW: Pick<PoolUpdate, 'myConfirmations' | 'seenByOthers' | 'myShare'> = {
  myConfirmations: [],
  seenByOthers: [],
  myShare: null,
};

export async function deliveryView({ tables, pool, seat }: Viewer): Promise<typeof EMPTY_DELIVERY_VIEW> {
  if (pool.stage !== 'delivery' && pool.stage !== 'settled') return EMPTY_DELIVERY_VIEW;
  // The unmatched confirmations that the viewer gave or got. Nobody else learns who gave one.
  const rows = await tables
    .selectFrom('confirmations')
    .select(['seat as owner', 'confirmer_seat as confirmer', 'delivered_kg as deliveredKg'])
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
    myShare: await readShare(tables, seat),
  };
}
