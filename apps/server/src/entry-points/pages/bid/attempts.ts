import { hash, randomUUID } from 'node:crypto';
import { COMMANDS } from '@crop-pool/core';
import { findOutcomes } from '../../../foundation/requests/outcomes';
import { readCookie } from '../shared/cookies';
import type { LotRequest } from '../shared/lot-request';
import { draftSecret, formIdOf } from './browser-key';
import type { Draft } from './draft';

/** Past this many from one form, a bid still replaces the one before. Only its requestId is random. */
const NUMBERED_ATTEMPTS = 16;

function requestIdOf(secret: string, attempt: number): string {
  const hex = hash('sha256', `${secret} ${attempt}`);
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

function requestIdsOf(secret: string): string[] {
  return Array.from({ length: NUMBERED_ATTEMPTS }, (_, attempt) => requestIdOf(secret, attempt));
}

/**
 * A review that was a browser's first page had no cookie yet, so its requestId follows from the address alone.
 * This gives the same attempt's id under the cookie, and leaves any other id as it is.
 */
export function requestIdUnderCookie({ request }: LotRequest, { id }: Draft, requestId: string): string {
  const attempt = requestIdsOf(draftSecret(id)).indexOf(requestId);
  return requestIdsOf(draftSecret(id, readCookie(request, 'form')))[attempt] ?? requestId;
}

/**
 * A requestId that is never sent, and is the same for every redrawing of one form. A first bid names it in `replaces`,
 * so its stored outcome tells the form's other copies that a bid has been placed, and does not lead to the receipt.
 * No bid outlasts its round or the lot's weight, so neither does this.
 */
export function placedMarkOf({ lot, request }: LotRequest, draft: Draft): string {
  const secret = draftSecret(formIdOf(draft), readCookie(request, 'form'));
  return requestIdOf(`placed ${secret} ${draft.lotKg}`, lot.round);
}

interface Attempts {
  nextRequestId: string;
  /** Set once a bid has been placed from the draft. */
  receiptToken?: string;
}

/**
 * A draft's requestIds follow from its secret, so the stored outcomes tell what has been placed from it. That is
 * how a buyer who goes Back and changes the amount replaces their bid and makes no second one.
 */
export async function loadAttempts({ sql, caller, request }: LotRequest, { id }: Draft): Promise<Attempts> {
  const requestIds = requestIdsOf(draftSecret(id, readCookie(request, 'form')));
  const outcomes = await findOutcomes(sql, caller, requestIds);
  const used = new Set(outcomes.map((outcome) => outcome.request_id));
  const applied = outcomes.find(({ result }) => result);
  return {
    nextRequestId: requestIds.find((id) => !used.has(id)) ?? randomUUID(),
    receiptToken: applied && COMMANDS.bid.result.parse(applied.result).receiptToken,
  };
}
