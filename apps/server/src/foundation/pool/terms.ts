import { extendDeadlines, isOpenStage } from '@crop-pool/core';
import type { DeadlinesMs, OpenStage, NewPoolTerms, SaleTerms } from '@crop-pool/core';
import type { DeadlineColumns, Row } from '../db/tables';

export function deadlinesOf(pool: DeadlineColumns): DeadlinesMs {
  return {
    seal: pool.seal_deadline_ms,
    reveal: pool.reveal_deadline_ms,
    grading: pool.grading_deadline_ms,
    bidding: pool.bidding_deadline_ms,
    delivery: pool.delivery_deadline_ms,
  };
}

export function deadlineColumns(deadlinesMs: DeadlinesMs): DeadlineColumns {
  return {
    seal_deadline_ms: deadlinesMs.seal,
    reveal_deadline_ms: deadlinesMs.reveal,
    grading_deadline_ms: deadlinesMs.grading,
    bidding_deadline_ms: deadlinesMs.bidding,
    delivery_deadline_ms: deadlinesMs.delivery,
  };
}

/** When the open stage closes, or the wait after delivery ends. Null once the pool has ended. */
export function openDeadlineMs(pool: Row<'pools'>): number | null {
  return isOpenStage(pool.stage) ? (pool.grace_ends_at_ms ?? deadlinesOf(pool)[pool.stage]) : null;
}

/** Moves the open stage's deadline and the later ones. After the delivery deadline, it moves the end of the wait. */
export function postponedDeadlines(pool: Row<'pools'>, byMs: number): Partial<Row<'pools'>> {
  if (pool.grace_ends_at_ms !== null) return { grace_ends_at_ms: pool.grace_ends_at_ms + byMs };
  return deadlineColumns(extendDeadlines(deadlinesOf(pool), pool.stage as OpenStage, byMs));
}

export function termsOf(pool: Row<'pools'>): NewPoolTerms {
  return {
    crop: pool.crop,
    currency: pool.currency,
    minorDigits: pool.minor_digits,
    premiumRateBp: pool.premium_rate_bp,
    transportMinor: pool.transport_minor,
    expectedFarmers: pool.expected_farmers,
    deadlinesMs: deadlinesOf(pool),
    bagKg: pool.bag_kg,
    collectionPlace: pool.collection_place,
    collection: pool.collection,
    timeZone: pool.time_zone,
  };
}

export function saleTerms(pool: Row<'pools'>, bidMinor: bigint): SaleTerms {
  return { bidMinor, premiumRateBp: pool.premium_rate_bp, transportMinor: pool.transport_minor };
}

export function buyerPagePath(buyerToken: string): string {
  return `/b/${buyerToken}`;
}
