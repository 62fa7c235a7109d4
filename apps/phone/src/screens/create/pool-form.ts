import {
  fields,
  LIMITS,
  parseMoney,
  parsePercentBp,
  parseWhole,
  scheduleFault,
  type Currency,
  type Language,
  type NewPoolTerms,
  type Reading,
} from '@crop-pool/core';
import type { TFunction } from 'i18next';
import type { ResolverResult } from 'react-hook-form';
import { inputText, problemText, textFault } from '../../i18n';
import { deadlinesOf, type Schedule } from './schedule';

export interface PoolForm {
  crop: string;
  currency: Currency | null;
  transport: string;
  premium: string;
  expected: string;
  schedule: Schedule;
}

interface Figures {
  transport: Reading<bigint>;
  premium: Reading<number>;
  expected: Reading<number>;
}

export function readFigures(
  { transport, premium, expected, currency }: PoolForm,
  language: Language,
): Figures {
  return {
    transport: parseMoney(transport, currency?.minorDigits ?? 2, language, currency?.code),
    premium: parsePercentBp(premium, language),
    expected: parseWhole(expected, language, fields.expectedFarmers.minValue ?? 0, LIMITS.members),
  };
}

export function resolveTerms(
  form: PoolForm,
  { t, language, nowMs }: { t: TFunction; language: Language; nowMs: number },
): ResolverResult<PoolForm, NewPoolTerms> {
  const { currency } = form;
  const { transport, premium, expected } = readFigures(form, language);
  const deadlinesMs = deadlinesOf(form.schedule, nowMs);
  const cropFault = textFault(t, fields.crop, form.crop);
  const timeFault = scheduleFault(deadlinesMs, nowMs);

  if (!cropFault && currency && transport.ok && premium.ok && expected.ok && !timeFault) {
    const values = {
      crop: fields.crop.parse(form.crop),
      currency: currency.code,
      minorDigits: currency.minorDigits,
      transportMinor: transport.value,
      premiumRateBp: premium.value,
      expectedFarmers: expected.value,
      deadlinesMs,
      bagKg: null,
      collectionPlace: null,
      collection: null,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    return { values, errors: {} };
  }

  const faults: Record<keyof PoolForm, string | false | null> = {
    crop: cropFault,
    currency: !currency && t('create.currencyMissing'),
    transport: !transport.ok && inputText(t, transport),
    premium: !premium.ok && inputText(t, premium),
    expected: !expected.ok && inputText(t, expected),
    schedule: timeFault && problemText(t, timeFault.code),
  };
  const errors = Object.entries(faults).flatMap(([name, message]) =>
    message ? [[name, { type: 'validate', message }]] : [],
  );
  return { values: {}, errors: Object.fromEntries(errors) };
}
