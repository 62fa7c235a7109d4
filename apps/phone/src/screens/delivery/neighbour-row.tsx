import type { MyConfirmation } from '@crop-pool/client';
import { awaitsConfirmation, isAgreed, type MemberView } from '@crop-pool/core';
import { memo, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { SentStamp } from '../../parts/outbox/action-status';
import { nameOf } from '../../parts/pool/names';
import { Button, Initial, Row, Stamp, Text } from '../../ui';
import { tappableKg } from './confirm-dialog';

interface NeighbourRowProps {
  member: MemberView;
  /** What this farmer said they saw, where the record does not match it yet. */
  saw: MyConfirmation | undefined;
  bagKg: number | null;
  settled: boolean;
  /** Null once no confirmation is taken any more. */
  onConfirm: ((member: MemberView) => void) | null;
}

/** It never shows what the neighbour promised, so a short delivery looks like any other. */
export const NeighbourRow = memo(function NeighbourRow(props: NeighbourRowProps): ReactElement {
  const { member, saw, settled, onConfirm } = props;
  const isOpen = !isAgreed(member) || (saw !== undefined && saw.kg !== member.confirmedKg);
  return onConfirm && isOpen && !settled ? (
    <OpenWeight member={member} saw={saw} onConfirm={onConfirm} />
  ) : (
    <CountedWeight {...props} />
  );
});

/** It can still be pressed, because a correction too can be confirmed before its record arrives. */
function CountedWeight({ member, saw, bagKg, onConfirm }: NeighbourRowProps): ReactElement {
  const { t, format } = useTexts();
  const { confirmedKg } = member;
  const bags = bagKg && confirmedKg ? format.bags(confirmedKg, bagKg) : undefined;
  return (
    <Row
      start={<Initial name={member.alias} />}
      label={nameOf(t, member)}
      note={confirmedKg === null ? t('delivery.neighbours.neverConfirmed') : bags}
      figure={confirmedKg === null ? undefined : format.kg(confirmedKg)}
      onPress={onConfirm ? () => onConfirm(member) : undefined}
    >
      {isAgreed(member) && <Stamp label={t('pool.stamps.confirmed')} />}
      {saw && saw.kg !== confirmedKg && <WhatISaw saw={saw} recordedKg={member.recordedKg} />}
    </Row>
  );
}

function OpenWeight({
  member,
  saw,
  onConfirm,
}: Pick<NeighbourRowProps, 'member' | 'saw'> & { onConfirm(member: MemberView): void }): ReactElement {
  const { t, format } = useTexts();
  const alias = nameOf(t, member);
  const { recordedKg } = member;
  // A heavy record shows only after this farmer has given a figure of their own.
  const shownKg = saw ? recordedKg : tappableKg(member);
  const kg = shownKg === null ? '' : format.kg(shownKg);
  const record = kg ? 'recorded' : recordedKg === null ? 'noRecord' : 'mustType';
  const way = saw ? 'change' : kg ? 'confirm' : 'type';
  return (
    <Row
      start={<Initial name={member.alias} />}
      label={alias}
      note={t(`delivery.neighbours.${record}`, { kg })}
      end={
        <Button
          variant={!saw && awaitsConfirmation(member) ? 'outline' : 'text'}
          label={t(`delivery.neighbours.${way}`, { kg })}
          spokenLabel={t(`delivery.neighbours.${way}For`, { kg, alias })}
          onPress={() => onConfirm(member)}
        />
      }
    >
      {saw && <WhatISaw saw={saw} recordedKg={recordedKg} />}
    </Row>
  );
}

function WhatISaw({ saw, recordedKg }: { saw: MyConfirmation; recordedKg: number | null }): ReactElement {
  const { t, format } = useTexts();
  const differs = recordedKg !== null && saw.kg !== recordedKg;
  return (
    <>
      <Text variant="note" color={differs ? 'caution' : undefined}>
        {t(`delivery.neighbours.${differs ? 'differs' : 'youSaw'}`, { kg: format.kg(saw.kg) })}
      </Text>
      <SentStamp waiting={saw.waiting} />
    </>
  );
}
