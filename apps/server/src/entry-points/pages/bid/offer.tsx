import { coversCosts, pricePerBagMinor, pricePerKgMinor } from '@crop-pool/core';
import type { ComponentChildren, VNode } from 'preact';
import type { Lot } from '../../../sale/views/buyer-view';
import type { Offer } from '../../../sale/views/receipt-view';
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
  return <bdi class="buyer strong">{parts}</bdi>;
}

export function PhoneNumber({ phone }: { phone: string }): VNode {
  return (
    <bdi class="strong" dir="ltr">
      {phone}
    </bdi>
  );
}

/** By the weight that the bid was made for, which a lapsed bid's lot no longer has. */
export function PriceRows({ lot, offer: { amountMinor, lotKg } }: LotProps & { offer: Offer }): VNode {
  const { t } = useVisit();
  const format = useFormat();
  return (
    <>
      <Row label={t('pages.review.perKg')}>
        <Figure>{format.money(pricePerKgMinor(amountMinor, lotKg), lot)}</Figure>
      </Row>
      {lot.bagKg && (
        <Row label={t('pages.review.perBag')} note={format.kg(lot.bagKg)}>
          <Figure>{format.money(pricePerBagMinor(amountMinor, lotKg, lot.bagKg), lot)}</Figure>
        </Row>
      )}
    </>
  );
}

interface OfferProps extends LotProps {
  offer: Offer;
  label: string;
  /** More rows. */
  children?: ComponentChildren;
}

export function OfferTable({ lot, offer, label, children }: OfferProps): VNode {
  const { t } = useVisit();
  const format = useFormat();
  return (
    <section class="tight">
      <Lead label={label} figure={format.money(offer.amountMinor, lot)} />
      <dl>
        <PriceRows lot={lot} offer={offer} />
        <Row label={t('pages.lot.weight')} note={lot.bagKg ? format.bags(offer.lotKg, lot.bagKg) : undefined}>
          <Figure>{format.kg(offer.lotKg)}</Figure>
        </Row>
        <Row label={t('pages.review.label')} wordy>
          <BuyerLabel label={offer.label} />
          {offer.phone && (
            <p>
              <PhoneNumber phone={offer.phone} />
            </p>
          )}
        </Row>
        {children}
      </dl>
    </section>
  );
}
