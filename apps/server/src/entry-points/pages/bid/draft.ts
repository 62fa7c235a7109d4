import { fields, formatAmount, HOUR_MS, parseMoney, readAs, Refusal, unreadable } from '@crop-pool/core';
import type { CommandInput, Reading } from '@crop-pool/core';
import * as z from 'zod';
import { randomHex } from '../../../foundation/random';
import type { Lot } from '../../../sale/views/buyer-view';
import { typedText } from '../ui/field';
import type { Query } from '../shared/visit';

const LONGEST_HOURS = 30 * 24;
export const VALIDITY_HOURS = [24, 3 * 24, 7 * 24, LONGEST_HOURS];

/** A bid on its way from the form to the pool. It lives in the address, so Back, reload and retry lose nothing. */
export interface Draft {
  /** New with each visit to the lot. It ties together whatever is placed from that form. */
  id: string;
  typedAmount: string;
  amountMinor: Reading<bigint>;
  label: string;
  validHours: number;
  /** The weight that the buyer was shown. */
  lotKg: number;
  /** Of the bid to replace. */
  receiptToken?: string;
}

const digits = z.string().regex(/^\d+$/).transform(Number);

const draftQuery = z.object({
  draft: fields.token.catch(() => randomHex(16)),
  amount: typedText,
  // An amount that has been read once travels in minor units, so that a change of language cannot change it.
  minor: fields.bidMinor.optional().catch(undefined),
  label: typedText,
  hours: digits.pipe(fields.validHours).optional().catch(undefined),
  kg: digits.pipe(fields.count).optional().catch(undefined),
  // Not caught: a damaged token must not turn a replacement into a second bid.
  receipt: fields.token.optional(),
});

function readAmount(typed: string, { minorDigits, currency }: Lot, locale: string): Reading<bigint> {
  const reading = parseMoney(typed, minorDigits, locale, currency);
  return reading.ok && reading.value === 0n
    ? unreadable('too_small', formatAmount(1n, minorDigits, locale))
    : reading;
}

/** The shortest choice that lasts until bidding closes. */
function usualValidHours({ deadlinesMs, nowMs }: Lot): number {
  return VALIDITY_HOURS.find((hours) => nowMs + hours * HOUR_MS >= deadlinesMs.bidding) ?? LONGEST_HOURS;
}

export function blankDraft(lot: Lot): Draft {
  return readDraft({}, lot, 'en');
}

export function readDraft(query: object, lot: Lot, locale: string): Draft {
  const { data } = draftQuery.safeParse(query);
  if (!data) throw new Refusal('unknown_receipt');
  const { draft, amount, minor, label, hours, kg, receipt } = data;
  return {
    id: draft,
    typedAmount: minor ? formatAmount(minor, lot.minorDigits, locale) : amount,
    amountMinor: minor ? readAs(minor) : readAmount(amount, lot, locale),
    label,
    validHours: hours ?? usualValidHours(lot),
    lotKg: kg ?? lot.totalKg,
    receiptToken: receipt,
  };
}

export function queryOf({
  id,
  typedAmount,
  amountMinor,
  label,
  validHours,
  lotKg,
  receiptToken,
}: Draft): Query {
  const amount = amountMinor.ok ? { minor: amountMinor.value } : { amount: typedAmount };
  return { ...amount, label, hours: validHours, kg: lotKg, draft: id, receipt: receiptToken };
}

/** Null while a field has a fault. */
export function bidOf({
  amountMinor,
  label,
  validHours,
  lotKg,
  receiptToken,
}: Draft): CommandInput<'bid'> | null {
  if (!amountMinor.ok || !fields.buyerLabel.safeParse(label).success) return null;
  return { amountMinor: amountMinor.value, label, validHours, receiptToken, lotKg };
}
