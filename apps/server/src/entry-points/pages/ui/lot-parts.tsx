import type { VNode } from 'preact';
import type { Lot } from '../../../sale/views/buyer-view';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { useVisit } from '../shared/visit';
import { Layout, type LayoutProps } from './layout';
import { Row } from './parts';

export interface LotProps {
  lot: Lot;
}

/** A page one step away from the lot. */
export function LotLayout({ lot, ...layout }: LotProps & LayoutProps): VNode {
  const { t, link } = useVisit();
  const back = { href: link(paths.lot(lot.token)), label: t('pages.toLot') };
  return <Layout back={back} context={<bdi>{lot.crop}</bdi>} {...layout} />;
}

/** A time with its zone and how far off it is, since nothing on the page can count down. */
export function TimeRow({ lot, label, atMs }: LotProps & { label: string; atMs: number }): VNode {
  const format = useFormat();
  return (
    <Row label={label} note={format.distance(atMs - lot.nowMs)} wordy>
      <time dateTime={new Date(atMs).toISOString()}>
        {format.dateTime(atMs, lot)} <small>{format.zoneName(atMs, lot)}</small>
      </time>
    </Row>
  );
}

/** Where the lot changes hands and who carries it, as far as the terms say. */
export function CollectionRows({ lot: { collectionPlace, collection } }: LotProps): VNode {
  const { t } = useVisit();
  return (
    <>
      {collectionPlace && (
        <Row label={t('pages.lot.place')} wordy>
          <bdi class="strong">{collectionPlace}</bdi>
        </Row>
      )}
      {collection && (
        <Row label={t('pages.lot.transport')} wordy>
          <b>{t(`pages.lot.collection.${collection}`)}</b>
        </Row>
      )}
    </>
  );
}

export function FindLink({ lot, look }: LotProps & { look: 'plain' | 'solid' }): VNode {
  const { t, link } = useVisit();
  return (
    <a class={`button ${look}`} href={link(paths.find(lot.token))}>
      {t('pages.find.link')}
    </a>
  );
}
