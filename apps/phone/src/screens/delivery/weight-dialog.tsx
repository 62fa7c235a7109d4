import { isUnusuallyHeavy } from '@crop-pool/core';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useAction, useFormat, useT } from '../../hooks';
import { Button, Dialog, Field, Notice, useKgField, type ButtonProps } from '../../ui';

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
  const weight = useKgField(title, { minKg: 0 });
  const input = useRef<TextInput>(null);
  const [warnedKg, setWarnedKg] = useState<number>();
  const warned = weight.value === warnedKg;
  const submit = useAction(async (despiteWarning: boolean) => {
    const kg = weight.submit();
    if (kg === null) return;
    if (isUnusuallyHeavy(kg, revealedKg) && !despiteWarning) {
      Keyboard.dismiss();
      return setWarnedKg(kg);
    }
    await save(kg);
    onClose();
  });
  const retype = (): void => {
    setWarnedKg(undefined);
    input.current?.focus();
  };

  // After a warning the main button returns to the field, since a typing mistake is the likelier cause.
  const confirm: ButtonProps = warned
    ? { icon: 'pencil', label: t('delivery.retype'), onPress: retype }
    : {
        icon: 'scale',
        label: t(`delivery.${whose}.save`),
        busy: submit.busy,
        onPress: () => submit.run(false),
      };
  return (
    <Dialog open title={title} text={warned ? undefined : text} confirm={confirm} onClose={onClose}>
      <Field
        {...weight.field}
        {...(warned && { echo: null })}
        ref={input}
        label={t(`delivery.${whose}.field`)}
        autoFocus
        onSubmitEditing={() => submit.run(false)}
      />
      {warned && (
        <>
          <Notice tone="danger" text={t(`delivery.${whose}.heavy`, { kg: format.kg(revealedKg) })} />
          <Button
            variant="outline"
            tone="danger"
            label={t('delivery.saveHeavy', { kg: format.kg(warnedKg) })}
            busy={submit.busy}
            onPress={() => submit.run(true)}
          />
        </>
      )}
      <Notice tone="danger" text={submit.error} />
    </Dialog>
  );
}
