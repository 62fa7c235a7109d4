import { poolsInOrder, type FarmerState } from '@crop-pool/client';
import { CURRENCIES, type Currency, type NewPoolTerms } from '@crop-pool/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useAction, useDraft, useFarmer, useFormat, useLanguage, useServerNow, useT } from '../../hooks';
import {
  Button,
  Field,
  FieldError,
  LinkBanner,
  Notice,
  Screen,
  SelectField,
  useLeaveGuard,
  type FieldProps,
} from '../../ui';
import { currencyName } from './currency-names';
import { CurrencyPicker } from './currency-picker';
import { readFigures, resolveTerms, type PoolForm } from './pool-form';
import { ScheduleEditor } from './schedule-editor';

function blankForm({ pools }: FarmerState): PoolForm {
  const usual = poolsInOrder(pools)[0]?.terms.currency;
  const currency = CURRENCIES.find(({ code }) => code === usual) ?? null;
  return { crop: '', currency, transport: '', premium: '10', expected: '', schedule: 14 };
}

export function CreateScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const format = useFormat();
  const farmer = useFarmer();
  const nowMs = useServerNow();
  const [picking, setPicking] = useState(false);
  const [blank] = useState(() => blankForm(farmer.store.getState()));
  const [form, setForm] = useDraft('form', blank);
  const guard = useLeaveGuard(JSON.stringify(form) !== JSON.stringify(blank));

  const { control, formState, handleSubmit, setValue, subscribe } = useForm<PoolForm, unknown, NewPoolTerms>({
    defaultValues: form,
    resolver: (values) => resolveTerms(values, { t, language, nowMs }),
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setForm({ ...values }) }),
    [subscribe, setForm],
  );

  const create = useAction(async (terms: NewPoolTerms) => {
    const poolId = await farmer.createPool(terms);
    guard.release();
    router.replace(`/pool/${poolId}`);
  });

  if (picking) {
    const pick = (currency: Currency): void => {
      setValue('currency', currency, { shouldValidate: true });
      setPicking(false);
    };
    return (
      <>
        <CurrencyPicker onPick={pick} onBack={() => setPicking(false)} />
        {guard.dialog}
      </>
    );
  }

  const { currency } = form;
  const { errors } = formState;
  const { transport, premium } = readFigures(form, language);
  const typed = (name: 'crop' | 'transport' | 'premium' | 'expected', props: FieldProps): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          figure
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('create.title')}
      banner={<LinkBanner />}
      action={
        <>
          <FieldError error={Object.keys(errors).length ? t('create.mend') : create.error} />
          <Button
            label={t('create.submit')}
            busy={create.busy}
            onPress={() => void handleSubmit(create.run)()}
          />
        </>
      }
    >
      {typed('crop', { label: t('create.crop'), hint: t('create.cropHint') })}
      <SelectField
        label={t('create.currency')}
        placeholder={t('create.currencyMissing')}
        value={
          currency
            ? t('create.currencyChosen', { name: currencyName(currency, language), code: currency.code })
            : undefined
        }
        error={errors.currency?.message}
        onPress={() => setPicking(true)}
      />
      {typed('transport', {
        label: t('terms.transport'),
        hint: t('create.transportHint'),
        inputMode: 'decimal',
        unit: currency?.code,
        echo:
          currency && transport.ok
            ? format.money(transport.value, { ...currency, currency: currency.code })
            : null,
      })}
      {typed('premium', {
        label: t('terms.premium'),
        hint: t('create.premiumHint'),
        inputMode: 'decimal',
        unit: '%',
        echo: premium.ok ? t('create.premiumEcho', { rate: format.percentBp(premium.value) }) : null,
      })}
      {typed('expected', {
        label: t('terms.expected'),
        hint: t('create.expectedHint'),
        inputMode: 'numeric',
      })}
      <ScheduleEditor
        schedule={form.schedule}
        nowMs={nowMs}
        onChange={(schedule) => setValue('schedule', schedule, { shouldValidate: true })}
      />
      <Notice text={t('create.final')} />
      {guard.dialog}
    </Screen>
  );
}
