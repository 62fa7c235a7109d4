import {
  formatAmount,
  payoutCsv,
  sumOf,
  type Language,
  type PayoutView,
  type PoolTerms,
} from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import { nameOf } from '../../parts/pool/names';
import { html, type Html } from './html';
import { printedPage, type PrintOptions } from './printed-page';

export interface Sheet {
  payout: PayoutView;
  terms: PoolTerms;
  /** The accepted bid. Where `payout` splits another amount, every form of the sheet says so. */
  acceptedMinor: bigint;
}

export type Figures = Pick<
  PayoutView['rows'][number],
  'deliveredKg' | 'keptMinor' | 'transportMinor' | 'totalMinor'
>;

export function sheetTotals({ rows }: PayoutView): Figures {
  return {
    deliveredKg: rows.reduce((sum, row) => sum + row.deliveredKg, 0),
    keptMinor: sumOf(rows.map((row) => row.keptMinor)),
    transportMinor: sumOf(rows.map((row) => row.transportMinor)),
    totalMinor: sumOf(rows.map((row) => row.totalMinor)),
  };
}

/** Null for the sheet of the accepted bid. */
export function differentAmountLabel(
  { payout, terms, acceptedMinor }: Sheet,
  language: Language,
): string | null {
  if (payout.bidMinor === acceptedMinor) return null;
  const { money } = formatFor(language);
  return translator(language).t('payday.paid.label', {
    paid: money(payout.bidMinor, terms),
    bid: money(acceptedMinor, terms),
  });
}

export function sheetCsv(sheet: Sheet, language: Language): string {
  const { t } = translator(language);
  const { payout, terms, acceptedMinor } = sheet;
  const total = t(payout.bidMinor === acceptedMinor ? 'payday.sheet.total' : 'payday.paid.total');
  const labels = {
    alias: t('payday.sheet.alias'),
    deliveredKg: t('payday.sheet.deliveredKg'),
    kept: t('payday.sheet.kept'),
    transport: t('payday.sheet.transport'),
    total: payout.provisional ? t('payday.sheet.provisionalTotal', { total }) : total,
    unconfirmedKg: t('payday.sheet.unconfirmedKg'),
    noName: t('pool.roster.noName'),
  };
  return payoutCsv({ ...payout, rows: inSeatOrder(payout) }, terms, labels, language);
}

export function sheetHtml(sheet: Sheet, printing: PrintOptions): string {
  const { t } = translator(printing.language);
  const format = formatFor(printing.language);
  const { payout, terms } = sheet;
  const amount = (amountMinor: bigint): string =>
    formatAmount(amountMinor, terms.minorDigits, printing.language);
  const cells = ({ deliveredKg, keptMinor, transportMinor, totalMinor }: Figures): Html =>
    html`<td class="number">${format.count(deliveredKg)}</td>
      <td class="figure">${amount(keptMinor)}</td>
      <td class="number">${amount(transportMinor)}</td>
      <td class="number">${amount(totalMinor)}</td>`;
  const headings = (['deliveredKg', 'kept', 'transport', 'total'] as const).map(
    (column) =>
      html`<th class="end">
        ${t(`payday.sheet.${column}`)}<br /><small>${column !== 'deliveredKg' && terms.currency}</small>
      </th>`,
  );
  const rows = inSeatOrder(payout).map((row) => {
    const note =
      row.unconfirmedKg !== null &&
      html`<br /><small>${t('payday.sheet.unconfirmed', { kg: format.kg(row.unconfirmedKg) })}</small>`;
    return html`<tr>
      <td><bdi>${nameOf(t, row)}</bdi>${note}</td>
      ${cells(row)}
      <td></td>
    </tr>`;
  });
  const label = differentAmountLabel(sheet, printing.language);
  return printedPage({
    ...printing,
    title: t('payday.sheet.title'),
    crop: terms.crop,
    provisional: payout.provisional,
    body: html`${label !== null && html`<p class="notice">${label}</p>`}
      <table class="sheet">
        <thead>
          <tr>
            <th>${t('payday.sheet.alias')}</th>
            ${headings}
            <th class="end" width="18%">${t('payday.sheet.signature')}</th>
          </tr>
        </thead>
        <tbody>
          ${rows}
          <tr class="total">
            <td>${t('payday.sheet.total')}</td>
            ${cells(sheetTotals(payout))}
            <td></td>
          </tr>
        </tbody>
      </table>`,
  });
}

/** The order of the roster. The server's tie order means nothing to a reader. */
export function inSeatOrder({ rows }: PayoutView): PayoutView['rows'] {
  return [...rows].sort((a, b) => a.seat - b.seat);
}
