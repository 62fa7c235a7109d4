import { formatAmount, groupRows, payoutCsv, type Language, type SheetRow } from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import type { PayoutProps } from '../../parts/payout/payout-route';
import { bidLine, uncoveredTransportNote } from '../../parts/payout/share-lines';
import { sheetStatus, statusNote } from '../../parts/payout/status';
import { nameOf } from '../../parts/pool/names';
import { html, type Html } from './html';
import { linesTable, printedPage, printedSections } from './printed-page';
import { captionLines, sumLines, weightNotes } from './sheet-lines';

export function sheetCsv(sale: PayoutProps, language: Language): string {
  const { t } = translator(language);
  const { sheet, view } = sale;
  const status = sheetStatus(sale);
  const notes = [
    ...captionLines(sale, language),
    sheet.agreed && t('share.agreed'),
    t(`share.${status}`),
    statusNote(sale, status, language),
    uncoveredTransportNote(sale, language),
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

function payableTable({ view }: PayoutProps, rows: SheetRow[], language: Language): Html {
  const { t } = translator(language);
  const amount = (minor: bigint | null): string =>
    minor === null ? '' : formatAmount(minor, view.minorDigits, language);
  const cells = rows.map(
    (row) =>
      html`<tr>
        <td><bdi>${nameOf(t, row)}</bdi><small>${weightNotes(row, language)}</small></td>
        <td class="number">${formatFor(language).count(row.deliveredKg)}</td>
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
export function sheetHtml(sale: PayoutProps, language: Language): string {
  const { t } = translator(language);
  const { sheet, view } = sale;
  const money = (amountMinor: bigint): string => formatFor(language).money(amountMinor, view);
  const { payable, heldBack } = groupRows(sheet);
  const heldBackLines = heldBack.rows.map((row) => {
    const received =
      row.receivedMinor === null ? '' : t('payday.received.amount', { amount: money(row.receivedMinor) });
    return {
      label: nameOf(t, row),
      note: `${weightNotes(row, language)} ${received}`,
      figure: money(row.toPayMinor),
    };
  });
  const bidLines = [
    ...[...payable.rows, ...heldBack.rows].map((row) => ({
      label: nameOf(t, row),
      figure: money(row.ofBid.keptMinor),
    })),
    { label: t('payday.sheet.transport'), figure: money(sheet.bidTerms.transportMinor) },
    { ...bidLine(sale, language), total: true },
  ];
  const sections = [
    { title: t('payday.sheet.heldBack'), lines: heldBackLines },
    { title: t('share.total'), lines: sumLines(sale, language) },
  ].filter(({ lines }) => lines.length > 0);
  const record =
    sheet.agreed !== null &&
    html`<aside>
      <h2>${t('share.record.title')}</h2>
      <p>${t('payday.sheet.recordNote')}</p>
      ${linesTable(bidLines)}
    </aside>`;
  return printedPage(sale, language, {
    title: t('payday.sheet.title'),
    status: sheetStatus(sale),
    body: html`${payable.rows.length > 0 && payableTable(sale, payable.rows, language)}
    ${printedSections(sections)} ${record}`,
  });
}
