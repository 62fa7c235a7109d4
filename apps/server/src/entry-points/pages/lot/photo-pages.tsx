import type { VNode } from 'preact';
import { paths } from '../shared/paths';
import { Icon } from '../ui/icon';
import { LotLayout, type LotProps } from '../ui/lot-parts';
import { Message } from '../ui/parts';
import { useVisit } from '../shared/visit';

// With scripts off, browsers ignore lazy loading. These counts are what bounds a visit's data.
const PHOTOS_BESIDE_LOT = 6;
const PHOTOS_PER_PAGE = 18;

export type PhotoProps = LotProps & { sackIds: string[] };

function Thumbnails({ lot, sackIds, from, count }: PhotoProps & { from: number; count: number }): VNode {
  const { t, link } = useVisit();
  if (sackIds.length === 0) return <p class="soft">{t('pages.photos.none')}</p>;
  return (
    <div class="tight">
      <ul class="photos">
        {sackIds.slice(from, from + count).map((sackId, at) => (
          <li>
            <a href={link(paths.photo(lot.token, sackId))}>
              <img
                loading="lazy"
                src={paths.photoCopy(lot.token, sackId, 'list')}
                width={160}
                height={160}
                alt={t('pages.photos.one', { place: from + at + 1, total: sackIds.length })}
              />
            </a>
          </li>
        ))}
      </ul>
      <p class="note">{t('pages.photos.note')}</p>
    </div>
  );
}

function Pager({ previous, next }: { previous?: string; next?: string }): VNode | null {
  const { t } = useVisit();
  if (!previous && !next) return null;
  const step = (href: string | undefined, ...content: (VNode | string)[]): VNode =>
    href ? (
      <a class="button" href={href}>
        {content}
      </a>
    ) : (
      <span class="button" aria-hidden="true">
        {content}
      </span>
    );
  return (
    <nav class="pair">
      {step(previous, <Icon name="back" />, t('pages.photos.previous'))}
      {step(next, t('pages.photos.next'), <Icon name="next" />)}
    </nav>
  );
}

export function PhotoSection({ lot, sackIds }: PhotoProps): VNode {
  const { t, link } = useVisit();
  return (
    <section class="tight">
      <h2>{t('pages.photos.title')}</h2>
      <Thumbnails lot={lot} sackIds={sackIds} from={0} count={PHOTOS_BESIDE_LOT} />
      {sackIds.length > PHOTOS_BESIDE_LOT && (
        <a class="button" href={link(paths.gallery(lot.token))}>
          {t('pages.photos.all', { total: sackIds.length })}
        </a>
      )}
    </section>
  );
}

export function GalleryPage({ lot, sackIds, page }: PhotoProps & { page: number }): VNode {
  const { t, link } = useVisit();
  const total = Math.max(1, Math.ceil(sackIds.length / PHOTOS_PER_PAGE));
  const place = Math.min(page, total);
  const pageLink = (to: number): string | undefined =>
    to >= 1 && to <= total ? link(paths.gallery(lot.token), { page: to }) : undefined;
  return (
    <LotLayout lot={lot} title={t('pages.photos.title')} wide>
      {total > 1 && <h2>{t('pages.photos.page', { place, total })}</h2>}
      <Thumbnails lot={lot} sackIds={sackIds} from={(place - 1) * PHOTOS_PER_PAGE} count={PHOTOS_PER_PAGE} />
      <Pager previous={pageLink(place - 1)} next={pageLink(place + 1)} />
    </LotLayout>
  );
}

export function PhotoPage({ lot, sackIds, sackId }: PhotoProps & { sackId: string }): VNode {
  const { t, link } = useVisit();
  const at = sackIds.indexOf(sackId);
  const title = t('pages.photos.one', { place: at + 1, total: sackIds.length });
  const photoLink = (id?: string): string | undefined => id && link(paths.photo(lot.token, id));
  return (
    <LotLayout lot={lot} title={title}>
      <div class="tight">
        <img class="print" src={paths.photoCopy(lot.token, sackId, 'screen')} alt={title} />
        <Pager previous={photoLink(sackIds[at - 1])} next={photoLink(sackIds[at + 1])} />
        <div>
          <a class="button plain" href={paths.photoCopy(lot.token, sackId, 'full')}>
            {t('pages.photos.full')}
          </a>
          <p class="note centred">{t('pages.photos.fullNote')}</p>
        </div>
      </div>
    </LotLayout>
  );
}

export function PhotoGonePage({ lot }: LotProps): VNode {
  const { t, link } = useVisit();
  return (
    <LotLayout lot={lot} title={t('pages.photos.goneTitle')} back={undefined}>
      <Message icon="search" text={t('pages.photos.goneText')} />
      <a class="button solid" href={link(paths.lot(lot.token))}>
        {t('pages.toLot')}
      </a>
    </LotLayout>
  );
}
