import type { Language } from '@crop-pool/core';
import { formatFor, translator } from '../../i18n';
import type { PayoutProps } from '../../parts/payout/payout-route';
import { bidRecordSections, PARTS, roundingLines, shareAmounts } from '../../parts/payout/share-lines';
import { shareStatus } from '../../parts/payout/status';
import { inputSections, workingLines } from '../../parts/payout/working';
import { html } from './html';
import { linesTable, printedPage, printedSections } from './printed-page';

function statementValues(
  sale: PayoutProps,
  language: Language,
): ReturnType<typeof shareAmounts> & Record<'alias' | 'crop' | 'kg', string> {
  const { alias, deliveredKg } = sale.own.mine;
  const kg = formatFor(language).kg(deliveredKg);
  return { ...shareAmounts(sale, language), alias: alias ?? '', crop: sale.view.crop, kg };
}

export function statementHtml(sale: PayoutProps, language: Language): string {
  const { t } = translator(language);
  const values = statementValues(sale, language);
  const lead = t(sale.own.mine.heldBack ? 'payday.statement.leadHeldBack' : 'payday.statement.lead', values);
  const summary = linesTable([
    ...PARTS.map((part) => ({
      label: t(`share.parts.${part}.name`),
      note: t(`share.parts.${part}.note`),
      figure: values[part],
    })),
    ...roundingLines(sale, language),
    { label: t('share.total'), figure: values.total, total: true },
  ]);
  const sections = printedSections([
    { title: t('share.walk.title'), lines: workingLines(sale, language) },
    ...inputSections(sale, language),
  ]);
  return printedPage(sale, language, {
    title: t('payday.statement.title'),
    status: shareStatus(sale),
    body: html`<p class="lead">${lead}</p>
      ${summary}${sections}
      <aside>${printedSections(bidRecordSections(sale, language))}</aside>`,
  });
}

export function statementText(sale: PayoutProps, language: Language): string {
  const { t } = translator(language);
  const status = shareStatus(sale);
  const message = t(sale.own.agreed ? 'payday.statement.agreedMessage' : 'payday.statement.message', {
    ...statementValues(sale, language),
    status: t(status === 'heldBack' ? 'payday.sheet.heldBack' : `share.${status}`),
  });
  // The SMS alphabet has no non-breaking space, and one would more than double the messages paid for.
  return message.replace(/[\u00a0\u202f]/g, ' ');
}
