import { namelessRowsLine } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePorts } from '../../hooks';
import type { Payout } from '../../parts/payout/payout';
import { ActionRow, Dialog } from '../../ui';
import { sheetCsv, sheetHtml } from './sheet-papers';
import { statementHtml, statementText } from './statement';

/** Each row hands one paper to the phone's share sheet. */
export function PapersDialog({ onClose, ...payout }: Payout & { onClose(): void }): ReactElement {
  const { t } = payout;
  const { sharing } = usePorts();
  const { crop } = payout.view;
  const sheetName = t('payday.sheet.file', { crop });
  const sendPdf = (name: string, html: string): Promise<void> =>
    sharing.sharePdf({ name: `${name}.pdf`, html });
  const sendFile = (extension: string, mimeType: string, text: string): Promise<void> =>
    sharing.shareFile({ name: `${sheetName}.${extension}`, mimeType, text });
  return (
    <Dialog title={t('payday.papers')} onClose={onClose}>
      <View>
        <ActionRow
          icon="send"
          label={t('payday.statement.text')}
          onPress={() => sharing.shareText(statementText(payout))}
        />
        <ActionRow
          icon="person"
          label={t('payday.statement.pdf')}
          onPress={() => sendPdf(t('payday.statement.file', { crop }), statementHtml(payout))}
        />
        {payout.sheet.rows.length > 0 && (
          <>
            <ActionRow
              icon="file"
              label={t('payday.sheet.pdf')}
              onPress={() => sendPdf(sheetName, sheetHtml(payout))}
            />
            <ActionRow
              icon="table"
              label={t('payday.sheet.csv')}
              onPress={() => sendFile('csv', 'text/csv', sheetCsv(payout))}
            />
            <ActionRow
              icon="shieldCheck"
              label={t('payday.rows.share')}
              note={t('payday.rows.note')}
              onPress={() => sendFile('json', 'application/json', `${namelessRowsLine(payout.sheet)}\n`)}
            />
          </>
        )}
      </View>
    </Dialog>
  );
}
