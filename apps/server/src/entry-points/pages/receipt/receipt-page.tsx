import { HOUR_MS, type BidStatus } from '@crop-pool/core';
import type { VNode } from 'preact';
import type { Catalogue } from '../../../foundation/texts/catalogue';
import { isTooLow, OfferLedger } from '../bid/offer';
import type { Handover, Lot, OwnBid } from '../../../sale/views/buyer-view';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { Icon } from '../ui/icon';
import { LotLayout, TimeRow, type LotProps } from '../ui/lot-parts';
import { Bar, Code, Figure, Notice, Stamp, type StampLook } from '../ui/parts';
import { useVisit } from '../shared/visit';

const STAMPS: Record<BidStatus | 'cancelled', StampLook> = {
  open: { kind: 'recorded', icon: 'tag' },
  accepted: { kind: 'recorded', icon: 'check' },
  expired: { kind: 'spent', icon: 'clock' },
  withdrawn: { kind: 'spent', icon: 'cross' },
  lapsed: { kind: 'spent', icon: 'sack' },
  passed_over: { kind: 'spent', icon: 'cross' },
  cancelled: { kind: 'spent', icon: 'block' },
};

function storyOf(lot: Lot, { status }: OwnBid): keyof Catalogue['pages']['receipt']['story'] {
  if (status === 'accepted' && lot.stage === 'settled') return 'settled';
  if (status === 'accepted' && lot.stage === 'cancelled') return 'undelivered';
  return status === 'passed_over' && lot.cancelReason === 'no_bid_accepted' ? 'unsold' : status;
}

export type BidProps = LotProps & { bid: OwnBid };

function Winnings({ lot, handover }: LotProps & { handover: Handover }): VNode {
  const { t } = useVisit();
  const format = useFormat();
  return (
    <>
      <section class="plate">
        <h2>{t('pages.receipt.handover')}</h2>
        <Code id="handover-code" code={handover.code} group={3} />
        <p class="note">{t('pages.receipt.handoverNote')}</p>
      </section>
      <div id="delivered">
        <div class="line">
          <span>
            {t(lot.stage === 'settled' ? 'pages.receipt.confirmedFinal' : 'pages.receipt.confirmed')}{' '}
            <small>{t('pages.receipt.ofPromised', { weight: format.kg(lot.totalKg) })}</small>
          </span>{' '}
          <Figure>{format.kg(handover.confirmedKg)}</Figure>
        </div>
        <Bar percent={Math.floor((100 * handover.confirmedKg) / lot.totalKg)} />
      </div>
    </>
  );
}

/** It stands first while the bid is open, so that nobody leaves without having seen it. */
function Token({ bid }: { bid: OwnBid }): VNode {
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
  const format = useFormat();
  const isOpen = bid.status === 'open';
  const formUrl = link(paths.form(lot.token), {
    minor: bid.amountMinor,
    label: bid.label,
    hours: (bid.validUntilMs - bid.placedAtMs) / HOUR_MS,
    kg: bid.lotKg,
    receipt: bid.receiptToken,
  });
  const time = `${format.dateTime(lot.nowMs, lot)} (${format.zoneName(lot.nowMs, lot)})`;
  return (
    <div class="tight">
      {(isOpen || (bid.status === 'accepted' && lot.stage === 'delivery')) && (
        <a class="button solid" href={link(paths.receipt(lot.token, bid.receiptToken))}>
          <Icon name="refresh" />
          {t('pages.checkAgain')}
        </a>
      )}
      {lot.stage === 'bidding' && (
        <a class={isOpen ? 'button' : 'button solid'} href={formUrl}>
          {t(isOpen ? 'pages.receipt.replace' : 'pages.receipt.again')}
        </a>
      )}
      {isOpen && (
        <a class="button plain grave" href={link(paths.withdraw(lot.token, bid.receiptToken))}>
          {t('pages.receipt.withdraw')}
        </a>
      )}
      <p class="note centred">{t('pages.receipt.asOf', { time })}</p>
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
  const story = storyOf(lot, bid);
  const status = story === 'undelivered' ? 'cancelled' : bid.status;
  return (
    <LotLayout lot={lot} title={t('pages.receipt.title')}>
      {tooLate && <Notice tone="danger">{t('pages.withdraw.tooLate')}</Notice>}
      <div class="tight">
        <Stamp {...STAMPS[status]}>{t(`pages.receipt.status.${status}`)}</Stamp>
        {status === 'open' && isTooLow(lot, bid) ? (
          <Notice tone="danger">{t('pages.review.tooLow')}</Notice>
        ) : (
          <p>{t(`pages.receipt.story.${story}`)}</p>
        )}
      </div>
      {status === 'open' && <Token bid={bid} />}
      {handover && <Winnings lot={lot} handover={handover} />}
      <OfferLedger lot={lot} offer={bid} label={t('pages.receipt.amount')}>
        <TimeRow lot={lot} label={t('pages.receipt.placed')} atMs={Math.min(bid.placedAtMs, lot.nowMs)} />
        {(status === 'open' || status === 'expired') && (
          <TimeRow lot={lot} label={t('pages.review.validUntil')} atMs={bid.validUntilMs} />
        )}
        {story === 'accepted' && (
          <TimeRow lot={lot} label={t('pages.lot.delivery')} atMs={lot.deadlinesMs.delivery} />
        )}
      </OfferLedger>
      {status !== 'open' && <Token bid={bid} />}
      <Actions lot={lot} bid={bid} />
    </LotLayout>
  );
}
