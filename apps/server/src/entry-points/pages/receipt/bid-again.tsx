import { randomUUID } from 'node:crypto';
import { HOUR_MS, scalePriceMinor } from '@crop-pool/core';
import type { VNode } from 'preact';
import type { OwnBid } from '../../../sale/views/receipt-view';
import { PriceRows } from '../bid/offer';
import type { BidProps } from '../bid/own-bid';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { useVisit, type Query } from '../shared/visit';
import { TimeRow } from '../ui/lot-parts';
import { Lead } from '../ui/parts';

const validMsOf = (bid: OwnBid): number => bid.validUntilMs - bid.placedAtMs;

/** A draft with all that this bid had. */
export function draftQueryOf(bid: OwnBid): Query {
  const { amountMinor: minor, label, phone, lotKg: kg, receiptToken: receipt } = bid;
  return { minor, label, phone, hours: validMsOf(bid) / HOUR_MS, kg, receipt };
}

/** Offers an ended bid anew, at the same price per kg. It shows what a review would, so one press places it. */
export function BidAgain({ lot, bid }: BidProps): VNode {
  const { t, link } = useVisit();
  const format = useFormat();
  const lotKg = lot.totalKg;
  const again = { ...bid, lotKg, amountMinor: scalePriceMinor(bid.amountMinor, bid.lotKg, lotKg) };
  const query = draftQueryOf(again);
  return (
    <form class="tight own" id="bid-again" method="post" action={link(paths.review(lot.token), query)}>
      <Lead
        label={t('pages.receipt.samePrice', { weight: format.kg(lotKg) })}
        figure={format.money(again.amountMinor, lot)}
      />
      <dl>
        <PriceRows lot={lot} offer={again} />
        <TimeRow lot={lot} label={t('pages.review.validUntil')} atMs={lot.nowMs + validMsOf(bid)} />
      </dl>
      <button class="button solid" type="submit">
        {t('pages.receipt.again')}
      </button>
      <a class="button" href={link(paths.form(lot.token), query)}>
        {t('pages.review.change')}
      </a>
      <input type="hidden" name="requestId" value={randomUUID()} />
    </form>
  );
}
