import { payoutSheet, type PayoutSheet, type PoolView } from '@crop-pool/core';
import type { Texts } from '../../i18n';

/** A sale's amounts, and the texts to word them. Every screen and paper that shows a share is made from it. */
export interface Payout extends Texts {
  view: PoolView;
  lot: NonNullable<PoolView['lot']>;
  checkedAtMs: number | null;
  /** The same on every phone. */
  sheet: PayoutSheet;
  /** For the farmer's own amount. See `ownSheet`. */
  own: PayoutSheet;
  /** Writes an amount in the pool's currency. */
  money(amountMinor: bigint): string;
}

/** Null while there is nothing to share out. */
export function payoutOf(texts: Texts, view: PoolView, checkedAtMs: number | null): Payout | null {
  const sheet = payoutSheet(view);
  if (!sheet || !view.lot) return null;
  const money = (amountMinor: bigint): string => texts.format.money(amountMinor, view);
  return { ...texts, view, lot: view.lot, checkedAtMs, sheet, own: sheet, money };
}
