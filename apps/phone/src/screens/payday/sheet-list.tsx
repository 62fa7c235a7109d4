import { groupRows, type PoolView, type SheetRow } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat, useLanguage, useT } from '../../hooks';
import { Lines } from '../../parts/payout/lines';
import type { PayoutProps } from '../../parts/payout/payout-route';
import { nameOf } from '../../parts/pool/names';
import { Footnote, Initial, List, Notice, Row, Section, space, Stamp, WideNote } from '../../ui';
import { captionLines, sumLines, weightNotes } from './sheet-lines';

/** The payout sheet, under `header`. Only the rows near the screen are drawn, since there may be 500. */
export function SheetList({ header, ...sale }: PayoutProps & { header: ReactElement }): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [showsBid, setShowsBid] = useState(false);
  const { sheet, view } = sale;
  const { payable, heldBack } = groupRows(sheet);

  const group = (title: string, rows: SheetRow[]): ReactElement[] =>
    rows.length === 0
      ? []
      : [
          <Heading key={title} title={title} />,
          ...rows.map((row) => <FarmerRow key={row.seat} row={row} view={view} />),
        ];
  const sums = (
    <View key="sums">
      <Heading title={t('share.total')} />
      <Lines lines={sumLines(sale, language)} />
      {sheet.agreed && (
        <Row
          label={t('share.record.title')}
          figure={format.money(sheet.bid.amountMinor, view)}
          expanded={showsBid}
          onPress={() => setShowsBid(!showsBid)}
        />
      )}
    </View>
  );
  const bidRows = (sheet.agreed && showsBid ? [...payable.rows, ...heldBack.rows] : []).map((row) => (
    <Row
      key={`bid ${row.seat}`}
      label={nameOf(t, row, view.mySeat)}
      value={format.money(row.ofBid.keptMinor, view)}
    />
  ));
  const items =
    sheet.rows.length > 0
      ? [
          ...group(t('payday.sheet.title'), payable.rows),
          ...group(t('payday.sheet.heldBack'), heldBack.rows),
          sums,
          ...bidRows,
        ]
      : [<Notice key="missing" tone="caution" icon="offline" text={t('payday.sheet.needsSignal')} />];
  return (
    <List
      data={items}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <Footnote text={captionLines(sale, language).join('\n')} />
          <Footnote text={t('payday.noMoney')} />
        </>
      }
    />
  );
}

function Heading({ title }: { title: string }): ReactElement {
  return (
    <View style={{ paddingTop: space.lg }}>
      <Section title={title} />
    </View>
  );
}

function FarmerRow({ row, view }: { row: SheetRow; view: PoolView }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { weighedKg, toPayMinor, receivedMinor } = row;
  const amount = format.money(toPayMinor, view);
  return (
    <Row
      start={<Initial name={row.alias} />}
      label={nameOf(t, row, view.mySeat)}
      note={weighedKg === null ? undefined : format.kg(weighedKg)}
      {...(row.heldBack ? { value: amount } : { figure: amount })}
    >
      <WideNote text={weightNotes(row, useLanguage())} />
      {receivedMinor !== null && (
        <Stamp
          label={
            receivedMinor === toPayMinor
              ? t('payday.received.stamp')
              : t('payday.received.amount', { amount: format.money(receivedMinor, view) })
          }
        />
      )}
    </Row>
  );
}
