import { isBefore } from '@crop-pool/core';
import type { VNode } from 'preact';
import { useFormat } from '../shared/format';
import { useVisit } from '../shared/visit';
import type { LotProps } from './lot-parts';

/** What a chat shows under the buyer link. It says no more than the page does at this stage, and nothing of a bid. */
export function LinkPreview({ lot }: LotProps): VNode {
  const { t } = useVisit();
  const format = useFormat();
  const { stage, totalKg, bagKg } = lot;
  const title = [lot.crop];
  if (stage === 'bidding') title.push(format.kg(totalKg));
  if (stage === 'bidding' && bagKg) title.push(format.bags(totalKg, bagKg));
  const description = isBefore(stage, 'delivery')
    ? [lot.collectionPlace, `${t('pages.lot.closes')}: ${format.zonedTime(lot.deadlinesMs.bidding, lot)}`]
    : [t('pages.closed.title')];
  return (
    <>
      <meta property="og:title" content={title.join(' · ')} />
      <meta property="og:description" content={description.filter(Boolean).join(' · ')} />
    </>
  );
}
