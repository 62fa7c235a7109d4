import { differingConfirmation, myWeight } from '@crop-pool/client';
import { awaitsConfirmation, isUnusuallyHeavy, type PoolView } from '@crop-pool/core';
import type { ReactElement, ReactNode } from 'react';
import { useAction, useFormat, useT } from '../../hooks';
import { SentStamp } from '../../parts/outbox/action-status';
import { entryOf } from '../../parts/pool/entry-rows';
import { nameOf } from '../../parts/pool/names';
import { Button, FieldError, Initial, Row, Section, Stamp, Text } from '../../ui';
import { useRecord } from './use-record';
import type { WeighingProps } from './weighing-route';

/** The children follow the weights. */
export function MyWeight({
  pool,
  outbox,
  view,
  children,
}: WeighingProps & { children: ReactNode }): ReactElement {
  const t = useT();
  const format = useFormat();
  const weight = myWeight(pool, outbox);
  const { recordedKg, confirmedKg, waiting } = weight;
  const promisedKg = entryOf(pool)?.qtyKg;
  const seen = differingConfirmation(pool, outbox);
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
          <SentStamp waiting={waiting} label={t('common.receivedByPool')} />
          {!seen && awaitsConfirmation(weight) && <Text variant="note">{t(`delivery.mine.${outlook}`)}</Text>}
        </Row>
      )}
      {seen && <SeenRow view={view} seen={seen} hasRecord={recordedKg !== null} />}
      {children}
    </Section>
  );
}

interface SeenRowProps {
  view: PoolView;
  seen: PoolView['seenByOthers'][number];
  hasRecord: boolean;
}

/** A neighbour's figure for the farmer's crop. One tap records the same, unless it is so heavy that it must be typed. */
function SeenRow({ view, seen: { seat, deliveredKg }, hasRecord }: SeenRowProps): ReactElement {
  const t = useT();
  const kg = useFormat().kg(deliveredKg);
  const record = useAction(useRecord(view));
  const alias = view.members.find((member) => member.seat === seat)?.alias ?? null;
  return (
    <Row
      start={<Initial name={alias} size={24} />}
      label={t('delivery.mine.seen', { alias: nameOf(t, { alias, seat }) })}
      figure={kg}
    >
      {hasRecord && (
        <Text variant="note" color="caution">
          {t('delivery.mine.differs')}
        </Text>
      )}
      {!isUnusuallyHeavy(deliveredKg, view.myEntry?.qtyKg ?? 0) && (
        <Button
          variant="outline"
          icon="check"
          label={t('delivery.mine.agree', { kg })}
          busy={record.busy}
          onPress={() => record.run(deliveredKg)}
        />
      )}
      <FieldError error={record.error} />
    </Row>
  );
}
