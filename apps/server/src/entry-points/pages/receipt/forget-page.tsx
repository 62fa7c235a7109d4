import type { VNode } from 'preact';
import type { BidProps } from '../bid/own-bid';
import { paths } from '../shared/paths';
import { useVisit } from '../shared/visit';
import { LotLayout } from '../ui/lot-parts';
import { Token } from './receipt-page';

/** Shows the token once more, since it is the only way back afterwards. */
export function ForgetPage({ lot, bid }: BidProps): VNode {
  const { t, link } = useVisit();
  return (
    <LotLayout lot={lot} title={t('pages.forget.title')}>
      <p>{t('pages.forget.text')}</p>
      <Token bid={bid} />
      <form method="post" action={link(paths.forget(lot.token, bid.receiptToken))}>
        <button class="button solid" type="submit">
          {t('pages.forget.confirm')}
        </button>
      </form>
    </LotLayout>
  );
}
