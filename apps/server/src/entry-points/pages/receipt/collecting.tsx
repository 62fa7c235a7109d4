import type { VNode } from 'preact';
import type { Handover } from '../../../sale/views/receipt-view';
import { PhoneNumber } from '../bid/offer';
import type { BidProps } from '../bid/own-bid';
import { useFormat } from '../shared/format';
import { useVisit } from '../shared/visit';
import { CollectionRows, TimeRow } from '../ui/lot-parts';
import { Bar, Code, Figure, Notice, Row } from '../ui/parts';

function NextSteps({ lot, bid }: BidProps): VNode {
  const { t } = useVisit();
  return (
    <section class="tight" id="next">
      <h2>{t('pages.receipt.next')}</h2>
      {!bid.phone && <Notice tone="caution">{t('pages.receipt.youCall')}</Notice>}
      <dl>
        {bid.phone && (
          <Row label={t('pages.receipt.farmersCall')}>
            <PhoneNumber phone={bid.phone} />
          </Row>
        )}
        <CollectionRows lot={lot} />
        <TimeRow lot={lot} label={t('pages.lot.delivery')} atMs={lot.deadlinesMs.delivery} />
      </dl>
    </section>
  );
}

/** The winner's part of a receipt: what happens next, the handover code, and how much has been weighed. */
export function Collecting({ lot, bid, handover }: BidProps & { handover: Handover }): VNode {
  const { t } = useVisit();
  const { kg } = useFormat();
  const isFinal = bid.state === 'settled';
  return (
    <>
      {lot.totalKg !== bid.lotKg && (
        <Notice tone="caution">
          {t('pages.receipt.lotShrank', { before: kg(bid.lotKg), now: kg(lot.totalKg) })}
        </Notice>
      )}
      {!isFinal && <NextSteps lot={lot} bid={bid} />}
      <section class="plate">
        <h2>{t('pages.receipt.handover')}</h2>
        <Code id="handover-code" code={handover.code} />
        <p class="note">{t('pages.receipt.handoverNote')}</p>
      </section>
      <div id="delivered">
        <div class="line">
          <span>
            {t(isFinal ? 'pages.receipt.confirmedFinal' : 'pages.receipt.confirmed')}{' '}
            <small>{t('pages.receipt.ofPromised', { weight: kg(bid.lotKg) })}</small>
          </span>{' '}
          <Figure>{kg(handover.confirmedKg)}</Figure>
        </div>
        <Bar percent={Math.floor((100 * handover.confirmedKg) / bid.lotKg)} />
        {!isFinal && <p class="note">{t('pages.receipt.roundedDown')}</p>}
      </div>
    </>
  );
}
