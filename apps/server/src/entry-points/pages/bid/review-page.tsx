import type { VNode } from 'preact';
import type { Offer, OwnBid } from '../../../sale/views/buyer-view';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { LotLayout, TimeRow, type LotProps } from '../ui/lot-parts';
import { Notice, Stamp } from '../ui/parts';
import { useVisit } from '../shared/visit';
import { queryOf, type Draft } from './draft';
import { isTooLow, OfferLedger } from './offer';

interface ReviewProps extends LotProps {
  draft: Draft;
  offer: Offer;
  requestId: string;
  earlier?: OwnBid;
}

export function ReviewPage({ lot, draft, offer, requestId, earlier }: ReviewProps): VNode {
  const { t, link } = useVisit();
  const format = useFormat();
  const url = link(paths.review(lot.token), queryOf(draft));
  const formUrl = link(paths.form(lot.token), queryOf(draft));
  const tooLow = isTooLow(lot, offer);
  const change = (
    <a class={tooLow ? 'button solid' : 'button'} href={formUrl}>
      {t('pages.review.change')}
    </a>
  );
  const place = (
    <button class={tooLow ? 'button' : 'button solid'} type="submit">
      {t(tooLow ? 'pages.review.placeAnyway' : 'pages.review.place')}
    </button>
  );

  return (
    <LotLayout
      lot={lot}
      title={t('pages.review.title')}
      url={url}
      back={{ href: formUrl, label: t('pages.form.title') }}
    >
      <div class="tight">
        <Stamp kind="pencil" icon="pencil">
          {t('pages.review.draft')}
        </Stamp>
        {tooLow && <Notice tone="danger">{t('pages.review.tooLow')}</Notice>}
        {earlier && (
          <Notice tone="caution">
            {t('pages.review.replaces', { amount: format.money(earlier.amountMinor, lot) })}
          </Notice>
        )}
        <OfferLedger lot={lot} offer={offer} label={t('pages.review.offer')}>
          <TimeRow lot={lot} label={t('pages.review.validUntil')} atMs={offer.validUntilMs} />
        </OfferLedger>
        <p class="note">
          {offer.validUntilMs < lot.deadlinesMs.bidding && `${t('pages.review.endsEarly')} `}
          {t('pages.review.terms')}
        </p>
      </div>
      <form class="tight" method="post" action={url}>
        {tooLow ? [change, place] : [place, change]}
        <input type="hidden" name="requestId" value={requestId} />
      </form>
    </LotLayout>
  );
}

/** What Back from a receipt shows. Sending the buyer on to the receipt would trap the Back button. */
export function AlreadyPlacedPage({ lot, draft, bid }: LotProps & { draft: Draft; bid: OwnBid }): VNode {
  const { t, link } = useVisit();
  return (
    <LotLayout lot={lot} title={t('pages.form.title')} url={link(paths.review(lot.token), queryOf(draft))}>
      <div class="tight">
        <Stamp kind="recorded" icon="check">
          {t('pages.review.placed')}
        </Stamp>
        <p>{t('pages.review.placedText')}</p>
      </div>
      <OfferLedger lot={lot} offer={bid} label={t('pages.receipt.amount')} />
      <a class="button solid" href={link(paths.receipt(lot.token, bid.receiptToken))}>
        {t('pages.toReceipt')}
      </a>
    </LotLayout>
  );
}
