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

export function FindLink({ lot, look }: LotProps & { look: 'plain' | 'solid' }): VNode {
  const { t, link } = useVisit();
  return (
    <a class={`button ${look}`} href={link(paths.find(lot.token))}>
      {t('pages.find.link')}
    </a>
  );
}
