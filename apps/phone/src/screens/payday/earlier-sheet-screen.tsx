import type { ViewBeforeRestore } from '@crop-pool/client';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFarmerState, useTexts } from '../../hooks';
import { KeptFigure } from '../../parts/payout/kept-figure';
import { payoutOf } from '../../parts/payout/payout';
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
  const { t } = useTexts();
  const [showsPapers, setShowsPapers] = useState(false);
  const isLost = useFarmerState(({ pools }) => !(view.id in pools));
  const payout = payoutOf(useTexts(), view, checkedAtMs);
  if (!payout) {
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

  const header = (
    <Column gap="lg" style={{ paddingTop: space.lg }}>
      <Notice title={t('restore.title')} text={t(isLost ? 'restore.lostPool' : 'restore.keptSheet')} />
      <KeptFigure {...payout} />
    </Column>
  );
  return (
    <Screen
      title={t('restore.earlierSheet')}
      subtitle={view.crop}
      scroll={false}
      action={<Button icon="share" label={t('payday.papers')} onPress={() => setShowsPapers(true)} />}
    >
      <SheetList {...payout} header={header} />
      {showsPapers && <PapersDialog {...payout} onClose={() => setShowsPapers(false)} />}
    </Screen>
  );
}
