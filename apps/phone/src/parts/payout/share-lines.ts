// A farmer's share in words and figures. My share and the statement both show these lines.
import type { Language } from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import type { PayoutProps } from './payout-route';

export const PARTS = ['core', 'premium', 'transport'] as const;
export type Part = (typeof PARTS)[number];

export type Sale = Pick<PayoutProps, 'view' | 'lot' | 'own'>;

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

/** The share's amounts, formatted. The keys match the placeholders in the texts. */
export function shareAmounts(
  { view, own: { mine, bid, agreed } }: Sale,
  language: Language,
): Record<Part | 'kept' | 'total' | 'bid' | 'paid', string> {
  const money = (amountMinor: bigint): string => formatFor(language).money(amountMinor, view);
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
export function roundingLines({ view, own: { mine, agreed } }: Sale, language: Language): Line[] {
  const changeMinor = mine.toPayMinor - mine.keptMinor;
  if (!agreed || changeMinor === 0n) return [];
  const { t } = translator(language);
  const { money } = formatFor(language);
  const figure =
    changeMinor > 0n
      ? t('share.walk.more', { amount: money(changeMinor, view) })
      : t('share.walk.less', { amount: money(-changeMinor, view) });
  return [{ label: t('share.rounding', { unit: money(agreed.cashUnitMinor, view) }), figure }];
}

export function bidLine({ view, lot, own: { bid } }: Sale, language: Language): Line {
  const { t } = translator(language);
  const format = formatFor(language);
  return {
    label: t('share.walk.bid'),
    note: t('share.walk.bidNote', { kg: format.kg(bid.lotKg ?? lot.totalKg) }),
    figure: format.money(bid.amountMinor, view),
  };
}

/** The amount that is being split: what the buyer paid, or else the bid. */
export function splitAmountLine(sale: Sale, language: Language): Line {
  if (!sale.own.agreed) return bidLine(sale, language);
  return { label: translator(language).t('share.walk.paid'), figure: shareAmounts(sale, language).paid };
}

export function uncoveredTransportNote({ view, own }: Sale, language: Language): string | undefined {
  if (own.uncoveredTransportMinor === 0n) return undefined;
  const amount = formatFor(language).money(own.uncoveredTransportMinor, view);
  return translator(language).t('share.uncovered', { amount });
}

/** The farmer's share of the bid. Empty unless an agreed payout has taken its place. */
export function bidRecordSections(sale: Sale, language: Language): LineSection[] {
  const { t } = translator(language);
  const { view, own } = sale;
  if (!own.agreed) return [];
  const kept = {
    label: t('share.record.kept'),
    figure: formatFor(language).money(own.mine.ofBid.keptMinor, view),
  };
  return [{ title: t('share.record.title'), lines: [bidLine(sale, language), kept] }];
}
