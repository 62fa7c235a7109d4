import { namelessRowsLine } from '@crop-pool/core';
import { useLanguage, usePorts, useT } from '../../hooks';
import type { Sale } from '../../parts/pool/share-lines';
import type { PrintOptions } from './printed-page';
import { sheetCsv, sheetHtml, type Sheet } from './sheet';
import { statementHtml, statementText } from './statement';

export interface Documents {
  statementPdf(): Promise<void>;
  statementText(): Promise<void>;
  sheetPdf(sheet: Sheet): Promise<void>;
  sheetCsv(sheet: Sheet): Promise<void>;
  namelessRows(sheet: Sheet): Promise<void>;
}

/** Each hands one document to the phone's share sheet. */
export function useDocuments(sale: Sale): Documents {
  const t = useT();
  const language = useLanguage();
  const { device, sharing } = usePorts();
  const { crop } = sale.view;
  const printing = (): PrintOptions => ({ language, nowMs: device.serverNowMs() });
  const fileName = ({ payout, acceptedMinor }: Sheet, extension: string): string =>
    `${t(payout.bidMinor === acceptedMinor ? 'payday.sheet.file' : 'payday.paid.file', { crop })}.${extension}`;
  return {
    statementPdf: () =>
      sharing.sharePdf({
        name: `${t('payday.statement.file', { crop })}.pdf`,
        html: statementHtml(sale, printing()),
      }),
    statementText: () => sharing.shareText(statementText(sale, language)),
    sheetPdf: (sheet) =>
      sharing.sharePdf({ name: fileName(sheet, 'pdf'), html: sheetHtml(sheet, printing()) }),
    sheetCsv: (sheet) =>
      sharing.shareFile({
        name: fileName(sheet, 'csv'),
        mimeType: 'text/csv',
        text: sheetCsv(sheet, language),
      }),
    namelessRows: (sheet) =>
      sharing.shareFile({
        name: fileName(sheet, 'json'),
        mimeType: 'application/json',
        text: `${namelessRowsLine(sheet.payout)}\n`,
      }),
  };
}
