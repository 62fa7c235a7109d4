import { resplit } from '@crop-pool/core';
import { useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useAction, useDraft, useFarmer, useFetched, useFormat, useLanguage, useT } from '../../hooks';
import { KeptFigure } from '../../parts/pool/kept-figure';
import { PoolPage } from '../../parts/pool/pool-page';
import { saleRoute, type SaleProps } from '../../parts/pool/pool-route';
import { Button, Column, Failed, List, Loading, Notice, Row, Section, space } from '../../ui';
import { PaidDialog } from './paid-dialog';
import { PayoutRow, PayoutTotal } from './payout-rows';
import { differentAmountLabel, inSeatOrder, type Sheet } from './sheet';
import { useDocuments } from './use-documents';

function Payday(sale: SaleProps): ReactElement {
  const { pool, view, share } = sale;
  const { id, terms } = pool;
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const farmer = useFarmer();
  const documents = useDocuments(sale);
  const send = useAction((shareDocument: () => Promise<void>) => shareDocument());
  const [paidMinor, setPaidMinor] = useDraft<bigint | null>('paidMinor', null);
  const [asking, setAsking] = useState<Sheet | null>(null);

  const stored = useFetched(useCallback(() => farmer.payout(id), [farmer, id]));
  const stale = stored.value !== undefined && stored.value.version < share.version;
  const refresh = useEffectEvent(() => stale && stored.reload());
  useEffect(() => void refresh(), [share.version, pool.checkedAtMs]);

  const sheet = useMemo((): Sheet | undefined => {
    if (!stored.value) return undefined;
    const split = paidMinor === null ? stored.value : resplit(stored.value, paidMinor);
    return { payout: 'refused' in split ? stored.value : split, terms, acceptedMinor: stored.value.bidMinor };
  }, [stored.value, paidMinor, terms]);
  const different = sheet && differentAmountLabel(sheet, language);

  const mine = sheet?.payout.rows.find(({ seat }) => seat === view.mySeat);

  const header = (
    <Column gap="lg" style={{ paddingTop: space.lg }}>
      <KeptFigure
        amount={format.money((different && mine ? mine : share).keptMinor, terms)}
        provisional={share.provisional}
        whatIf={Boolean(different)}
      />
      <Notice tone="caution" icon="clock" text={stale ? t('payday.sheet.stale') : null} />
      {different && (
        <Column gap="xs">
          <Notice tone="caution" icon="coins" text={different} />
          <Button variant="text" label={t('payday.paid.reset')} onPress={() => setPaidMinor(null)} />
        </Column>
      )}
      <Section title={t('payday.papers')}>
        {!different && (
          <Row
            icon="send"
            label={t('payday.statement.text')}
            note={t('payday.statement.textNote')}
            onPress={() => send.run(documents.statementText)}
          />
        )}
        {sheet && (
          <>
            {!different && (
              <Row
                icon="file"
                label={t('payday.sheet.pdf')}
                note={t('payday.sheet.pdfNote')}
                onPress={() => send.run(() => documents.sheetPdf(sheet))}
              />
            )}
            <Row
              icon="table"
              label={t('payday.sheet.csv')}
              note={t('payday.sheet.csvNote')}
              onPress={() => send.run(() => documents.sheetCsv(sheet))}
            />
            <Row
              icon="shieldCheck"
              label={t('payday.rows.share')}
              note={t('payday.rows.note')}
              onPress={() => send.run(() => documents.namelessRows(sheet))}
            />
          </>
        )}
      </Section>
      {sheet ? (
        <Section title={t('payday.sheet.title')}>
          <Row
            icon="coins"
            label={t('payday.paid.open')}
            note={t('payday.paid.openNote')}
            onPress={() => setAsking(sheet)}
          />
        </Section>
      ) : stored.error ? (
        <Failed text={stored.error} onRetry={stored.reload} />
      ) : (
        <Loading />
      )}
    </Column>
  );
  const action = (
    <>
      <Notice tone="danger" text={send.error} />
      <Button
        icon="share"
        label={t(different ? 'payday.sheet.pdf' : 'payday.statement.pdf')}
        busy={send.busy}
        onPress={() =>
          send.run(sheet && different ? () => documents.sheetPdf(sheet) : documents.statementPdf)
        }
      />
    </>
  );
  return (
    <PoolPage
      pool={pool}
      title={t(different ? 'payday.paid.title' : 'payday.title')}
      scroll={false}
      action={action}
    >
      <List
        // A new key scrolls back to the top, where the different amount is named.
        key={different}
        data={sheet ? inSeatOrder(sheet.payout) : []}
        keyExtractor={({ seat }) => String(seat)}
        renderItem={({ item }) => <PayoutRow row={item} view={view} />}
        ListHeaderComponent={header}
        ListFooterComponent={sheet && <PayoutTotal payout={sheet.payout} view={view} />}
      />
      {asking && <PaidDialog {...asking} onPaid={setPaidMinor} onClose={() => setAsking(null)} />}
    </PoolPage>
  );
}

export const PaydayScreen = saleRoute(Payday, { title: 'payday.title', notYet: 'share.notOpen' });
