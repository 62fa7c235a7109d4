import { groupRows, type SheetRow } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Lines } from '../../parts/payout/lines';
import type { Payout } from '../../parts/payout/payout';
import { nameOf } from '../../parts/pool/names';
import { Footnote, Initial, List, Notice, Row, Section, space, Stamp, WideNote } from '../../ui';
import { captionLines, sumLines, weightNotes } from './sheet-lines';

/** The payout sheet, under `header`. Only the rows near the screen are drawn, since there may be 500. */
export function SheetList({ header, ...payout }: Payout & { header: ReactElement }): ReactElement {
  const [showsBid, setShowsBid] = useState(false);
  const { t, money, sheet, view } = payout;
  const { payable, heldBack } = groupRows(sheet);

  const group = (title: string, rows: SheetRow[]): ReactElement[] =>
    rows.length === 0
      ? []
      : [
          <Heading key={title} title={title} />,
          ...rows.map((row) => <FarmerRow key={row.seat} row={row} payout={payout} />),
        ];
  const sums = (
    <View key="sums">
      <Heading title={t('share.total')} />
      <Lines lines={sumLines(payout)} />
      {sheet.agreed && (
        <Row
          label={t('share.record.title')}
          figure={money(sheet.bid.amountMinor)}
          expanded={showsBid}
          onPress={() => setShowsBid(!showsBid)}
        />
      )}
    </View>
  );
  const bidRows = (sheet.agreed && showsBid ? [...payable.rows, ...heldBack.rows] : []).map((row) => (
    <Row key={`bid ${row.seat}`} label={nameOf(t, row, view.mySeat)} value={money(row.ofBid.keptMinor)} />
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
          <Footnote text={captionLines(payout).join('\n')} />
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

function FarmerRow({ row, payout }: { row: SheetRow; payout: Payout }): ReactElement {
  const { t, format, money, view } = payout;
  const { weighedKg, toPayMinor, receivedMinor } = row;
  const amount = money(toPayMinor);
  return (
    <Row
      start={<Initial name={row.alias} />}
      label={nameOf(t, row, view.mySeat)}
      note={weighedKg === null ? undefined : format.kg(weighedKg)}
      {...(row.heldBack ? { value: amount } : { figure: amount })}
    >
      <WideNote text={weightNotes(payout, row)} />
      {receivedMinor !== null && (
        <Stamp
          label={
            receivedMinor === toPayMinor
              ? t('payday.received.stamp')
              : t('payday.received.amount', { amount: money(receivedMinor) })
          }
        />
      )}
    </Row>
  );
}
