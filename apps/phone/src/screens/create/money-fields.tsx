import { currencyOf } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { FormField, FormFold } from './form-parts';
import { readFigures, type PoolForm } from './pool-form';

export function MoneyFields({ form }: { form: PoolForm }): ReactElement {
  const { t, format, language } = useTexts();
  const currency = currencyOf(form.currency);
  const { premium, transport } = readFigures(form, language);
  const rate = premium.ok ? format.percentBp(premium.value) : null;
  const cost =
    currency && transport.ok && transport.value > 0n
      ? format.money(transport.value, { ...currency, currency: currency.code })
      : null;
  const isFree = transport.ok && transport.value === 0n;
  return (
    <FormFold
      names={['premium', 'transport']}
      icon="star"
      label={t('create.bonusAndTransport')}
      note={[rate, isFree ? t('create.noTransport') : cost].filter(Boolean).join(' · ')}
    >
      <FormField
        name="premium"
        label={t('terms.premium')}
        hint={t('create.premiumHint')}
        inputMode="decimal"
        unit="%"
        echo={rate && t('create.premiumEcho', { rate })}
      />
      <FormField
        name="transport"
        label={t('terms.transport')}
        hint={t('create.transportHint')}
        inputMode="decimal"
        placeholder="0"
        unit={currency?.code}
        echo={cost}
      />
    </FormFold>
  );
}
