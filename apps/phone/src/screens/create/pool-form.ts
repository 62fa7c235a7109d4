import {
  COLLECTIONS,
  currencyOf,
  fields,
  formatAmount,
  formatDecimal,
  hasContactDetails,
  LIMITS,
  parseKg,
  parseMoney,
  parsePercentBp,
  parseWhole,
  readAs,
  scheduleFault,
  separatorsOf,
  tidyText,
  type Language,
  type NewPoolTerms,
  type PoolTerms,
  type Reading,
} from '@crop-pool/core';
import type { TFunction } from 'i18next';
import type { ResolverResult } from 'react-hook-form';
import * as z from 'zod';
import { inputText, problemText, textFault } from '../../i18n';
import { deadlinesOf, scheduleLike, scheduleSchema } from './schedule';

/** The form as it was typed, which is also how its draft is stored. */
export const poolForm = z.object({
  crop: z.string(),
  expected: z.string(),
  /** An ISO 4217 code, or empty. */
  currency: z.string(),
  schedule: scheduleSchema,
  bagKg: z.string(),
  place: z.string(),
  collection: z.enum(COLLECTIONS).nullable(),
  premium: z.string(),
  transport: z.string(),
});
export type PoolForm = z.output<typeof poolForm>;

export const BLANK_FORM: PoolForm = {
  crop: '',
  expected: '',
  currency: '',
  schedule: { kind: 'days', days: 14 },
  bagKg: '',
  place: '',
  collection: null,
  premium: '10',
  transport: '',
};

/** The form filled in from an earlier pool, for "Sell again". */
export function formLike(terms: PoolTerms, language: Language): PoolForm {
  const transport = formatAmount(terms.transportMinor, terms.minorDigits, language);
  return {
    crop: terms.crop,
    expected: String(terms.expectedFarmers),
    currency: terms.currency,
    schedule: scheduleLike(terms.deadlinesMs),
    bagKg: String(terms.bagKg ?? ''),
    place: terms.collectionPlace ?? '',
    collection: COLLECTIONS.find((known) => known === terms.collection) ?? null,
    premium: formatDecimal(terms.premiumRateBp / 100, 2, language),
    // Marks between the thousands would be in the wrong place after any edit.
    transport: transport.replaceAll(separatorsOf(language).group, ''),
  };
}

interface Figures {
  expected: Reading<number>;
  bagKg: Reading<number | null>;
  premium: Reading<number>;
  transport: Reading<bigint>;
}

export function readFigures(form: PoolForm, language: Language): Figures {
  const { expected, bagKg, premium, transport } = form;
  const currency = currencyOf(form.currency);
  return {
    expected: parseWhole(expected, language, fields.expectedFarmers.minValue ?? 0, LIMITS.members),
    bagKg: bagKg.trim() ? parseKg(bagKg, language, 1, LIMITS.bagKg) : readAs(null),
    premium: parsePercentBp(premium, language),
    transport: parseMoney(transport.trim() || '0', currency?.minorDigits ?? 2, language, currency?.code),
  };
}

function publicTextFault(t: TFunction, rule: z.ZodString, text: string): string | null {
  return (
    textFault(t, rule, text) ?? (hasContactDetails(tidyText(text)) ? t('problems.contact_details') : null)
  );
}

export function resolveTerms(
  form: PoolForm,
  { t, language, nowMs }: { t: TFunction; language: Language; nowMs: number },
): ResolverResult<PoolForm, NewPoolTerms> {
  const { expected, bagKg, premium, transport } = readFigures(form, language);
  const currency = currencyOf(form.currency);
  const deadlinesMs = deadlinesOf(form.schedule, nowMs);
  const timeFault = deadlinesMs && scheduleFault(deadlinesMs, nowMs);
  const collectionPlace = tidyText(form.place) || null;

  const faults: Partial<Record<keyof PoolForm, string | false | null>> = {
    crop: publicTextFault(t, fields.crop, form.crop),
    expected: !expected.ok && inputText(t, expected),
    currency: !currency && t('create.currencyMissing'),
    schedule: deadlinesMs ? timeFault && problemText(t, timeFault.code) : t('create.marketDayMissing'),
    bagKg: !bagKg.ok && inputText(t, bagKg),
    place: collectionPlace && publicTextFault(t, fields.collectionPlace, collectionPlace),
    premium: !premium.ok && inputText(t, premium),
    transport: !transport.ok && inputText(t, transport),
  };
  const errors = Object.entries(faults).flatMap(([name, message]) =>
    message ? [[name, { type: 'validate', message }]] : [],
  );
  if (
    errors.length > 0 ||
    !(expected.ok && currency && deadlinesMs && bagKg.ok && premium.ok && transport.ok)
  ) {
    return { values: {}, errors: Object.fromEntries(errors) };
  }

  const values = {
    crop: tidyText(form.crop),
    expectedFarmers: expected.value,
    currency: currency.code,
    minorDigits: currency.minorDigits,
    deadlinesMs,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    bagKg: bagKg.value,
    collectionPlace,
    collection: form.collection,
    premiumRateBp: premium.value,
    transportMinor: transport.value,
  };
  return { values, errors: {} };
}
