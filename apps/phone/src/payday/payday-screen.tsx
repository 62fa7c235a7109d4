import { resplit } from '@crop-pool/core';
import { useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDraft, useFarmer, useFormat, useLanguage, useT } from '../hooks';
import { nameOf } from '../pool/names';
import { PoolPage } from '../pool/pool-page';
import { saleRoute, type SaleProps } from '../pool/pool-route';
import { useFetched } from '../pool/use-fetched';
import { Button, Column, Failed, List, Loading, Notice, Row, Section, space, Text, Total } from '../ui';
import { PaidDialog } from './paid-dialog';
import { differentAmountLabel, inSeatOrder, sheetTotals, type Sheet } from './sheet';
import { usePapers } from './use-papers';

function Payday(sale: SaleProps): ReactElement {
  const { pool, view, share } = sale;
  const { id, terms } = pool;
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const farmer = useFarmer();
  const papers = usePapers(sale);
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

  const figures = (row: ReturnType<typeof sheetTotals>): string =>
    t('payday.sheet.rowNote', {
      kg: format.kg(row.deliveredKg),
      transport: format.money(row.transportMinor, terms),
      total: format.money(row.totalMinor, terms),
    });
  const totals = sheet && sheetTotals(sheet.payout);

  const header = (
    <Column gap="lg" style={{ paddingTop: space.lg }}>
      <Notice
        tone="caution"
        icon="clock"
        text={stale ? t('payday.sheet.stale') : share.provisional ? t('share.provisionalNote') : null}
      />
      <Notice tone="caution" icon="coins" title={t('payday.paid.title')} text={different}>
        <Button variant="outline" label={t('payday.paid.reset')} onPress={() => setPaidMinor(null)} />
      </Notice>
      <Section title={t('payday.papers')}>
        {!different && (
          <Row
            icon="send"
            label={t('payday.statement.text')}
            note={t('payday.statement.textNote')}
            onPress={() => papers.run('statementText')}
          />
        )}
        {sheet && (
          <>
            {!different && (
              <Row
                icon="file"
                label={t('payday.sheet.pdf')}
                note={t('payday.sheet.pdfNote')}
                onPress={() => papers.run('pdf', sheet)}
              />
            )}
            <Row
              icon="table"
              label={t('payday.sheet.csv')}
              note={t('payday.sheet.csvNote')}
              onPress={() => papers.run('csv', sheet)}
            />
            <Row
              icon="shieldCheck"
              label={t('payday.rows.share')}
              note={t('payday.rows.note')}
              onPress={() => papers.run('rows', sheet)}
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
      <Notice tone="danger" text={papers.error} />
      <Button
        icon="share"
        label={t(different ? 'payday.sheet.pdf' : 'payday.statement.pdf')}
        busy={papers.busy}
        onPress={() => (sheet && different ? papers.run('pdf', sheet) : papers.run('statementPdf'))}
      />
    </>
  );
  return (
    <PoolPage pool={pool} title={t('payday.title')} scroll={false} action={action}>
      <List
        data={sheet ? inSeatOrder(sheet.payout) : []}
        keyExtractor={({ seat }) => String(seat)}
        renderItem={({ item }) => (
          <Row label={nameOf(t, item, view.mySeat)} figure={format.money(item.keptMinor, terms)}>
            <Text variant="note">{figures(item)}</Text>
            {item.unconfirmedKg !== null && (
              <Text variant="note">
                {t('payday.sheet.unconfirmed', { kg: format.kg(item.unconfirmedKg) })}
              </Text>
            )}
          </Row>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          totals && (
            <Column gap="sm">
              <Total label={t('payday.sheet.allKept')} figure={format.money(totals.keptMinor, terms)} />
              <Text variant="note">{figures(totals)}</Text>
              <Text variant="note">{t('payday.noMoney')}</Text>
            </Column>
          )
        }
      />
      {asking && <PaidDialog {...asking} onPaid={setPaidMinor} onClose={() => setAsking(null)} />}
    </PoolPage>
  );
}

export const PaydayScreen = saleRoute(Payday, { title: 'payday.title', notYet: 'share.notOpen' });
