import type { VNode } from 'preact';
import { BidForm } from '../bid/bid-form';
import type { Draft } from '../bid/draft';
import { YourBid } from '../bid/own-bid';
import type { OwnBid } from '../../../sale/views/receipt-view';
import type { Grades } from '../../../sale/views/buyer-view';
import { useFormat } from '../shared/format';
import { Layout } from '../ui/layout';
import { LinkPreview } from '../ui/link-preview';
import { CollectionRows, FindLink, TimeRow } from '../ui/lot-parts';
import { Figure, Lead, Row } from '../ui/parts';
import { useVisit } from '../shared/visit';
import { GradeChart } from './grade-chart';
import { PhotoSection, type PhotoProps } from './photo-pages';

interface LotPageProps extends PhotoProps {
  grades: Grades;
  draft: Draft;
  bid: OwnBid | null;
}

export function LotPage({ lot, grades, sackIds, draft, bid }: LotPageProps): VNode {
  const { t } = useVisit();
  const format = useFormat();
  const formTitle = t(bid?.state === 'open' ? 'pages.form.replaceTitle' : 'pages.lot.toForm');
  return (
    <Layout title={lot.crop} context={t('pages.lot.context')} head={<LinkPreview lot={lot} />} wide>
      {bid && <YourBid lot={lot} bid={bid} />}
      <div class="split stack">
        <div class="stack">
          <section class="tight">
            <Lead
              label={t('pages.lot.weight')}
              figure={format.kg(lot.totalKg)}
              note={t('pages.lot.weightNote')}
            />
            <dl>
              {lot.bagKg && (
                <Row label={t('pages.lot.inBags', { weight: format.kg(lot.bagKg) })}>
                  <Figure>{format.bags(lot.totalKg, lot.bagKg)}</Figure>
                </Row>
              )}
              <Row label={t('pages.lot.farmers')}>
                <Figure>{format.count(grades.farmerCount)}</Figure>
              </Row>
              <CollectionRows lot={lot} />
              <TimeRow lot={lot} label={t('pages.lot.closes')} atMs={lot.deadlinesMs.bidding} />
              <TimeRow lot={lot} label={t('pages.lot.delivery')} atMs={lot.deadlinesMs.delivery} />
            </dl>
            <p class="note">{t('pages.lot.closesNote')}</p>
            <a class="button jump" href="#bid">
              {formTitle}
            </a>
          </section>
          <GradeChart grades={grades} />
          <PhotoSection lot={lot} sackIds={sackIds} />
        </div>
        <section class="aside" id="bid">
          <div class="stack">
            <div>
              <h2>{formTitle}</h2>
              <p class="soft">{t('pages.form.intro')}</p>
            </div>
            <BidForm lot={lot} draft={draft} />
            {!bid && <FindLink lot={lot} look="plain" />}
          </div>
        </section>
      </div>
    </Layout>
  );
}
