import { parseMoney, resplit, type PayoutView, type PoolTerms } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { Dialog, Field, useNumberField } from '../../ui';

interface PaidDialogProps {
  payout: PayoutView;
  terms: PoolTerms;
  onPaid(paidMinor: bigint): void;
  onClose(): void;
}

export function PaidDialog({ payout, terms, onPaid, onClose }: PaidDialogProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const paid = useNumberField('paid', {
    read: (text, language) => parseMoney(text, terms.minorDigits, language, terms.currency),
    echo: (amountMinor) => format.money(amountMinor, terms),
    unit: terms.currency,
  });
  const [refused, setRefused] = useState<{ paidMinor: bigint; why: string }>();

  function submit(): void {
    const paidMinor = paid.submit();
    if (paidMinor === null) return;
    const split = resplit(payout, paidMinor);
    if ('refused' in split) return setRefused({ paidMinor, why: t(`payday.paid.${split.refused}`) });
    onPaid(paidMinor);
    onClose();
  }
  return (
    <Dialog
      open
      title={t('payday.paid.open')}
      confirm={{ label: t('payday.paid.split'), onPress: submit }}
      onClose={onClose}
    >
      <Field
        {...paid.field}
        label={t('payday.paid.field')}
        inputMode="decimal"
        error={refused?.paidMinor === paid.value ? refused.why : paid.field.error}
        autoFocus
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
