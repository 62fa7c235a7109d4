import { coversCosts, pricePerKgMinor } from '@crop-pool/core';
import type { ComponentChildren, VNode } from 'preact';
import type { Lot, Offer } from '../../../sale/views/buyer-view';
import { useFormat } from '../shared/format';
import type { LotProps } from '../ui/lot-parts';
import { Figure, Lead, Row } from '../ui/parts';
import { useVisit } from '../shared/visit';

export function isTooLow({ premiumRateBp, transportMinor }: Lot, { amountMinor }: Offer): boolean {
  return !coversCosts({ bidMinor: amountMinor, premiumRateBp, transportMinor });
}

const PHONE_NUMBER = /(\+?\p{Nd}[\p{Nd} -]*\p{Nd})/u;

/** Beside Arabic letters the groups of a phone number would stand in reverse order, so it gets its own direction. */
function BuyerLabel({ label }: { label: string }): VNode {
  const parts = label.split(PHONE_NUMBER).map((part, at) => (at % 2 ? <span dir="ltr">{part}</span> : part));
  return <bdi class="buyer">{parts}</bdi>;
}

interface OfferProps extends LotProps {
  offer: Offer;
  label: string;
  /** More rows. */
  children?: ComponentChildren;
}

export function OfferLedger({ lot, offer, label, children }: OfferProps): VNode {
  const { t } = useVisit();
  const format = useFormat();
  return (
    <section class="tight">
      <Lead label={label} figure={format.money(offer.amountMinor, lot)} />
      <dl>
        <Row label={t('pages.review.perKg')}>
          <Figure>{format.money(pricePerKgMinor(offer.amountMinor, offer.lotKg), lot)}</Figure>
        </Row>
        <Row label={t('pages.lot.weight')}>
          <Figure>{format.kg(offer.lotKg)}</Figure>
        </Row>
        <Row label={t('pages.review.label')} wordy>
          <BuyerLabel label={offer.label} />
        </Row>
        {children}
      </dl>
    </section>
  );
}
