// The payout sheet in words and figures. The screen and the papers both show these lines.
import { groupRows, type Language, type SheetRow } from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import type { PayoutProps } from '../../parts/payout/payout-route';
import { splitAmountLine, uncoveredTransportNote, type Line } from '../../parts/payout/share-lines';
import { poolDate } from '../../parts/pool/steps';

/** Which pool and buyer a paper is about, and when its figures were known to be current. */
export function captionLines({ pool, view, sheet }: PayoutProps, language: Language): string[] {
  const { t } = translator(language);
  const format = formatFor(language);
  return [
    t('payday.sheet.pool', { crop: view.crop, date: poolDate(format, view) }),
    t('payday.sheet.buyer', { buyer: sheet.bid.label }),
    t('payday.sheet.asOf', { time: format.dateTime(pool.checkedAtMs ?? view.createdAtMs) }),
  ];
}

/** What was claimed or seen of a weight, where the owner and a neighbour have not given the same number. */
export function weightNotes({ claimedKg, vouchedKg, weighedKg }: SheetRow, language: Language): string {
  const { t } = translator(language);
  const { kg } = formatFor(language);
  const notes = [
    claimedKg !== null && t('payday.sheet.unconfirmed', { kg: kg(claimedKg) }),
    vouchedKg !== null && t('payday.sheet.vouched', { kg: kg(vouchedKg) }),
  ].filter(Boolean);
  return notes.length === 0 && weighedKg === null ? t('payday.sheet.notWeighed') : notes.join(' ');
}

/** Where all of the buyer's money goes. */
export function sumLines(sale: PayoutProps, language: Language): Line[] {
  const { t } = translator(language);
  const { sheet, view } = sale;
  const { payable, heldBack } = groupRows(sheet);
  const line = (label: string, amountMinor: bigint): Line => ({
    label,
    figure: formatFor(language).money(amountMinor, view),
  });
  return [
    payable.rows.length > 0 && line(t('payday.sheet.allKept'), payable.totalMinor),
    heldBack.rows.length > 0 && line(t('share.heldBack'), heldBack.totalMinor),
    {
      ...line(t('payday.sheet.transport'), sheet.pots.transportMinor),
      note: uncoveredTransportNote(sale, language),
    },
    sheet.leftOverMinor > 0n && line(t('payday.sheet.leftOver'), sheet.leftOverMinor),
    { ...splitAmountLine(sale, language), total: true },
  ].filter((shown) => shown !== false);
}
