import type { PoolState, ViewBeforeRestore } from '@crop-pool/client';
import { payoutSheet } from '@crop-pool/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFarmerState, useT } from '../../hooks';
import { KeptFigure } from '../../parts/payout/kept-figure';
import { Button, Column, Empty, Notice, Screen, space } from '../../ui';
import { PapersDialog } from './papers-dialog';
import { SheetList } from './sheet-list';

/** The statement and sheet as this phone last saw them before the server was restored. The pool itself may be gone. */
export function EarlierSheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const before = useFarmerState(({ beforeRestore }) =>
    Object.hasOwn(beforeRestore, id) ? beforeRestore[id] : undefined,
  );
  return before ? <EarlierSheet {...before} /> : <Redirect href={`/pool/${id}`} />;
}

function EarlierSheet({ view, checkedAtMs }: ViewBeforeRestore): ReactElement {
  const t = useT();
  const [showsPapers, setShowsPapers] = useState(false);
  const isLost = useFarmerState(({ pools }) => !(view.id in pools));
  const sheet = payoutSheet(view);
  if (!sheet || !view.lot) {
    return (
      <Screen title={view.crop}>
        <Empty
          icon="warning"
          title={t('restore.title')}
          text={t(isLost ? 'restore.lostPool' : 'restore.resending')}
        />
      </Screen>
    );
  }

  const pool: PoolState = {
    id: view.id,
    terms: view,
    view,
    checkedAtMs,
    lastCheck: 'none',
    skippedProposals: [],
    opening: null,
  };
  const sale = { pool, outbox: [], view, lot: view.lot, sheet, own: sheet };
  const header = (
    <Column gap="lg" style={{ paddingTop: space.lg }}>
      <Notice title={t('restore.title')} text={t(isLost ? 'restore.lostPool' : 'restore.keptSheet')} />
      <KeptFigure {...sale} />
    </Column>
  );
  return (
    <Screen
      title={t('restore.earlierSheet')}
      subtitle={view.crop}
      scroll={false}
      action={<Button icon="share" label={t('payday.papers')} onPress={() => setShowsPapers(true)} />}
    >
      <SheetList {...sale} header={header} />
      {showsPapers && <PapersDialog {...sale} onClose={() => setShowsPapers(false)} />}
    </Screen>
  );
}
