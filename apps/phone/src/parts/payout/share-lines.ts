// A farmer's share in words and figures. My share and the statement both show these lines.
import type { Payout } from './payout';

export const PARTS = ['core', 'premium', 'transport'] as const;
export type Part = (typeof PARTS)[number];

export interface Line {
  label: string;
  note?: string;
  figure: string;
  /** A sum of the lines above it. */
  total?: boolean;
}

export interface LineSection {
  title: string;
  lines: Line[];
  footnote?: string;
}

/** The keys match the placeholders in the texts. */
export type ShareAmounts = Record<Part | 'kept' | 'total' | 'bid' | 'paid', string>;

export function shareAmounts({ money, own }: Payout): ShareAmounts {
  const { mine, bid, agreed } = own;
  return {
    core: money(mine.core.amountMinor),
    premium: money(mine.premium.amountMinor),
    transport: money(mine.transport.amountMinor),
    kept: money(mine.toPayMinor),
    total: money(mine.toPayMinor + mine.transport.amountMinor),
    bid: money(bid.amountMinor),
    paid: money(agreed?.receivedMinor ?? bid.amountMinor),
  };
}

/** What rounding to cash adds or takes away. Empty when it changes nothing. */
export function roundingLines({ t, money, own: { mine, agreed } }: Payout): Line[] {
  const changeMinor = mine.toPayMinor - mine.keptMinor;
  if (!agreed || changeMinor === 0n) return [];
  const figure =
    changeMinor > 0n
      ? t('share.walk.more', { amount: money(changeMinor) })
      : t('share.walk.less', { amount: money(-changeMinor) });
  return [{ label: t('share.rounding', { unit: money(agreed.cashUnitMinor) }), figure }];
}

export function bidLine({ t, format, money, lot, own: { bid } }: Payout): Line {
  return {
    label: t('share.walk.bid'),
    note: t('share.walk.bidNote', { kg: format.kg(bid.lotKg ?? lot.totalKg) }),
    figure: money(bid.amountMinor),
  };
}

/** The amount that is being split: what the buyer paid, or else the bid. */
export function splitAmountLine(payout: Payout): Line {
  if (!payout.own.agreed) return bidLine(payout);
  return { label: payout.t('share.walk.paid'), figure: shareAmounts(payout).paid };
}

export function uncoveredTransportNote({ t, money, own }: Payout): string | undefined {
  if (own.uncoveredTransportMinor === 0n) return undefined;
  const amount = money(own.uncoveredTransportMinor);
  return t('share.uncovered', { amount });
}

/** The farmer's share of the bid. Empty unless an agreed payout has taken its place. */
export function bidRecordSections(payout: Payout): LineSection[] {
  const { t, money, own } = payout;
  if (!own.agreed) return [];
  const kept = { label: t('share.record.kept'), figure: money(own.mine.ofBid.keptMinor) };
  return [{ title: t('share.record.title'), lines: [bidLine(payout), kept] }];
}
