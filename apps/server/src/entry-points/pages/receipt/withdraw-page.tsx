import { randomUUID } from 'node:crypto';
import type { VNode } from 'preact';
import { OfferTable } from '../bid/offer';
import type { BidProps } from '../bid/own-bid';
import { paths } from '../shared/paths';
import { LotLayout } from '../ui/lot-parts';
import { Notice } from '../ui/parts';
import { useVisit } from '../shared/visit';

interface WithdrawProps extends BidProps {
  /** The buyer came to withdraw an earlier bid, which this one has replaced. */
  isNewer: boolean;
}

export function WithdrawPage({ lot, bid, isNewer }: WithdrawProps): VNode {
  const { t, link } = useVisit();
  const back = { href: link(paths.receipt(lot.token, bid.receiptToken)), label: t('pages.receipt.title') };
  return (
    <LotLayout lot={lot} title={t('pages.withdraw.title')} back={back}>
      {isNewer && <Notice tone="danger">{t('pages.withdraw.newer')}</Notice>}
      <OfferTable lot={lot} offer={bid} label={t('pages.receipt.amount')} />
      <p>{t('pages.withdraw.text')}</p>
      <form
        class="tight"
        method="post"
        action={link(paths.withdraw(lot.token, bid.receiptToken), { placed: bid.placedAtMs })}
      >
        <button class="button solid grave" type="submit">
          {t('pages.withdraw.confirm')}
        </button>
        <a class="button" href={back.href}>
          {t('pages.withdraw.keep')}
        </a>
        <input type="hidden" name="requestId" value={randomUUID()} />
      </form>
    </LotLayout>
  );
}
