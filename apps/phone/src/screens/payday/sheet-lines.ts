// The payout sheet in words and figures. The screen and the papers both show these lines.
import { groupRows, type SheetRow } from '@crop-pool/core';
import type { Texts } from '../../i18n';
import type { Payout } from '../../parts/payout/payout';
import { splitAmountLine, uncoveredTransportNote, type Line } from '../../parts/payout/share-lines';
import { poolDate } from '../../parts/pool/steps';

/** Which pool and buyer a paper is about, and when its figures were known to be current. */
export function captionLines({ t, format, view, sheet, checkedAtMs }: Payout): string[] {
  return [
    t('payday.sheet.pool', { crop: view.crop, date: poolDate(format, view) }),
    t('payday.sheet.buyer', { buyer: sheet.bid.label }),
    t('payday.sheet.asOf', { time: format.dateTime(checkedAtMs ?? view.createdAtMs) }),
  ];
}

/** What was claimed or seen of a weight, where the owner and a neighbour have not given the same number. */
export function weightNotes({ t, format }: Texts, { claimedKg, vouchedKg, weighedKg }: SheetRow): string {
  const notes = [
    claimedKg !== null && t('payday.sheet.unconfirmed', { kg: format.kg(claimedKg) }),
    vouchedKg !== null && t('payday.sheet.vouched', { kg: format.kg(vouchedKg) }),
  ].filter(Boolean);
  return notes.length === 0 && weighedKg === null ? t('payday.sheet.notWeighed') : notes.join(' ');
}

/** Where all of the buyer's money goes. */
export function sumLines(payout: Payout): Line[] {
  const { t, money, sheet } = payout;
  const { payable, heldBack } = groupRows(sheet);
  const line = (label: string, amountMinor: bigint): Line => ({ label, figure: money(amountMinor) });
  return [
    payable.rows.length > 0 && line(t('payday.sheet.allKept'), payable.totalMinor),
    heldBack.rows.length > 0 && line(t('share.heldBack'), heldBack.totalMinor),
    {
      ...line(t('payday.sheet.transport'), sheet.pots.transportMinor),
      note: uncoveredTransportNote(payout),
    },
    sheet.leftOverMinor > 0n && line(t('payday.sheet.leftOver'), sheet.leftOverMinor),
    { ...splitAmountLine(payout), total: true },
  ].filter((shown) => shown !== false);
}
