import { myWeight } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { openPage } from '../../parts/pool/pool-page';
import type { PoolViewProps } from '../../parts/pool/use-pool';
import { Button } from '../../ui';
import { useRecord } from './use-record';
import { WeightDialog } from './weight-dialog';
import { useWarningForMyWeight } from './weight-warning';

/** Takes the farmer's own weight as one total, and leads to the tally for those who weigh bag by bag. */
export function RecordDialog({
  pool,
  outbox,
  view,
  onClose,
}: PoolViewProps & { onClose(): void }): ReactElement {
  const { t } = useTexts();
  const isCorrection = myWeight(pool, outbox).recordedKg !== null;
  const openTally = (): void => {
    onClose();
    openPage(pool.id, 'tally');
  };
  return (
    <WeightDialog
      whose="mine"
      title={t(isCorrection ? 'delivery.mine.correct' : 'delivery.mine.record')}
      text={t(view.stage === 'settled' ? 'delivery.mine.afterSettlement' : 'delivery.mine.hint')}
      warningFor={useWarningForMyWeight(pool)}
      save={useRecord(view)}
      onClose={onClose}
    >
      <Button icon="sack" label={t('delivery.tally.title')} onPress={openTally} />
    </WeightDialog>
  );
}
