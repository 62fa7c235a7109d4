import { formatAmount, groupRows, payoutCsv, type SheetRow } from '@crop-pool/core';
import type { Payout } from '../../parts/payout/payout';
import { bidLine, uncoveredTransportNote } from '../../parts/payout/share-lines';
import { sheetStatus, statusNote } from '../../parts/payout/status';
import { nameOf } from '../../parts/pool/names';
import { html, type Html } from './html';
import { linesTable, printedPage, printedSections } from './printed-page';
import { captionLines, sumLines, weightNotes } from './sheet-lines';

export function sheetCsv(payout: Payout): string {
  const { t, language, sheet, view } = payout;
  const status = sheetStatus(payout);
  const notes = [
    ...captionLines(payout),
    sheet.agreed && t('share.agreed'),
    t(`share.${status}`),
    statusNote(payout, status),
    uncoveredTransportNote(payout),
  ];
  const labels = {
    alias: t('payday.sheet.alias'),
    deliveredKg: t('payday.sheet.deliveredKg'),
    kept: t('payday.sheet.kept'),
    heldBack: t('payday.sheet.heldBack'),
    transport: t('payday.sheet.transport'),
    total: t('share.total'),
    received: t('payday.received.stamp'),
    keptOfBid: t('payday.sheet.keptOfBid'),
    claimedKg: t('payday.sheet.unconfirmedKg'),
    vouchedKg: t('payday.sheet.vouchedKg'),
    leftOver: t('payday.sheet.leftOver'),
    noName: t('pool.roster.noName'),
    notes: notes.flatMap((note) => note || []),
  };
  return payoutCsv(sheet, view, labels, language);
}

function payableTable(payout: Payout, rows: SheetRow[]): Html {
  const { t, format, language, view } = payout;
  const amount = (minor: bigint | null): string =>
    minor === null ? '' : formatAmount(minor, view.minorDigits, language);
  const cells = rows.map(
    (row) =>
      html`<tr>
        <td><bdi>${nameOf(t, row)}</bdi><small>${weightNotes(payout, row)}</small></td>
        <td class="number">${format.count(row.deliveredKg)}</td>
        <td class="figure">${amount(row.toPayMinor)}</td>
        <td class="number">${amount(row.receivedMinor)}</td>
        <td></td>
      </tr>`,
  );
  return html`<table class="sheet">
    <thead>
      <tr>
        <th>${t('payday.sheet.alias')}</th>
        <th class="end">${t('payday.sheet.deliveredKg')}</th>
        <th class="end">${t('payday.sheet.kept')}<small>${view.currency}</small></th>
        <th class="end">${t('payday.received.stamp')}<small>${view.currency}</small></th>
        <th class="end" width="22%">${t('payday.sheet.signature')}</th>
      </tr>
    </thead>
    <tbody>
      ${cells}
    </tbody>
  </table>`;
}

/** Held-back parts get a table of their own, with no room to sign. */
export function sheetHtml(payout: Payout): string {
  const { t, money, sheet } = payout;
  const { payable, heldBack } = groupRows(sheet);
  const heldBackLines = heldBack.rows.map((row) => {
    const received =
      row.receivedMinor === null ? '' : t('payday.received.amount', { amount: money(row.receivedMinor) });
    return {
      label: nameOf(t, row),
      note: `${weightNotes(payout, row)} ${received}`,
      figure: money(row.toPayMinor),
    };
  });
  const bidLines = [
    ...[...payable.rows, ...heldBack.rows].map((row) => ({
      label: nameOf(t, row),
      figure: money(row.ofBid.keptMinor),
    })),
    { label: t('payday.sheet.transport'), figure: money(sheet.bidTerms.transportMinor) },
    { ...bidLine(payout), total: true },
  ];
  const sections = [
    { title: t('payday.sheet.heldBack'), lines: heldBackLines },
    { title: t('share.total'), lines: sumLines(payout) },
  ].filter(({ lines }) => lines.length > 0);
  const record =
    sheet.agreed !== null &&
    html`<aside>
      <h2>${t('share.record.title')}</h2>
      <p>${t('payday.sheet.recordNote')}</p>
      ${linesTable(bidLines)}
    </aside>`;
  return printedPage(payout, {
    title: t('payday.sheet.title'),
    status: sheetStatus(payout),
    body: html`${payable.rows.length > 0 && payableTable(payout, payable.rows)} ${printedSections(sections)}
    ${record}`,
  });
}
