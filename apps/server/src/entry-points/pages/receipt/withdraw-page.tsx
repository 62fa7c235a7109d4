import { randomUUID } from 'node:crypto';
import type { VNode } from 'preact';
import { OfferLedger } from '../bid/offer';
import { paths } from '../shared/paths';
import { LotLayout } from '../ui/lot-parts';
import { useVisit } from '../shared/visit';
import type { BidProps } from './receipt-page';

export function WithdrawPage({ lot, bid }: BidProps): VNode {
  const { t, link } = useVisit();
  const back = { href: link(paths.receipt(lot.token, bid.receiptToken)), label: t('pages.receipt.title') };
  return (
    <LotLayout lot={lot} title={t('pages.withdraw.title')} back={back}>
      <OfferLedger lot={lot} offer={bid} label={t('pages.receipt.amount')} />
      <p>{t('pages.withdraw.text')}</p>
      <form class="tight" method="post" action={link(paths.withdraw(lot.token, bid.receiptToken))}>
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
