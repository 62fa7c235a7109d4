import type { VNode } from 'preact';
import type { Offer, OwnBid } from '../../../sale/views/receipt-view';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { FindLink, LotLayout, TimeRow, type LotProps } from '../ui/lot-parts';
import { Notice, Stamp } from '../ui/parts';
import { useVisit } from '../shared/visit';
import { queryOf, type Draft } from './draft';
import { isTooLow, OfferTable } from './offer';

interface ReviewProps extends LotProps {
  draft: Draft;
  offer: Offer;
  requestId: string;
  earlier: OwnBid | null;
  /** Without them, an earlier bid from this browser would go unnoticed. */
  hasCookies: boolean;
}

export function ReviewPage({ lot, draft, offer, requestId, earlier, hasCookies }: ReviewProps): VNode {
  const { t, link } = useVisit();
  const format = useFormat();
  const url = link(paths.review(lot.token), queryOf(draft));
  const formUrl = link(paths.form(lot.token), queryOf(draft));
  const tooLow = isTooLow(lot, offer);
  const mayHaveBid = !earlier && !hasCookies;
  const change = (
    <a class={tooLow ? 'button solid' : 'button'} href={formUrl}>
      {t('pages.review.change')}
    </a>
  );

  return (
    <LotLayout
      lot={lot}
      title={t('pages.review.title')}
      url={url}
      back={{ href: formUrl, label: t('pages.form.title') }}
    >
      <div class="tight review">
        <Stamp kind="pencil" icon="pencil">
          {t('pages.review.draft')}
        </Stamp>
        {tooLow && <Notice tone="danger">{t('pages.review.tooLow')}</Notice>}
        {earlier?.state === 'open' && (
          <Notice tone="caution">
            {t('pages.review.replaces', { amount: format.money(earlier.amountMinor, lot) })}
          </Notice>
        )}
        {!offer.phone && <Notice tone="caution">{t('pages.review.noPhone')}</Notice>}
        {mayHaveBid && (
          <div>
            <Notice tone="caution">{t('pages.review.noCookies')}</Notice>
            <FindLink lot={lot} look="plain" />
          </div>
        )}
        <OfferTable lot={lot} offer={offer} label={t('pages.review.offer')}>
          <TimeRow lot={lot} label={t('pages.review.validUntil')} atMs={offer.validUntilMs} />
        </OfferTable>
        {tooLow && change}
        <form class="tight" method="post" action={url}>
          <p class="note">
            {offer.validUntilMs < lot.deadlinesMs.bidding && `${t('pages.review.endsEarly')} `}
            {t('pages.review.terms')}
          </p>
          <button class={tooLow ? 'button' : 'button solid'} type="submit">
            {t(tooLow ? 'pages.review.placeAnyway' : 'pages.review.place')}
          </button>
          <input type="hidden" name="requestId" value={requestId} />
        </form>
        {!tooLow && change}
      </div>
    </LotLayout>
  );
}

/** What Back from a receipt shows. Sending the buyer on to the receipt would trap the Back button. */
export function AlreadyPlacedPage({ lot, draft, bid }: LotProps & { draft: Draft; bid: OwnBid }): VNode {
  const { t, link } = useVisit();
  const receiptUrl = link(paths.receipt(lot.token, bid.receiptToken));
  return (
    <LotLayout
      lot={lot}
      title={t('pages.form.title')}
      url={link(paths.review(lot.token), queryOf(draft))}
      back={{ href: receiptUrl, label: t('pages.receipt.title') }}
    >
      <div class="tight">
        <Stamp kind="recorded" icon="check">
          {t('pages.review.placed')}
        </Stamp>
        <p>{t('pages.review.placedText')}</p>
      </div>
      <OfferTable lot={lot} offer={bid} label={t('pages.receipt.amount')} />
      <a class="button solid" href={receiptUrl}>
        {t('pages.toReceipt')}
      </a>
    </LotLayout>
  );
}

/** With cookies off, another copy of this form has placed a bid. Its address is no proof of whose that bid is. */
export function FormUsedPage({ lot }: LotProps): VNode {
  const { t } = useVisit();
  return (
    <LotLayout lot={lot} title={t('pages.review.placed')}>
      <Notice tone="caution">{t('pages.review.formUsed')}</Notice>
      <FindLink lot={lot} look="solid" />
    </LotLayout>
  );
}
