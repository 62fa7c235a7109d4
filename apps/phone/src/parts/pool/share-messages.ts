import { UNKNOWN, type PoolTerms, type PoolView } from '@crop-pool/core';
import type { TFunction } from 'i18next';
import { forSms, type Format, type Texts } from '../../i18n';

export interface ShareMessages {
  forFarmers: string;
  /** Leaves the code out, since anyone who has it can join. Null without a buyer link, as is `codeAndLink`. */
  forBuyer: string | null;
  codeAndLink: string | null;
}

/** Who carries the lot, if the terms say. */
export function collectionText(t: TFunction, { collection }: PoolTerms): string | undefined {
  return collection && collection !== UNKNOWN ? t(`terms.collections.${collection}`) : undefined;
}

/** Buyers learn the quantity only once bidding opens, which is when a view gets its `lot`. */
function quantityText(t: TFunction, format: Format, { lot, bagKg }: PoolView): string | null {
  if (!lot) return null;
  const kg = format.kg(lot.totalKg);
  return t('invite.quantity', { quantity: bagKg ? `${kg} (${format.bags(lot.totalKg, bagKg)})` : kg });
}

const lines = (...all: (string | null | undefined)[]): string => forSms(all.filter(Boolean).join('\n'));

export function shareMessages({ t, format }: Texts, view: PoolView): ShareMessages {
  const { crop, code, joinUrl, buyerUrl, collectionPlace, deadlinesMs } = view;
  const place = collectionPlace && t('invite.place', { place: collectionPlace });
  const aboutLot = lines(
    quantityText(t, format, view),
    place,
    collectionText(t, view),
    t('invite.biddingCloses', { when: format.dateTime(deadlinesMs.bidding) }),
  );
  return {
    forFarmers: lines(
      t('invite.farmerMessage', { crop, code, when: format.dateTime(deadlinesMs.seal) }),
      place,
      joinUrl,
    ),
    forBuyer: buyerUrl && lines(t('invite.buyerMessage', { crop }), aboutLot, t('invite.bidHere'), buyerUrl),
    codeAndLink: buyerUrl && lines(crop, aboutLot, t('invite.copyMessage', { code, link: buyerUrl })),
  };
}
