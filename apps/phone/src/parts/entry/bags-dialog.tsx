import { bagsToKg, parseBags } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { inputText } from '../../i18n';
import { Dialog, Field, FieldError, Total, useNumberField, useKgField } from '../../ui';

interface BagsDialogProps {
  /** Fills in the weight of one bag. */
  bagKg: number | null;
  onTotal(qtyKg: number, bagKg: number): void;
  onClose(): void;
}

export function BagsDialog({ bagKg, onTotal, onClose }: BagsDialogProps): ReactElement {
  const { t, format } = useTexts();
  const bags = useNumberField('bags', { read: parseBags });
  const eachKg = useKgField('bagKg', { initialKg: bagKg ?? undefined });
  const total = bags.value !== null && eachKg.value !== null ? bagsToKg(bags.value, eachKg.value) : null;

  const submit = (): void => {
    bags.submit();
    const kg = eachKg.submit();
    if (!total?.ok || kg === null) return;
    onTotal(total.value, kg);
    onClose();
  };
  return (
    <Dialog
      title={t('seal.bags.open')}
      confirm={{ label: t('seal.bags.use'), onPress: submit }}
      onClose={onClose}
    >
      <Field
        {...bags.field}
        label={t('seal.bags.count')}
        hint={t('seal.bags.halves')}
        inputMode="decimal"
        autoFocus
      />
      <Field {...eachKg.field} label={t('seal.bags.each')} echo={null} onSubmitEditing={submit} />
      {total?.ok && <Total label={t('seal.bags.total')} figure={format.kg(total.value)} />}
      {total?.ok === false && <FieldError error={inputText(t, total)} />}
    </Dialog>
  );
}
