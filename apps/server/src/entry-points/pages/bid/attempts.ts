import { hash, randomUUID } from 'node:crypto';
import { COMMANDS } from '@crop-pool/core';
import type { BuyerCaller } from '../../../foundation/services/callers';
import { findOutcomes } from '../../../foundation/requests/outcomes';
import type { Sql } from '../../../foundation/db/tables';
import type { Lot } from '../../../sale/views/buyer-view';
import type { Draft } from './draft';

/** Past this many from one form, a bid still replaces the one before. Only its requestId is random. */
const NUMBERED_ATTEMPTS = 16;

function requestIdOf(draftSecret: string, attempt: number): string {
  const hex = hash('sha256', `${draftSecret} ${attempt}`);
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/**
 * A requestId that is never sent, and is the same for every redrawing of one form. A first bid names it in `replaces`,
 * so its stored outcome tells the form's other copies that a bid has been placed, and does not lead to the receipt.
 * No bid outlasts its round or the lot's weight, so neither does this.
 */
export function placedMarkOf({ id, firstId, lotKg }: Draft, { round }: Lot): string {
  return requestIdOf(`placed ${firstId ?? id} ${lotKg}`, round);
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
export async function loadAttempts(db: Sql, caller: BuyerCaller, draftSecret: string): Promise<Attempts> {
  const requestIds = Array.from({ length: NUMBERED_ATTEMPTS }, (_, attempt) =>
    requestIdOf(draftSecret, attempt),
  );
  const outcomes = await findOutcomes(db, caller, requestIds);
  const used = new Set(outcomes.map((outcome) => outcome.request_id));
  const applied = outcomes.find(({ result }) => result);
  return {
    nextRequestId: requestIds.find((id) => !used.has(id)) ?? randomUUID(),
    receiptToken: applied && COMMANDS.bid.result.parse(applied.result).receiptToken,
  };
}
