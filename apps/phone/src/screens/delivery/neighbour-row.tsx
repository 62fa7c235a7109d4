import { awaitsConfirmation, type MemberView } from '@crop-pool/core';
import { memo, type ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { SentStamp } from '../../parts/outbox/action-status';
import { nameOf } from '../../parts/pool/names';
import { Button, Row, Stamp, Text } from '../../ui';
import { tappableKg } from './confirm-dialog';

interface NeighbourRowProps {
  member: MemberView;
  /** The weight that this farmer vouched for, while it does not count yet. */
  sawKg: number | undefined;
  /** Whether that is still only on this phone. */
  waiting: boolean;
  /** Null once the pool has settled. */
  onConfirm: ((member: MemberView) => void) | null;
}

/** It never shows what the neighbour promised, so a short delivery looks like any other. */
export const NeighbourRow = memo(function NeighbourRow({
  member,
  sawKg,
  waiting,
  onConfirm,
}: NeighbourRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const alias = nameOf(t, member);
  const awaits = awaitsConfirmation(member);
  const { confirmedKg, recordedKg } = member;

  if (!onConfirm || (confirmedKg !== null && !awaits && (sawKg ?? confirmedKg) === confirmedKg)) {
    if (confirmedKg === null) return <Row label={alias} note={t('delivery.neighbours.neverConfirmed')} />;
    return (
      // A correction, too, can be confirmed before its record arrives.
      <Row
        label={alias}
        figure={format.kg(confirmedKg)}
        onPress={onConfirm ? () => onConfirm(member) : undefined}
      >
        <Stamp label={t('pool.stamps.confirmed')} />
      </Row>
    );
  }

  const tapKg = tappableKg(member);
  const kg = tapKg === null ? '' : format.kg(tapKg);
  const agreed = sawKg === recordedKg;
  const record = kg ? 'recorded' : awaits ? 'mustType' : 'noRecord';
  const way = kg ? 'confirm' : 'type';
  return (
    <Row
      label={alias}
      note={awaits || confirmedKg === null ? t(`delivery.neighbours.${record}`, { kg }) : undefined}
      end={
        !agreed && (
          <Button
            variant={awaits ? 'outline' : 'text'}
            icon={kg ? 'check' : 'pencil'}
            label={t(`delivery.neighbours.${way}`, { kg })}
            spokenLabel={t(`delivery.neighbours.${way}For`, { kg, alias })}
            onPress={() => onConfirm(member)}
          />
        )
      }
    >
      {sawKg !== undefined && (
        <>
          <Text variant="note">
            {t(`delivery.neighbours.${awaits && !agreed ? 'differs' : 'youSaw'}`, { kg: format.kg(sawKg) })}
          </Text>
          <SentStamp waiting={waiting} label={t('common.receivedByPool')} />
        </>
      )}
    </Row>
  );
});
