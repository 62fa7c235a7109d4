import {
  charCount,
  fields,
  HOUR_MS,
  LIMITS,
  parsePhone,
  priceUnitsOf,
  VALIDITY_HOURS,
} from '@crop-pool/core';
import type { InputCause } from '@crop-pool/core';
import type { VNode } from 'preact';
import type { Translate } from '../../../foundation/texts/translator';
import type { Catalogue } from '../../../foundation/texts/catalogue';
import type { Lot } from '../../../sale/views/buyer-view';
import { useFormat } from '../shared/format';
import { paths } from '../shared/paths';
import { Choices, Field, HiddenFields } from '../ui/field';
import { LotLayout, type LotProps } from '../ui/lot-parts';
import { Notice } from '../ui/parts';
import { useVisit, withQuery } from '../shared/visit';
import { bidOf, queryOf, type Draft } from './draft';

/** The causes that reading a number can give. */
type AmountCause = InputCause & keyof Catalogue['pages']['faults'];

function amountFault(t: Translate, { price }: Draft, { currency }: Lot): string | undefined {
  if (price.ok) return undefined;
  return t(`pages.faults.${price.cause as AmountCause}`, { detail: price.detail ?? '', currency });
}

function labelFault(t: Translate, { label }: Draft): string | undefined {
  if (fields.buyerLabel.safeParse(label).success) return undefined;
  if (label === '') return t('pages.faults.noLabel');
  return t('pages.faults.longLabel', { most: LIMITS.buyerLabelChars, typed: charCount(label) });
}

interface FormProps extends LotProps {
  draft: Draft;
  /** Faults show only once the buyer has sent the form. */
  sent?: boolean;
}

export function BidForm({ lot, draft, sent }: FormProps): VNode {
  const { t } = useVisit();
  const format = useFormat();
  const weight = format.kg(lot.totalKg);
  return (
    <form class="stack" action={paths.review(lot.token)} noValidate>
      <Choices
        name="per"
        legend={t('pages.form.unit')}
        chosen={draft.unit}
        options={priceUnitsOf(lot).map((unit) => [unit, t(`pages.form.per.${unit}`)])}
      />
      <Field
        name="amount"
        label={t('pages.form.amount')}
        hint={
          lot.bagKg
            ? t('pages.form.bagHint', { weight, bag: format.kg(lot.bagKg) })
            : t('pages.form.amountHint', { weight })
        }
        currency={lot.currency}
        value={draft.typedAmount}
        fault={sent ? amountFault(t, draft, lot) : undefined}
      />
      <Field
        name="label"
        label={t('pages.form.label')}
        value={draft.label}
        fault={sent ? labelFault(t, draft) : undefined}
      />
      <Field
        phone
        name="phone"
        label={t('pages.form.phone')}
        hint={t('pages.form.phoneHint')}
        value={draft.typedPhone}
        fault={sent && !parsePhone(draft.typedPhone).ok ? t('pages.faults.notAPhone') : undefined}
      />
      <Choices
        name="hours"
        legend={t('pages.form.validity')}
        chosen={draft.validHours}
        options={[...new Set([...VALIDITY_HOURS, draft.validHours])].map((hours) => [
          hours,
          format.duration(hours * HOUR_MS),
        ])}
      />
      <div class="tight">
        <button class="button solid" type="submit">
          {t('pages.form.submit')}
        </button>
        <p class="note centred">{t('pages.form.submitNote')}</p>
      </div>
      <HiddenFields
        query={{ kg: lot.totalKg, draft: draft.id, form: draft.formId, receipt: draft.receiptToken }}
      />
    </form>
  );
}

/** The form by itself: to mend, change or replace a bid without loading the photos again. */
export function FormPage({ lot, draft, sent, replaces }: FormProps & { replaces: boolean }): VNode {
  const { t, link } = useVisit();
  const format = useFormat();
  const { receiptToken, lotKg } = draft;
  const title = sent && !bidOf(draft) ? 'faulty' : replaces ? 'replaceTitle' : 'title';
  return (
    <LotLayout
      lot={lot}
      title={t(`pages.form.${title}`)}
      url={withQuery(paths.form(lot.token), queryOf(draft))}
      {...(receiptToken && {
        back: { href: link(paths.receipt(lot.token, receiptToken)), label: t('pages.receipt.title') },
      })}
    >
      {lotKg !== lot.totalKg && (
        <Notice tone="danger">
          {t('pages.form.lotChanged', { before: format.kg(lotKg), now: format.kg(lot.totalKg) })}
        </Notice>
      )}
      <BidForm lot={lot} draft={draft} sent={sent} />
    </LotLayout>
  );
}
