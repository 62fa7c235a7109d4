import { myPhonedOffer } from '@crop-pool/client';
import { fields, formatAmount, HOUR_MS, parsePhone, parsePrice, priceUnitsOf } from '@crop-pool/core';
import { scalePriceMinor, usualValidHours, VALIDITY_HOURS } from '@crop-pool/core';
import type { CommandInput, PriceUnit } from '@crop-pool/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction, useDraft, useFarmer, useTexts } from '../../hooks';
import { inputText, textFault } from '../../i18n';
import { PoolPage } from '../../parts/pool/pool-page';
import { lotRoute } from '../../parts/pool/pool-route';
import type { LotProps } from '../../parts/pool/use-pool';
import { AskFirst, Button, Choice, Field, Notice, Text, useLeaveGuard } from '../../ui';
import { useUnitPrices } from './unit-prices';

interface Typed {
  unit: PriceUnit;
  price: string;
  label: string;
  phone: string;
  validHours: number;
}

/** An earlier offer comes back at the same price per kg, since the lot may have changed. */
function useInitial({ pool, outbox, view, lot: { totalKg } }: LotProps, phonedId?: string): Typed {
  const { language } = useTexts();
  const farmer = useFarmer();
  const [initial] = useState((): Typed => {
    const offer = phonedId ? myPhonedOffer(pool, outbox, phonedId) : undefined;
    const amountMinor = offer && scalePriceMinor(offer.amountMinor, offer.lotKg ?? totalKg, totalKg);
    return {
      unit: 'lot',
      price: amountMinor ? formatAmount(amountMinor, view.minorDigits, language) : '',
      label: offer?.label ?? '',
      phone: offer?.phone ?? '',
      validHours: usualValidHours(view.deadlinesMs.bidding - farmer.serverNowMs()),
    };
  });
  return initial;
}

function PhonedBidForm(props: LotProps): ReactElement {
  const { pool, view, lot } = props;
  const { t, format, language } = useTexts();
  const farmer = useFarmer();
  const unitPrices = useUnitPrices(view);
  const { phonedId } = useLocalSearchParams<{ phonedId?: string }>();
  const initial = useInitial(props, phonedId);
  const [changes, setChanges] = useDraft<Partial<Typed>>('phonedBid', {});
  const [submitted, setSubmitted] = useState(false);
  const guard = useLeaveGuard(Object.keys(changes).length > 0);
  const typed = { ...initial, ...changes };
  const change = (more: Partial<Typed>): void => setChanges((held) => ({ ...held, ...more }));

  const price = parsePrice(typed.price, typed.unit, { ...pool.terms, totalKg: lot.totalKg }, language);
  const phone = parsePhone(typed.phone);
  const labelFault = textFault(t, fields.buyerLabel, typed.label);

  const send = useAction(async (offer: CommandInput<'phonedBid'>['offer']) => {
    const input = { poolId: pool.id, offer };
    await (phonedId ? farmer.queue('phonedBid', { ...input, phonedId }) : farmer.passOnBid(input));
    guard.release();
    router.dismissTo(`/pool/${pool.id}/bids`);
  });
  function save(): void {
    setSubmitted(true);
    if (!price.ok || !phone.ok || labelFault) return;
    send.run({
      amountMinor: price.value.lotMinor,
      label: typed.label,
      phone: phone.value ?? undefined,
      validUntilMs: Math.round(farmer.serverNowMs()) + typed.validHours * HOUR_MS,
      lotKg: lot.totalKg,
    });
  }
  const echo = (lotMinor: bigint): string =>
    typed.unit === 'lot'
      ? unitPrices(lotMinor, lot.totalKg)
      : t('bids.phoned.forLot', { amount: format.money(lotMinor, view), weight: format.kg(lot.totalKg) });

  const closed = view.stage !== 'bidding';
  const action = (
    <>
      <Notice tone="danger" text={closed ? t('bids.phoned.closed') : send.error} />
      <Button label={t('bids.phoned.save')} busy={send.busy} disabled={closed} onPress={save} />
    </>
  );
  return (
    <PoolPage title={t('outbox.actions.phonedBid')} action={action}>
      <Text>{t(phonedId ? 'bids.phoned.losesVotes' : 'bids.phoned.intro')}</Text>
      <Choice
        segmented
        hideLabel
        label={t('bids.phoned.unit')}
        options={priceUnitsOf(view).map((value) => ({ value, label: t(`bids.phoned.per.${value}`) }))}
        value={typed.unit}
        onChange={(unit) => change({ unit })}
      />
      <Field
        figure
        label={t('bids.phoned.price')}
        unit={view.currency}
        inputMode="decimal"
        autoComplete="off"
        value={typed.price}
        echo={price.ok ? echo(price.value.lotMinor) : null}
        error={submitted && !price.ok ? inputText(t, price) : null}
        onChangeText={(text) => change({ price: text })}
      />
      <Field
        label={t('bids.phoned.name')}
        autoComplete="off"
        value={typed.label}
        error={submitted ? labelFault : null}
        onChangeText={(label) => change({ label })}
      />
      <Field
        label={t('bids.phoned.phone')}
        inputMode="tel"
        autoComplete="off"
        style={{ writingDirection: 'ltr' }}
        value={typed.phone}
        error={submitted && !phone.ok ? inputText(t, phone) : null}
        onChangeText={(text) => change({ phone: text })}
      />
      <Choice
        segmented
        label={t('bids.phoned.validity')}
        options={VALIDITY_HOURS.map((value) => ({ value, label: format.duration(value * HOUR_MS) }))}
        value={typed.validHours}
        onChange={(validHours) => change({ validHours })}
      />
      {phonedId && !closed ? (
        <AskFirst
          opener={{ variant: 'text', tone: 'danger', label: t('bids.phoned.withdraw') }}
          title={t('bids.phoned.withdrawTitle')}
          confirm={{ label: t('bids.phoned.withdraw'), onPress: () => send.run(null) }}
        />
      ) : null}
      {guard.dialog}
    </PoolPage>
  );
}

export const PhonedBidScreen = lotRoute(PhonedBidForm, {
  title: 'outbox.actions.phonedBid',
  notYet: 'bids.notOpen',
});
