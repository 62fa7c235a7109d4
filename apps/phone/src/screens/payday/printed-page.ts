import { directionOf } from '@crop-pool/core';
import type { Payout } from '../../parts/payout/payout';
import type { Line, LineSection } from '../../parts/payout/share-lines';
import { statusNote, type PayoutStatus } from '../../parts/payout/status';
import { PALETTES } from '../../ui/theme';
import { html, type Html } from './html';
import { captionLines } from './sheet-lines';

interface PrintedPage {
  title: string;
  status: PayoutStatus;
  body: Html;
}

const { cover, gilt, ink, inkSoft, rule, stamp } = PALETTES.light;

// No background colours: printers drop them, and ink is expensive.
// prettier-ignore
const STYLE = html`<style>
  @page { margin: 14mm 16mm }
  body { margin: 0; color: ${ink}; font: 10pt/1.3 sans-serif; overflow-wrap: anywhere }
  h1, h2, .lead, .figure { font-family: serif; font-weight: 700; font-variant-numeric: lining-nums tabular-nums }
  header { display: flex; align-items: center; gap: 6pt }
  h1 { flex: 1; margin: 0; color: ${cover}; font-size: 20pt }
  h2 { margin: 10pt 0 0; border-bottom: 1.5pt solid ${cover}; font-size: 12pt; break-after: avoid }
  p { margin: 4pt 0 }
  small { color: ${inkSoft}; font-weight: 400 }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 2pt 4pt; border-bottom: 0.75pt solid ${rule}; text-align: start }
  th { vertical-align: top }
  .sheet td, .sheet th { padding: 9pt 4pt; font-size: 11pt }
  .sheet small { display: block }
  .end, .figure, .number { text-align: end }
  .sheet .end, .sheet .figure, .sheet .number { text-align: right }
  .figure, .number { white-space: nowrap }
  .caption { padding-bottom: 4pt; border-bottom: 2pt solid ${gilt} }
  .lead { font-size: 18pt }
  .total td { border-top: 1.5pt solid ${ink}; border-bottom: 3pt double ${ink}; font-weight: 700 }
  .stamp { padding: 4pt 10pt; border: 2pt solid; color: ${stamp}; font-weight: 700; white-space: nowrap }
  .notice { padding: 6pt; border: 1pt solid; font-weight: 700 }
  aside { color: ${inkSoft}; font-size: 9pt }
  aside .figure { font: inherit }
</style>`;

export function linesTable(lines: Line[]): Html {
  const rows = lines.map(
    ({ label, note = '', figure, total }) =>
      html`<tr class="${total ? 'total' : ''}">
        <td><bdi>${label}</bdi>&ensp;<small>${note}</small></td>
        <td class="figure">${figure}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

export function printedSections(sections: LineSection[]): Html[] {
  return sections.map(
    ({ title, lines, footnote = '' }) =>
      html`<h2>${title}</h2>
        ${linesTable(lines)}<small>${footnote}</small>`,
  );
}

/** A whole page for printing, with nothing to fetch. */
export function printedPage(payout: Payout, { title, status, body }: PrintedPage): string {
  const { t, language } = payout;
  const warning = statusNote(payout, status);
  return html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          ${payout.sheet.agreed !== null && html`<div class="stamp">${t('share.agreed')}</div>`}
          <div class="stamp">${t(`share.${status}`)}</div>
        </header>
        <p class="caption">${captionLines(payout).join(' · ')}</p>
        ${warning !== '' && html`<p class="notice">${warning}</p>`} ${body}
        <p><small>${t('common.appName')} · ${t('payday.noMoney')}</small></p>
      </body>
    </html>`.markup;
}
