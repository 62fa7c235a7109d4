import { awaitsConfirmation, isUnusuallyHeavy, type CommandInput, type MemberView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { usePool } from '../../parts/pool/use-pool';
import { Button, Dialog, LeadFigure, Text } from '../../ui';
import { WeightDialog } from './weight-dialog';

export type SeenWeight = Omit<CommandInput<'confirm'>, 'poolId'>;

/** The recorded weight that a tap may confirm. A heavy one is not shown first, so that it cannot just be copied. */
export function tappableKg(member: MemberView): number | null {
  const { recordedKg, revealedKg } = member;
  return awaitsConfirmation(member) && !isUnusuallyHeavy(recordedKg ?? 0, revealedKg ?? 0)
    ? recordedKg
    : null;
}

interface ConfirmDialogProps {
  /** The owner's figures when the dialog opened: a correction must not change the number under the farmer's thumb. */
  member: MemberView;
  save(seen: SeenWeight): Promise<unknown>;
  onClose(): void;
}

export function ConfirmDialog({ member, save, onClose }: ConfirmDialogProps): ReactElement {
  const { t, format } = useTexts();
  const { bagKg } = usePool().pool.terms;
  const [shownKg, setShownKg] = useState(tappableKg(member));
  const alias = nameOf(t, member);
  const confirm = (deliveredKg: number): Promise<unknown> =>
    save({ seat: member.seat, deliveredKg, typed: shownKg === null });

  if (shownKg === null) {
    const heavy = awaitsConfirmation(member) && tappableKg(member) === null;
    // Two farmers who type the same number, each by themself, have not mistyped it.
    const looksMistyped = (kg: number): boolean =>
      kg !== member.recordedKg && isUnusuallyHeavy(kg, member.revealedKg ?? kg);
    return (
      <WeightDialog
        whose="neighbours"
        title={t('delivery.neighbours.typeTitle', { alias })}
        text={t(heavy ? 'delivery.neighbours.heavyRecord' : 'delivery.neighbours.hint')}
        warningFor={(kg) => (looksMistyped(kg) ? t('delivery.neighbours.heavy') : null)}
        save={confirm}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('delivery.neighbours.tapTitle', { alias })}
      confirm={{
        icon: 'check',
        label: t('delivery.neighbours.tapYes'),
        onPress: () => confirm(shownKg).then(onClose),
      }}
      onClose={onClose}
    >
      <LeadFigure figure={format.kg(shownKg)} />
      {bagKg && shownKg > 0 ? <Text center>{format.bags(shownKg, bagKg)}</Text> : null}
      <Button icon="pencil" label={t('delivery.neighbours.other')} onPress={() => setShownKg(null)} />
    </Dialog>
  );
}
