import { awaitsConfirmation, isUnusuallyHeavy, type MemberView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useFormat, useT } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { Button, Dialog, LeadFigure, Notice } from '../../ui';
import { WeightDialog } from './weight-dialog';

/** The recorded weight that a tap may confirm. A heavy one is never shown, so that it cannot just be copied. */
export function tappableKg(member: MemberView): number | null {
  const { recordedKg, revealedKg } = member;
  return awaitsConfirmation(member) && !isUnusuallyHeavy(recordedKg ?? 0, revealedKg ?? 0)
    ? recordedKg
    : null;
}

interface ConfirmDialogProps {
  poolId: string;
  /** The member's figures when the dialog opened: a correction must not change the number under the farmer's thumb. */
  member: MemberView;
  onClose(): void;
}

export function ConfirmDialog({ poolId, member, onClose }: ConfirmDialogProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const farmer = useFarmer();
  const [shownKg, setShownKg] = useState(tappableKg(member));
  const alias = nameOf(t, member);
  const confirm = (deliveredKg: number): Promise<string> =>
    farmer.queue('confirm', { poolId, seat: member.seat, deliveredKg, typed: shownKg === null });
  const tap = useAction((deliveredKg: number) => confirm(deliveredKg).then(onClose));

  if (shownKg === null) {
    const heavy = awaitsConfirmation(member) && tappableKg(member) === null;
    return (
      <WeightDialog
        whose="neighbours"
        title={t('delivery.neighbours.typeTitle', { alias })}
        text={t(heavy ? 'delivery.neighbours.heavyRecord' : 'delivery.neighbours.hint')}
        revealedKg={member.revealedKg ?? 0}
        save={confirm}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      open
      title={t('delivery.neighbours.tapTitle', { alias })}
      confirm={{
        icon: 'check',
        label: t('delivery.neighbours.tapYes'),
        busy: tap.busy,
        onPress: () => tap.run(shownKg),
      }}
      onClose={onClose}
    >
      <LeadFigure figure={format.kg(shownKg)} />
      <Button
        variant="outline"
        icon="pencil"
        label={t('delivery.neighbours.other')}
        onPress={() => setShownKg(null)}
      />
      <Notice tone="danger" text={tap.error} />
    </Dialog>
  );
}
