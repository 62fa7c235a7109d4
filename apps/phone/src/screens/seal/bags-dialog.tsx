import { bagsToKg, LIMITS, parseWhole } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { inputText } from '../../i18n';
import { Dialog, Field, FieldError, Total, useNumberField, useKgField } from '../../ui';

export function BagsDialog({
  onTotal,
  onClose,
}: {
  onTotal(qtyKg: number): void;
  onClose(): void;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const bags = useNumberField('bags', {
    read: (text, language) => parseWhole(text, language, 1, LIMITS.qtyKg),
  });
  const eachKg = useKgField('bagKg');
  const total = bags.value !== null && eachKg.value !== null ? bagsToKg(bags.value, eachKg.value) : null;

  const submit = (): void => {
    bags.submit();
    eachKg.submit();
    if (!total?.ok) return;
    onTotal(total.value);
    onClose();
  };
  return (
    <Dialog
      open
      title={t('seal.bags.open')}
      confirm={{ label: t('seal.bags.use'), onPress: submit }}
      onClose={onClose}
    >
      <Field {...bags.field} label={t('seal.bags.count')} autoFocus />
      <Field {...eachKg.field} label={t('seal.bags.each')} echo={null} onSubmitEditing={submit} />
      {total?.ok && <Total label={t('seal.bags.total')} figure={format.kg(total.value)} />}
      {total?.ok === false && <FieldError error={inputText(t, total)} />}
    </Dialog>
  );
}
