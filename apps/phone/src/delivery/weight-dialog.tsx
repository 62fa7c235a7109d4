import { isUnusuallyHeavy } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useAction, useFormat, useT } from '../hooks';
import { useTypedKg } from '../pool/use-typed';
import { Dialog, Field, Notice } from '../ui';

interface WeightDialogProps {
  whose: 'mine' | 'neighbours';
  title: string;
  text: string;
  revealedKg: number;
  save(deliveredKg: number): Promise<unknown>;
  onClose(): void;
}

/** Takes a weight from the scale. One far above the promise is warned of first, and takes a second tap. */
export function WeightDialog({
  whose,
  title,
  text,
  revealedKg,
  save,
  onClose,
}: WeightDialogProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const weight = useTypedKg(title, { minKg: 0 });
  const [warnedKg, setWarnedKg] = useState<number>();
  const warned = weight.value === warnedKg;
  const submit = useAction(async () => {
    const kg = weight.submit();
    if (kg === null) return;
    if (isUnusuallyHeavy(kg, revealedKg) && !warned) {
      Keyboard.dismiss();
      return setWarnedKg(kg);
    }
    await save(kg);
    onClose();
  });

  const label = warned ? t('delivery.saveHeavy', { kg: format.kg(warnedKg) }) : t(`delivery.${whose}.save`);
  return (
    <Dialog
      open
      title={title}
      text={warned ? undefined : text}
      confirm={{ icon: 'scale', label, busy: submit.busy, onPress: submit.run }}
      onClose={onClose}
    >
      <Field
        {...weight.field}
        label={t(`delivery.${whose}.field`)}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      {warned && <Notice tone="danger" text={t(`delivery.${whose}.heavy`, { kg: format.kg(revealedKg) })} />}
      <Notice tone="danger" text={submit.error} />
    </Dialog>
  );
}
