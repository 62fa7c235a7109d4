import { forSms } from '../../i18n';
import type { Payout } from '../../parts/payout/payout';
import {
  bidRecordSections,
  PARTS,
  roundingLines,
  shareAmounts,
  type ShareAmounts,
} from '../../parts/payout/share-lines';
import { shareStatus } from '../../parts/payout/status';
import { inputSections, workingLines } from '../../parts/payout/working';
import { html } from './html';
import { linesTable, printedPage, printedSections } from './printed-page';

function statementValues(payout: Payout): ShareAmounts & Record<'alias' | 'crop' | 'kg', string> {
  const { alias, deliveredKg } = payout.own.mine;
  const kg = payout.format.kg(deliveredKg);
  return { ...shareAmounts(payout), alias: alias ?? '', crop: payout.view.crop, kg };
}

export function statementHtml(payout: Payout): string {
  const { t, own } = payout;
  const values = statementValues(payout);
  const lead = t(own.mine.heldBack ? 'payday.statement.leadHeldBack' : 'payday.statement.lead', values);
  const summary = linesTable([
    ...PARTS.map((part) => ({
      label: t(`share.parts.${part}.name`),
      note: t(`share.parts.${part}.note`),
      figure: values[part],
    })),
    ...roundingLines(payout),
    { label: t('share.total'), figure: values.total, total: true },
  ]);
  const sections = printedSections([
    { title: t('share.walk.title'), lines: workingLines(payout) },
    ...inputSections(payout),
  ]);
  return printedPage(payout, {
    title: t('payday.statement.title'),
    status: shareStatus(payout),
    body: html`<p class="lead">${lead}</p>
      ${summary}${sections}
      <aside>${printedSections(bidRecordSections(payout))}</aside>`,
  });
}

export function statementText(payout: Payout): string {
  const { t, own } = payout;
  const status = shareStatus(payout);
  const message = t(own.agreed ? 'payday.statement.agreedMessage' : 'payday.statement.message', {
    ...statementValues(payout),
    status: t(status === 'heldBack' ? 'payday.sheet.heldBack' : `share.${status}`),
  });
  return forSms(message);
}
