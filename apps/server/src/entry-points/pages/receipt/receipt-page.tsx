import type { VNode } from 'preact';
import type { Handover, OwnBid } from '../../../sale/views/receipt-view';
import { OfferTable } from '../bid/offer';
import { BidOutcome, type BidProps } from '../bid/own-bid';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { useVisit } from '../shared/visit';
import { Icon } from '../ui/icon';
import { LotLayout, TimeRow } from '../ui/lot-parts';
import { Code, Notice } from '../ui/parts';
import { BidAgain, draftQueryOf } from './bid-again';
import { Collecting } from './collecting';

export function Token({ bid }: { bid: OwnBid }): VNode {
  const { t } = useVisit();
  return (
    <section class="token tight">
      <h2>{t('pages.receipt.token')}</h2>
      <Code id="receipt-token" code={bid.receiptToken} group={4} />
      <p class="note">{t('pages.receipt.tokenNote')}</p>
    </section>
  );
}

function Actions({ lot, bid }: BidProps): VNode {
  const { t, link } = useVisit();
  const { state, receiptToken } = bid;
  const formUrl = link(paths.form(lot.token), draftQueryOf(bid));
  return (
    <div class="tight">
      {(state === 'open' || state === 'accepted') && (
        <a class="button solid" href={link(paths.receipt(lot.token, receiptToken))}>
          <Icon name="refresh" />
          {t('pages.checkAgain')}
        </a>
      )}
      {state === 'open' && (
        <>
          <a class="button" href={formUrl}>
            {t('pages.receipt.replace')}
          </a>
          <a class="button plain grave" href={link(paths.withdraw(lot.token, receiptToken))}>
            {t('pages.receipt.withdraw')}
          </a>
        </>
      )}
      {state === 'withdrawn' && lot.stage === 'bidding' && (
        <a class="button solid" href={formUrl}>
          {t('pages.receipt.again')}
        </a>
      )}
      <p class="note centred">{t('pages.receipt.asOf', { time: useFormat().zonedTime(lot.nowMs, lot) })}</p>
    </div>
  );
}

interface ReceiptProps extends BidProps {
  handover: Handover | null;
  /** The buyer came to withdraw a bid that had already closed. */
  tooLate?: boolean;
}

export function ReceiptPage({ lot, bid, handover, tooLate }: ReceiptProps): VNode {
  const { t } = useVisit();
  const { state } = bid;
  // A buyer who withdrew no longer means that price, so they go through the form.
  const mayRenew = lot.stage === 'bidding' && state !== 'open' && state !== 'withdrawn';
  return (
    <LotLayout lot={lot} title={t('pages.receipt.title')}>
      {tooLate && <Notice tone="danger">{t('pages.withdraw.tooLate')}</Notice>}
      <div class="tight">
        <BidOutcome lot={lot} bid={bid} />
      </div>
      {/* It stands first while the bid is open, so that nobody leaves without having seen it. */}
      {state === 'open' && <Token bid={bid} />}
      {handover && <Collecting lot={lot} bid={bid} handover={handover} />}
      {mayRenew && <BidAgain lot={lot} bid={bid} />}
      <OfferTable lot={lot} offer={bid} label={t(mayRenew ? 'pages.receipt.ended' : 'pages.receipt.amount')}>
        <TimeRow lot={lot} label={t('pages.receipt.placed')} atMs={Math.min(bid.placedAtMs, lot.nowMs)} />
        {(state === 'open' || state === 'expired') && (
          <TimeRow lot={lot} label={t('pages.review.validUntil')} atMs={bid.validUntilMs} />
        )}
      </OfferTable>
      {state !== 'open' && <Token bid={bid} />}
      <Actions lot={lot} bid={bid} />
    </LotLayout>
  );
}
