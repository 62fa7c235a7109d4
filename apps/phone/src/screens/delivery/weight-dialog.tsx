import { GRAMS_PER_KG, roundToKg } from '@crop-pool/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useAction, useTexts } from '../../hooks';
import { usePool } from '../../parts/pool/use-pool';
import { Dialog, Field, Notice, type ButtonProps } from '../../ui';
import { useScaleField, useScaleText } from './use-scale';
import { WeightWarning, type WarningFor } from './weight-warning';

interface WeightDialogProps {
  whose: 'mine' | 'neighbours';
  title: string;
  text: string;
  warningFor: WarningFor;
  save(deliveredKg: number): Promise<unknown>;
  onClose(): void;
  /** Sits under the field. */
  children?: ReactNode;
}

/** Takes a weight from the scale, rounded to whole kg. One that is warned of takes a second tap. */
export function WeightDialog(props: WeightDialogProps): ReactElement {
  const { whose, title, text, warningFor, save, onClose, children } = props;
  const { t, format } = useTexts();
  const { bagKg } = usePool().pool.terms;
  const scaleText = useScaleText();
  const weight = useScaleField(title, (grams) => {
    const kg = format.kg(roundToKg(grams));
    if (grams % GRAMS_PER_KG !== 0) return t('delivery.rounded', { exact: scaleText(grams), kg });
    return bagKg && grams > 0 ? `${kg} · ${format.bags(roundToKg(grams), bagKg)}` : kg;
  });
  const input = useRef<TextInput>(null);
  const [warnedGrams, setWarnedGrams] = useState<number>();
  const warned = weight.value === warnedGrams;
  const submit = useAction(async (despiteWarning: boolean) => {
    const grams = weight.submit();
    if (grams === null) return;
    if (warningFor(roundToKg(grams)) && !despiteWarning) {
      Keyboard.dismiss();
      return setWarnedGrams(grams);
    }
    await save(roundToKg(grams));
    onClose();
  });
  const retype = (): void => {
    setWarnedGrams(undefined);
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
    <Dialog title={title} text={warned ? undefined : text} confirm={confirm} onClose={onClose}>
      <Field
        {...weight.field}
        {...(warned && { echo: null })}
        ref={input}
        label={t(`delivery.${whose}.field`)}
        autoFocus
        onSubmitEditing={() => submit.run(false)}
      />
      {warned ? (
        <WeightWarning
          text={warningFor(roundToKg(warnedGrams))}
          kg={roundToKg(warnedGrams)}
          busy={submit.busy}
          onSave={() => submit.run(true)}
        />
      ) : (
        children
      )}
      <Notice tone="danger" text={submit.error} />
    </Dialog>
  );
}
