// Whether amounts can be paid as they stand. Screens and papers both read it, so they never disagree.
import type { PoolView } from '@crop-pool/core';
import type { Payout } from './payout';

export type PayoutStatus = 'final' | 'provisional' | 'heldBack';

/** A lot that is only this much short is within what two scales differ by. */
const TOLERATED_SHORTFALL_PERCENT = 1;

export function isChangeProposed({ proposals }: PoolView): boolean {
  return proposals.some(({ proposal }) => proposal.kind !== 'more_time');
}

export function sheetStatus({ view, sheet }: Payout): PayoutStatus {
  return sheet.final && !isChangeProposed(view) ? 'final' : 'provisional';
}

export function shareStatus(payout: Payout): PayoutStatus {
  return payout.own.mine.heldBack ? 'heldBack' : sheetStatus(payout);
}

/** What to know before money is handed out by these amounts. Empty when there is nothing. */
export function statusNote({ t, format, view, lot, sheet }: Payout, status: PayoutStatus): string {
  const { kg } = format;
  const deliveredKg = sheet.rows.reduce((sum, row) => sum + row.deliveredKg, 0);
  const isShort = 100 * (lot.totalKg - deliveredKg) > TOLERATED_SHORTFALL_PERCENT * lot.totalKg;
  // The whole bid is split until a payout is agreed, though a buyer may pay only for what arrived.
  const mayBePaidLess = status === 'final' && !sheet.agreed && sheet.rows.length > 0 && isShort;
  return [
    status !== 'final' && !sheet.final && t(`share.${status}Note`),
    isChangeProposed(view) && t('share.changeProposed'),
    mayBePaidLess && t('share.shortLot', { delivered: kg(deliveredKg), promised: kg(lot.totalKg) }),
  ]
    .filter(Boolean)
    .join(' ');
}
