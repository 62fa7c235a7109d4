import { namelessRowsLine } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useLanguage, usePorts, useT } from '../../hooks';
import type { PayoutProps } from '../../parts/payout/payout-route';
import { Dialog, Notice, Row } from '../../ui';
import { sheetCsv, sheetHtml } from './sheet-papers';
import { statementHtml, statementText } from './statement';

/** Each row hands one paper to the phone's share sheet. */
export function PapersDialog({ onClose, ...sale }: PayoutProps & { onClose(): void }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { sharing } = usePorts();
  const { crop } = sale.view;
  const sheetName = t('payday.sheet.file', { crop });
  const send = useAction((share: () => Promise<void>) => share());
  const sendPdf = (name: string, html: string): void =>
    send.run(() => sharing.sharePdf({ name: `${name}.pdf`, html }));
  const sendFile = (extension: string, mimeType: string, text: string): void =>
    send.run(() => sharing.shareFile({ name: `${sheetName}.${extension}`, mimeType, text }));
  return (
    <Dialog open title={t('payday.papers')} onClose={onClose}>
      <Notice tone="danger" text={send.error} />
      <View>
        <Row
          icon="send"
          label={t('payday.statement.text')}
          onPress={() => send.run(() => sharing.shareText(statementText(sale, language)))}
        />
        <Row
          icon="person"
          label={t('payday.statement.pdf')}
          onPress={() => sendPdf(t('payday.statement.file', { crop }), statementHtml(sale, language))}
        />
        {sale.sheet.rows.length > 0 && (
          <>
            <Row
              icon="file"
              label={t('payday.sheet.pdf')}
              onPress={() => sendPdf(sheetName, sheetHtml(sale, language))}
            />
            <Row
              icon="table"
              label={t('payday.sheet.csv')}
              onPress={() => sendFile('csv', 'text/csv', sheetCsv(sale, language))}
            />
            <Row
              icon="shieldCheck"
              label={t('payday.rows.share')}
              note={t('payday.rows.note')}
              onPress={() => sendFile('json', 'application/json', `${namelessRowsLine(sale.sheet)}\n`)}
            />
          </>
        )}
      </View>
    </Dialog>
  );
}
