import type { VNode } from 'preact';
import type { BidState, OwnBid } from '../../../sale/views/receipt-view';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { useVisit } from '../shared/visit';
import type { LotProps } from '../ui/lot-parts';
import { Lead, Notice, Stamp, type StampLook } from '../ui/parts';
import { isTooLow } from './offer';

export type BidProps = LotProps & { bid: OwnBid };

const STAMPS: Record<BidState, StampLook> = {
  open: { kind: 'recorded', icon: 'tag' },
  accepted: { kind: 'recorded', icon: 'check' },
  settled: { kind: 'recorded', icon: 'check' },
  cancelled: { kind: 'spent', icon: 'block' },
  released: { kind: 'spent', icon: 'block' },
  expired: { kind: 'spent', icon: 'clock' },
  withdrawn: { kind: 'spent', icon: 'cross' },
  lapsed: { kind: 'spent', icon: 'sack' },
  pushed_out: { kind: 'spent', icon: 'tag' },
  passed_over: { kind: 'spent', icon: 'cross' },
  not_chosen: { kind: 'spent', icon: 'cross' },
};

/** The stamp, and a sentence on what has become of the bid. */
export function BidOutcome({ lot, bid }: BidProps): VNode {
  const { t } = useVisit();
  const { state } = bid;
  const word = state === 'settled' ? 'accepted' : state === 'not_chosen' ? 'passed_over' : state;
  return (
    <>
      <Stamp {...STAMPS[state]}>{t(`pages.receipt.status.${word}`)}</Stamp>
      {state === 'open' && isTooLow(lot, bid) ? (
        <Notice tone="danger">{t('pages.review.tooLow')}</Notice>
      ) : (
        <p>
          {t(`pages.receipt.story.${state}`)}{' '}
          {state !== 'open' && lot.stage === 'bidding' && <b>{t('pages.receipt.biddingOpen')}</b>}
        </p>
      )}
    </>
  );
}

/** Leads the lot's page for a reader who has bid. */
export function YourBid({ lot, bid }: BidProps): VNode {
  const { t, link, carriesReceipt } = useVisit();
  return (
    <section class="tight own" id="own-bid">
      <Lead label={t('pages.receipt.amount')} figure={useFormat().money(bid.amountMinor, lot)} />
      <BidOutcome lot={lot} bid={bid} />
      {carriesReceipt && <Notice tone="caution">{t('pages.receipt.privateAddress')}</Notice>}
      <div class="pair">
        <a class="button solid" href={link(paths.receipt(lot.token, bid.receiptToken))}>
          {t('pages.toReceipt')}
        </a>
        <a class="button plain" href={link(paths.forget(lot.token, bid.receiptToken))}>
          {t('pages.forget.link')}
        </a>
      </div>
    </section>
  );
}
