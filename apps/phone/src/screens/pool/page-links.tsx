import { useMemo, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { boardLines } from '../../parts/pool/board';
import { entryOf } from '../../parts/pool/entry-rows';
import { openPage } from '../../parts/pool/pool-page';
import type { PoolViewProps } from '../../parts/pool/use-pool';
import { Column, Fold, Row, space } from '../../ui';
import { GradeMix } from './grade-mix';

/** Links to the pool's pages that have something for this farmer so far. */
export function PageLinks({ pool, view, standing, nowMs }: PoolViewProps): ReactElement | false {
  const { t, format } = useTexts();
  const { stage, sees, may } = standing;
  const [top] = useMemo(() => boardLines(pool, nowMs), [pool, nowMs]);
  const { id, lot } = view;
  const entry = entryOf(pool);
  const entryRow = sees.entry && (
    <Row
      icon="sack"
      label={t('pool.myEntry')}
      value={entry ? t('pool.entrySummary', { kg: format.kg(entry.qtyKg), grade: entry.grade }) : undefined}
      onPress={() => openPage(id, may.seal ? 'seal' : 'reveal')}
    />
  );
  if (!sees.grade && !sees.bids && !sees.delivery) return entryRow;
  return (
    <Fold icon="sack" label={t('pool.pages')}>
      {entryRow}
      {sees.grade && (
        <Row
          icon="star"
          label={t('stages.grading')}
          note={stage === 'grading' ? undefined : t('grading.safety.open')}
          onPress={() => openPage(id, 'grade')}
        />
      )}
      {sees.bids && (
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
      {sees.delivery && (
        <Row icon="truck" label={t('stages.delivery')} onPress={() => openPage(id, 'delivery')} />
      )}
      {sees.share && <Row icon="coins" label={t('share.title')} onPress={() => openPage(id, 'share')} />}
      {lot && (
        <Column style={{ paddingVertical: space.lg }}>
          <GradeMix lot={lot} />
        </Column>
      )}
    </Fold>
  );
}
