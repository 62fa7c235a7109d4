import { differingConfirmation, myWeight } from '@crop-pool/client';
import { awaitsConfirmation, isUnusuallyHeavy, type PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { SentStamp } from '../../parts/outbox/action-status';
import { entryOf } from '../../parts/pool/entry-rows';
import type { PoolViewProps } from '../../parts/pool/use-pool';
import { ActionButton, Row, Section, Stamp, Text } from '../../ui';
import { SeenRow } from './seen-row';
import { useNeighboursOnPhone } from './use-neighbours-on-phone';
import { useRecord } from './use-record';

interface MyWeightProps extends PoolViewProps {
  /** Null while there is nothing to correct, and once it is too late. */
  onCorrect: (() => void) | null;
}

export function MyWeight({ pool, outbox, view, onCorrect }: MyWeightProps): ReactElement {
  const { t, format } = useTexts();
  const weight = myWeight(pool, outbox);
  const { recordedKg, confirmedKg, waiting } = weight;
  const promisedKg = entryOf(pool)?.qtyKg;
  const seen = differingConfirmation(pool, outbox);
  const seenHere = useNeighboursOnPhone(view).flatMap(({ member, unsentKg }) =>
    unsentKg === undefined ? [] : { member, kg: unsentKg },
  );
  const isUnseen = awaitsConfirmation(weight) && !seen && seenHere.length === 0;
  const outlook = view.stage === 'settled' ? 'notCounted' : confirmedKg === null ? 'waiting' : 'correcting';
  const amount = (kg: number): { figure: string; note?: string } => ({
    figure: format.kg(kg),
    note: view.bagKg && kg > 0 ? format.bags(kg, view.bagKg) : undefined,
  });
  return (
    <Section title={t('delivery.mine.title')}>
      {promisedKg !== undefined && recordedKg === null && (
        <Row icon="sack" label={t('delivery.mine.promised')} {...amount(promisedKg)} />
      )}
      {confirmedKg !== null && (
        <Row icon="scale" label={t('delivery.mine.confirmed')} {...amount(confirmedKg)}>
          <Stamp label={t('pool.stamps.confirmed')} />
        </Row>
      )}
      {recordedKg !== null && (awaitsConfirmation(weight) || waiting) && (
        <Row icon="pencil" label={t('delivery.mine.recorded')} {...amount(recordedKg)}>
          <SentStamp waiting={waiting} />
          {isUnseen && <Text variant="note">{t(`delivery.mine.${outlook}`)}</Text>}
        </Row>
      )}
      {seen && <DifferingWeight view={view} seen={seen} hasRecord={recordedKg !== null} />}
      {seenHere.map(({ member, kg }) => (
        <SeenRow key={member.seat} by={member} kg={kg}>
          <SentStamp waiting />
        </SeenRow>
      ))}
      {onCorrect && <Row icon="refresh" label={t('delivery.mine.correct')} onPress={onCorrect} />}
    </Section>
  );
}

interface DifferingWeightProps {
  view: PoolView;
  seen: PoolView['seenByOthers'][number];
  hasRecord: boolean;
}

/** One tap records the neighbour's figure, unless it is so heavy that it must be typed. */
function DifferingWeight({
  view,
  seen: { seat, deliveredKg },
  hasRecord,
}: DifferingWeightProps): ReactElement {
  const { t, format } = useTexts();
  const kg = format.kg(deliveredKg);
  const record = useRecord(view);
  const alias = view.members.find((member) => member.seat === seat)?.alias ?? null;
  return (
    <SeenRow by={{ alias, seat }} kg={deliveredKg}>
      {hasRecord && (
        <Text variant="note" color="caution">
          {t('delivery.mine.differs')}
        </Text>
      )}
      {!isUnusuallyHeavy(deliveredKg, view.myEntry?.qtyKg ?? 0) && (
        <ActionButton
          icon="check"
          label={t('delivery.mine.agree', { kg })}
          onPress={() => record(deliveredKg)}
        />
      )}
    </SeenRow>
  );
}
