import type { Stage } from '@crop-pool/core';
import { saleAt } from '../../../dev/kit';
import type { Tour } from '../../support/screens/tours/tour';

export const BAG_KG = 90;
export const COLLECTION_PLACE = 'Market square';
/** By seat. */
export const KGS = [450, 270, 360, 180, 540];
export const LOT_KG = 1800;

/** The pool that the guide shows, at the start of a stage. */
export async function poolAt({ server, terms, priceMinor, farmers }: Tour, stage: Stage, kgs = KGS) {
  return saleAt(server, stage, {
    kgs,
    farmers: await farmers(...kgs.map((_kg, at) => at + 1)),
    bidMinor: priceMinor(LOT_KG),
    terms: {
      ...terms,
      transportMinor: priceMinor(50),
      bagKg: BAG_KG,
      collectionPlace: COLLECTION_PLACE,
      collection: 'farmers_deliver',
      timeZone: 'Africa/Nairobi',
    },
  });
}
