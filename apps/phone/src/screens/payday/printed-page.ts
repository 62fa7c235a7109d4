import { directionOf, type Language } from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import { PALETTES } from '../../ui/theme';
import { html, type Html } from './html';

export interface PrintOptions {
  language: Language;
  nowMs: number;
}

interface PrintedPage extends PrintOptions {
  title: string;
  crop: string;
  provisional: boolean;
  body: Html;
}

const { cover, gilt, ink, inkSoft, rule, stamp } = PALETTES.light;

// No background colours: printers drop them, and ink is expensive.
// prettier-ignore
const STYLE = html`<style>
  @page { margin: 16mm }
  body { margin: 0; color: ${ink}; font: 10.5pt/1.35 sans-serif; overflow-wrap: anywhere }
  h1, h2, .lead, .figure { font-family: serif; font-weight: 700; font-variant-numeric: lining-nums tabular-nums }
  header { display: flex; justify-content: space-between; align-items: center; gap: 12pt; border-bottom: 2pt solid ${gilt} }
  h1 { margin: 0; color: ${cover}; font-size: 20pt }
  h2 { margin: 12pt 0 0; border-bottom: 1.5pt solid ${cover}; font-size: 13pt; break-after: avoid }
  p { margin: 5pt 0 }
  small { color: ${inkSoft}; font-weight: 400 }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 3pt 4pt; border-bottom: 0.75pt solid ${rule}; text-align: start }
  .sheet td, .sheet th { padding: 9pt 6pt }
  .end, .figure, .number { text-align: end }
  .sheet .end, .sheet .figure, .sheet .number { text-align: right }
  .figure, .number { white-space: nowrap }
  th { vertical-align: top }
  .lead { font-size: 20pt }
  .total td { border-top: 1.5pt solid ${ink}; border-bottom: 3pt double ${ink}; font-weight: 700 }
  .stamp { padding: 4pt 10pt; border: 2pt solid; color: ${stamp}; font-weight: 700; white-space: nowrap }
  .notice { padding: 6pt; border: 1pt solid; font-weight: 700 }
</style>`;

/** A whole page for printing, with nothing to fetch. */
export function printedPage({ title, crop, provisional, body, language, nowMs }: PrintedPage): string {
  const { t } = translator(language);
  return html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p><bdi>${crop}</bdi> · ${formatFor(language).date(nowMs)}</p>
          </div>
          <div class="stamp">${t(provisional ? 'share.provisional' : 'share.final')}</div>
        </header>
        ${provisional && html`<p class="notice">${t('share.provisionalNote')}</p>`} ${body}
        <p><small>${t('common.appName')} · ${t('payday.noMoney')}</small></p>
      </body>
    </html>`.markup;
}
