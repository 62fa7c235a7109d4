import type { PoolState } from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import { useMemo, type ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { boardLines } from '../../parts/pool/board';
import { entryOf } from '../../parts/pool/entry-rows';
import { openPage } from '../../parts/pool/pool-page';
import { usePoolNow } from '../../parts/pool/use-pool-now';
import { Row, Section } from '../../ui';
import { SellAgain } from './sell-again';

/** Links to the pool's pages that have something for this farmer so far. */
export function SalePages({ pool, view }: { pool: PoolState; view: PoolView }): ReactElement {
  const t = useT();
  const format = useFormat();
  const nowMs = usePoolNow(pool);
  const [top] = useMemo(() => boardLines(pool, nowMs), [pool, nowMs]);
  const { id, stage, myEntry, lot, myShare } = view;
  if (!myEntry) return <SellAgain view={view} />;
  const entry = entryOf(pool);
  return (
    <Section title={t('pool.pages')}>
      <Row
        icon="sack"
        label={t('pool.myEntry')}
        value={entry ? t('pool.entrySummary', { kg: format.kg(entry.qtyKg), grade: entry.grade }) : undefined}
        onPress={() => openPage(id, stage === 'seal' ? 'seal' : 'reveal')}
      />
      {(view.assignedSackIds.length > 0 || view.mySacks.length > 0) && (
        <Row
          icon="star"
          label={t('stages.grading')}
          note={stage === 'grading' ? undefined : t('grading.safety.open')}
          onPress={() => openPage(id, 'grade')}
        />
      )}
      {lot && (
        <Row
          icon="tag"
          label={t('bids.title')}
          {...((top?.status === 'open' || top?.status === 'accepted') && {
            note: t(top.status === 'open' ? 'bids.highest' : 'bids.status.accepted'),
            figure: format.money(top.bid.amountMinor, view),
          })}
          onPress={() => openPage(id, 'bids')}
        />
      )}
      {myShare && stage !== 'cancelled' && (
        <>
          <Row icon="truck" label={t('stages.delivery')} onPress={() => openPage(id, 'delivery')} />
          <Row icon="coins" label={t('share.title')} onPress={() => openPage(id, 'share')} />
        </>
      )}
      <SellAgain view={view} />
    </Section>
  );
}
