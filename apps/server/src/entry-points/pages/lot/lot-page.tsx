import type { VNode } from 'preact';
import { BidForm } from '../bid/bid-form';
import type { Draft } from '../bid/draft';
import type { Grades } from '../../../sale/views/buyer-view';
import { useFormat } from '../shared/format';
import { Layout } from '../ui/layout';
import { FindLink, TimeRow } from '../ui/lot-parts';
import { Figure, Lead, Row } from '../ui/parts';
import { useVisit } from '../shared/visit';
import { GradeChart } from './grade-chart';
import { PhotoSection, type PhotoProps } from './photo-pages';

export function LotPage({
  lot,
  grades,
  sackIds,
  draft,
}: PhotoProps & { grades: Grades; draft: Draft }): VNode {
  const { t } = useVisit();
  const format = useFormat();
  return (
    <Layout title={lot.crop} context={t('pages.lot.context')} wide>
      <div class="split stack">
        <div class="stack">
          <section class="tight">
            <Lead
              label={t('pages.lot.weight')}
              figure={format.kg(lot.totalKg)}
              note={t('pages.lot.weightNote')}
            />
            <dl>
              <Row label={t('pages.lot.sacks')} note={t('pages.lot.sacksNote')}>
                <Figure>{format.count(grades.sackCount)}</Figure>
              </Row>
              <TimeRow lot={lot} label={t('pages.lot.closes')} atMs={lot.deadlinesMs.bidding} />
              <TimeRow lot={lot} label={t('pages.lot.delivery')} atMs={lot.deadlinesMs.delivery} />
            </dl>
            <p class="note">{t('pages.lot.closesNote')}</p>
            <a class="button jump" href="#bid">
              {t('pages.lot.toForm')}
            </a>
          </section>
          <GradeChart grades={grades} />
          <PhotoSection lot={lot} sackIds={sackIds} />
        </div>
        <section class="aside" id="bid">
          <div class="stack">
            <div>
              <h2>{t('pages.form.title')}</h2>
              <p class="soft">{t('pages.form.intro')}</p>
            </div>
            <BidForm lot={lot} draft={draft} />
            <FindLink lot={lot} look="plain" />
          </div>
        </section>
      </div>
    </Layout>
  );
}
