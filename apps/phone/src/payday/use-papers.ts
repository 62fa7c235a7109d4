import { namelessRowsLine } from '@crop-pool/core';
import { useAction, useLanguage, usePorts, useT, type Action } from '../hooks';
import type { Sale } from '../share/share-lines';
import { sheetCsv, sheetHtml, type Sheet } from './sheet';
import { statementHtml, statementText } from './statement';

export type Papers = Action<
  [form: 'statementPdf' | 'statementText'] | [form: 'pdf' | 'csv' | 'rows', sheet: Sheet]
>;

/** Hands a statement, or a form of the payout sheet, to the phone's share sheet. */
export function usePapers(sale: Sale): Papers {
  const t = useT();
  const language = useLanguage();
  const { farmer, sharing } = usePorts();
  const { crop } = sale.view;
  return useAction(async (form: string, sheet?: Sheet) => {
    const printing = { language, nowMs: farmer.serverNowMs() };
    if (form === 'statementText') return sharing.shareText(statementText(sale, language));
    if (!sheet) {
      return sharing.sharePdf({
        name: `${t('payday.statement.file', { crop })}.pdf`,
        html: statementHtml(sale, printing),
      });
    }
    const asBid = sheet.payout.bidMinor === sheet.acceptedMinor;
    const name = t(asBid ? 'payday.sheet.file' : 'payday.paid.file', { crop });
    if (form === 'pdf') return sharing.sharePdf({ name: `${name}.pdf`, html: sheetHtml(sheet, printing) });
    if (form === 'csv')
      return sharing.shareFile({
        name: `${name}.csv`,
        mimeType: 'text/csv',
        text: sheetCsv(sheet, language),
      });
    return sharing.shareFile({
      name: `${name}.json`,
      mimeType: 'application/json',
      text: `${namelessRowsLine(sheet.payout)}\n`,
    });
  });
}
