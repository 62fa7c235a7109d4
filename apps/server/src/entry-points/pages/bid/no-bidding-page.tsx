import { isBefore, type CancelReason } from '@crop-pool/core';
import type { ParseKeys } from 'i18next';
import type { VNode } from 'preact';
import type { OwnBid } from '../../../sale/views/receipt-view';
import { paths } from '../shared/paths';
import { Icon } from '../ui/icon';
import { Layout } from '../ui/layout';
import { LinkPreview } from '../ui/link-preview';
import { CollectionRows, FindLink, TimeRow, type LotProps } from '../ui/lot-parts';
import { Message, Notice } from '../ui/parts';
import { useVisit } from '../shared/visit';
import { YourBid } from './own-bid';

const CANCEL_TEXTS = {
  no_entries: 'pages.cancelled.tooFew',
  too_few_revealed: 'pages.cancelled.tooFew',
  too_few_left: 'pages.cancelled.tooFew',
  no_bid_accepted: 'pages.cancelled.unsold',
  nothing_delivered: 'pages.cancelled.nothingDelivered',
} as const satisfies Record<CancelReason, ParseKeys>;

function Waiting({ lot }: LotProps): VNode {
  const { t, link } = useVisit();
  return (
    <>
      <Message icon="clock" title={t('pages.waiting.title')} text={t('pages.waiting.text')} />
      <dl>
        <TimeRow lot={lot} label={t('pages.waiting.opens')} atMs={lot.deadlinesMs.grading} />
        <TimeRow lot={lot} label={t('pages.lot.closes')} atMs={lot.deadlinesMs.bidding} />
        <CollectionRows lot={lot} />
      </dl>
      <a class="button" href={link(paths.lot(lot.token))}>
        <Icon name="refresh" />
        {t('pages.checkAgain')}
      </a>
    </>
  );
}

interface NoBiddingProps extends LotProps {
  /** The buyer came with a bid, and must hear that it does not count. */
  refusedBid?: boolean;
  bid?: OwnBid | null;
}

function Ended({ lot }: LotProps): VNode {
  const { t } = useVisit();
  const hadBidding = lot.totalKg > 0;
  return (
    <>
      {lot.cancelReason ? (
        <Message icon="block" title={t('pages.cancelled.title')} text={t(CANCEL_TEXTS[lot.cancelReason])} />
      ) : (
        <Message icon="lock" title={t('pages.closed.title')} text={t('pages.closed.sold')} />
      )}
      {hadBidding && <FindLink lot={lot} look="solid" />}
    </>
  );
}

/** What the link shows at any stage but bidding: the crop and the reader's own bid, and no figure of the lot. */
export function NoBiddingPage({ lot, refusedBid, bid }: NoBiddingProps): VNode {
  const { t } = useVisit();
  return (
    <Layout title={lot.crop} context={t('pages.lot.context')} head={<LinkPreview lot={lot} />}>
      {refusedBid && <Notice tone="danger">{t('pages.closed.notPlaced')}</Notice>}
      {bid ? (
        <YourBid lot={lot} bid={bid} />
      ) : isBefore(lot.stage, 'bidding') ? (
        <Waiting lot={lot} />
      ) : (
        <Ended lot={lot} />
      )}
    </Layout>
  );
}
