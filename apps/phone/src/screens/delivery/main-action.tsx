import { awaitingMyConfirmation, myWeight } from '@crop-pool/client';
import { awaitsConfirmation, type MemberView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { BackToPool, openPage } from '../../parts/pool/pool-page';
import type { PoolViewProps } from '../../parts/pool/use-pool';
import { Button } from '../../ui';
import { useNeighboursOnPhone } from './use-neighbours-on-phone';

interface MainActionProps extends PoolViewProps {
  onRecord(): void;
  onConfirm(member: MemberView): void;
}

/** The next thing to do at the scale: record, have that confirmed, and confirm for the neighbours. */
export function MainAction({ pool, outbox, view, onRecord, onConfirm }: MainActionProps): ReactElement {
  const { t } = useTexts();
  const onPhone = useNeighboursOnPhone(view);
  const weight = myWeight(pool, outbox);
  const [awaiting] = awaitingMyConfirmation(pool, outbox);
  const toShare = (
    <Button icon="coins" label={t('pool.go.share')} onPress={() => openPage(pool.id, 'share')} />
  );

  if (view.stage === 'settled') return toShare;
  if (weight.recordedKg === null)
    return <Button icon="scale" label={t('delivery.mine.record')} onPress={onRecord} />;
  const isConfirmedHere = onPhone.some(({ unsentKg }) => unsentKg === weight.recordedKg);
  if (awaitsConfirmation(weight) && onPhone.length > 0 && !isConfirmedHere) {
    return (
      <Button
        icon="people"
        label={t('delivery.samePhone.title')}
        onPress={() => openPage(pool.id, 'confirm')}
      />
    );
  }
  if (awaiting) {
    const label = t('delivery.neighbours.next', { alias: nameOf(t, awaiting) });
    return <Button icon="people" label={label} onPress={() => onConfirm(awaiting)} />;
  }
  return view.myShare ? toShare : <BackToPool />;
}
