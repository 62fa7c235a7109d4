import type { PayoutView, PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { Footnote, Row, Total, WideNote } from '../../ui';
import { sheetTotals, type Figures } from './sheet';

function useFiguresNote({ deliveredKg, transportMinor, totalMinor }: Figures, view: PoolView): string {
  const format = useFormat();
  return useT()('payday.sheet.rowNote', {
    kg: format.kg(deliveredKg),
    transport: format.money(transportMinor, view),
    total: format.money(totalMinor, view),
  });
}

export function PayoutRow({ row, view }: { row: PayoutView['rows'][number]; view: PoolView }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Row label={nameOf(t, row, view.mySeat)} figure={format.money(row.keptMinor, view)}>
      <WideNote text={useFiguresNote(row, view)} />
      {row.unconfirmedKg !== null && (
        <WideNote text={t('payday.sheet.unconfirmed', { kg: format.kg(row.unconfirmedKg) })} />
      )}
    </Row>
  );
}

export function PayoutTotal({ payout, view }: { payout: PayoutView; view: PoolView }): ReactElement {
  const t = useT();
  const totals = sheetTotals(payout);
  return (
    <>
      <Total label={t('payday.sheet.allKept')} figure={useFormat().money(totals.keptMinor, view)} />
      <Footnote text={useFiguresNote(totals, view)} />
      <Footnote text={t('payday.noMoney')} />
    </>
  );
}
