import type { Language } from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import { PARTS, shareAmounts, shareSections, type Line, type Sale } from '../../parts/pool/share-lines';
import { html, type Html } from './html';
import { printedPage, type PrintOptions } from './printed-page';

const aliasOf = ({ view }: Sale): string =>
  view.members.find(({ seat }) => seat === view.mySeat)?.alias ?? '';

function table(lines: Line[]): Html {
  const rows = lines.map(
    ({ label, note = '', figure, total }) =>
      html`<tr class="${total ? 'total' : ''}">
        <td>${label}&ensp;<small>${note}</small></td>
        <td class="figure">${figure}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

export function statementHtml(sale: Sale, printing: PrintOptions): string {
  const { t } = translator(printing.language);
  const amounts = shareAmounts(sale, printing.language);
  const summary = table([
    ...PARTS.map((part) => ({
      label: t(`share.parts.${part}.name`),
      note: t(`share.parts.${part}.note`),
      figure: amounts[part],
    })),
    { label: t('share.total'), note: t('share.totalNote'), figure: amounts.total, total: true },
  ]);
  const sections = shareSections(sale, printing.language).map(
    ({ title, lines, footnote = '' }) =>
      html`<h2>${title}</h2>
        ${table(lines)}<small>${footnote}</small>`,
  );
  const lead = t('payday.statement.lead', { alias: aliasOf(sale), kept: amounts.kept });
  return printedPage({
    ...printing,
    title: t('payday.statement.title'),
    crop: sale.view.crop,
    provisional: sale.share.provisional,
    body: html`<p class="lead">${lead}</p>
      ${summary}${sections}`,
  });
}

export function statementText(sale: Sale, language: Language): string {
  const { t } = translator(language);
  const { view, share } = sale;
  const message = t('payday.statement.message', {
    ...shareAmounts(sale, language),
    alias: aliasOf(sale),
    crop: view.crop,
    kg: formatFor(language).kg(share.deliveredKg),
    status: t(share.provisional ? 'share.provisional' : 'share.final'),
  });
  // The SMS alphabet has no non-breaking space, and one would more than double the messages paid for.
  return message.replace(/[\u00a0\u202f]/g, ' ');
}
