import { myWeight } from '@crop-pool/client';
import { awaitsConfirmation } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { SentStamp } from '../../parts/outbox/action-status';
import type { LotProps } from '../../parts/pool/pool-route';
import { Row, Section, Stamp, Text } from '../../ui';

/** `onCorrect` is null once records are closed. */
export function MyWeight({
  pool,
  outbox,
  view,
  onCorrect,
}: LotProps & { onCorrect: (() => void) | null }): ReactElement {
  const t = useT();
  const format = useFormat();
  const weight = myWeight(pool, outbox);
  const { recordedKg, confirmedKg, waiting } = weight;
  const outlook =
    view.stage === 'settled' ? 'neverConfirmed' : confirmedKg === null ? 'waiting' : 'correcting';
  return (
    <Section title={t('delivery.mine.title')}>
      <Row icon="sack" label={t('delivery.mine.promised')} figure={format.kg(view.myEntry?.qtyKg ?? 0)} />
      {confirmedKg !== null && (
        <Row icon="scale" label={t('delivery.mine.confirmed')} figure={format.kg(confirmedKg)}>
          <Stamp label={t('pool.stamps.confirmed')} />
        </Row>
      )}
      {recordedKg !== null && (awaitsConfirmation(weight) || waiting) && (
        <Row icon="pencil" label={t('delivery.mine.recorded')} figure={format.kg(recordedKg)}>
          <SentStamp waiting={waiting} label={t('common.receivedByPool')} />
          <Text variant="note">{t(`delivery.mine.${outlook}`)}</Text>
        </Row>
      )}
      {recordedKg !== null && onCorrect && (
        <Row icon="refresh" label={t('delivery.mine.correct')} onPress={onCorrect} />
      )}
    </Section>
  );
}
