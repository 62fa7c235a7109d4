import { poolsInOrder, refusedActions } from '@crop-pool/client';
import { currencyOf, type Currency, type NewPoolTerms } from '@crop-pool/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useAction, useFarmer, useSavedDraft, useServerNow, useTexts } from '../../hooks';
import { Button, FieldError, LinkBanner, Row, Screen, space, Text, useLeaveGuard } from '../../ui';
import { CollectionFields } from './collection-fields';
import { currencyName } from './currency-names';
import { CurrencyPicker } from './currency-picker';
import { FormField } from './form-parts';
import { MoneyFields } from './money-fields';
import { BLANK_FORM, formLike, poolForm, resolveTerms, type PoolForm } from './pool-form';
import { ScheduleFields } from './schedule-fields';

/** Asks for what only the farmer can know. The other terms have defaults, and are folded under a summary. */
export function CreateScreen(): ReactElement {
  const { t, language } = useTexts();
  const farmer = useFarmer();
  const nowMs = useServerNow();
  const { like: earlierPoolId = '' } = useLocalSearchParams<{ like?: string }>();
  const [picking, setPicking] = useState(false);
  const [initial] = useState(() => {
    const pools = poolsInOrder(farmer.store.getState().pools);
    const earlier = pools.find(({ id }) => id === earlierPoolId);
    return earlier
      ? formLike(earlier.terms, language)
      : { ...BLANK_FORM, currency: pools[0]?.terms.currency ?? '' };
  });
  const { value: form, set: saveForm, discard } = useSavedDraft(`pool:${earlierPoolId}`, poolForm, initial);
  const guard = useLeaveGuard(JSON.stringify(form) !== JSON.stringify(initial), discard);

  const formMethods = useForm<PoolForm, unknown, NewPoolTerms>({
    defaultValues: form,
    resolver: (values) => resolveTerms(values, { t, language, nowMs }),
  });
  const { formState, handleSubmit, setValue, subscribe } = formMethods;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveForm({ ...values }) }),
    [subscribe, saveForm],
  );

  const create = useAction(async (terms: NewPoolTerms) => {
    const poolId = await farmer.createPool(terms);
    const refused = refusedActions(farmer.store.getState().outbox);
    const failedTry = refused.find((action) => action.kind === 'create' && action.poolId === earlierPoolId);
    if (failedTry) await farmer.dismiss(failedTry.requestId);
    discard();
    guard.release();
    router.replace(`/pool/${poolId}`);
  });

  if (picking) {
    const pick = ({ code }: Currency): void => {
      setValue('currency', code, { shouldValidate: true });
      setPicking(false);
    };
    return (
      <>
        <CurrencyPicker onPick={pick} onBack={() => setPicking(false)} />
        {guard.dialog}
      </>
    );
  }

  const currency = currencyOf(form.currency);
  const { errors } = formState;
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
      <FormProvider {...formMethods}>
        <FormField name="crop" label={t('create.crop')} />
        <View>
          <FormField
            name="expected"
            label={t('create.expected')}
            hint={t('create.expectedHint')}
            inputMode="numeric"
          />
          <View style={{ height: space.xs }} />
          <Row
            icon="coins"
            label={t('create.currency')}
            value={currency ? currencyName(currency, language) : t('create.choose')}
            onPress={() => setPicking(true)}
          >
            {errors.currency && <FieldError error={errors.currency.message} />}
          </Row>
          <ScheduleFields nowMs={nowMs} />
          <CollectionFields form={form} />
          <MoneyFields form={form} />
        </View>
      </FormProvider>
      <Text variant="note">{t('create.final')}</Text>
      {guard.dialog}
    </Screen>
  );
}
