import { fields, formatAmount, parsePhone, parsePrice, priceOf, PRICE_UNITS } from '@crop-pool/core';
import { Refusal, usualValidHours } from '@crop-pool/core';
import type { CommandInput, Price, PriceUnit, Reading } from '@crop-pool/core';
import * as z from 'zod';
import { randomHex } from '../../../foundation/random';
import type { Lot } from '../../../sale/views/buyer-view';
import type { OwnBid } from '../../../sale/views/receipt-view';
import type { Query } from '../shared/visit';
import { typedText } from '../ui/field';

/** A bid on its way from the form to the pool. It lives in the address, so Back, reload and retry lose nothing. */
export interface Draft {
  /** New with each visit to the lot. It ties together whatever is placed from that form. */
  id: string;
  /** With cookies off, `id` changes each time that the form is drawn again. This stays the same, and is no secret. */
  formId?: string;
  unit: PriceUnit;
  typedAmount: string;
  price: Reading<Price>;
  label: string;
  typedPhone: string;
  validHours: number;
  /** The weight that the buyer was shown. */
  lotKg: number;
  /** Of the buyer's earlier bid, which this one follows or replaces. */
  receiptToken?: string;
}

const digits = z.string().regex(/^\d+$/).transform(Number);

const draftQuery = z.object({
  draft: fields.token.catch(() => randomHex(16)),
  form: fields.token.optional().catch(undefined),
  per: z.enum(PRICE_UNITS).catch('lot'),
  amount: typedText,
  // An amount that has been read once travels in minor units, so that a change of language cannot change it.
  minor: fields.bidMinor.optional().catch(undefined),
  label: typedText,
  phone: typedText,
  hours: digits.pipe(fields.validHours).optional().catch(undefined),
  kg: digits.pipe(fields.count).optional().catch(undefined),
  // Not caught: a damaged token must not turn a replacement into a second bid.
  receipt: fields.token.optional(),
});

/** It has no price yet. A buyer who has bid before keeps their receipt, name and number. */
export function newDraft(lot: Lot, earlier: OwnBid | null): Draft {
  const query = { receipt: earlier?.receiptToken, label: earlier?.label, phone: earlier?.phone };
  return readDraft(query, lot, 'en');
}

export function readDraft(query: object, lot: Lot, locale: string): Draft {
  const { data } = draftQuery.safeParse(query);
  if (!data) throw new Refusal('unknown_receipt');
  const { draft, form, per, amount, minor, label, phone, hours, kg, receipt } = data;
  return {
    id: draft,
    formId: form,
    unit: per,
    typedAmount: minor ? formatAmount(minor, lot.minorDigits, locale) : amount,
    price: minor ? priceOf(minor, per, lot, locale) : parsePrice(amount, per, lot, locale),
    label,
    typedPhone: phone,
    validHours: hours ?? usualValidHours(lot.deadlinesMs.bidding - lot.nowMs),
    lotKg: kg ?? lot.totalKg,
    receiptToken: receipt,
  };
}

export function queryOf(draft: Draft): Query {
  const { price } = draft;
  return {
    ...(price.ok ? { minor: price.value.unitMinor } : { amount: draft.typedAmount }),
    per: draft.unit,
    label: draft.label,
    phone: draft.typedPhone || undefined,
    hours: draft.validHours,
    kg: draft.lotKg,
    draft: draft.id,
    form: draft.formId,
    receipt: draft.receiptToken,
  };
}

/** Null while a field has a fault. */
export function bidOf(draft: Draft): CommandInput<'bid'> | null {
  const { price, label, validHours, receiptToken, lotKg } = draft;
  const phone = parsePhone(draft.typedPhone);
  if (!price.ok || !phone.ok || !fields.buyerLabel.safeParse(label).success) return null;
  const bid = { amountMinor: price.value.lotMinor, label, validHours, receiptToken, lotKg };
  return phone.value ? { ...bid, phone: phone.value } : bid;
}
