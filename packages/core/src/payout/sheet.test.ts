import { SamplePool } from '../testing/sample-pool';
import { groupRows, namelessRowsLine } from './rows';
import { payoutSheet, sheetIfAgreed } from './sheet';

const PAYOUT = { receivedMinor: 700_050n, transportMinor: 8000n, cashUnitMinor: 100n };
const sheetOf = (pool: SamplePool) => payoutSheet(pool.view())!;
const seatsOf = ({ rows }: { rows: { seat: number }[] }) => rows.map(({ seat }) => seat);

test("with nothing agreed, the sheet is the server's split of the bid", () => {
  const pool = SamplePool.sold();
  pool.confirm(2, 300);
  const sheet = sheetOf(pool);
  expect(sheet.rows.map((row) => row.totalMinor)).toEqual(pool.audit().rows.map((row) => row.totalMinor));
  expect(sheet.mine.toPayMinor).toBe(pool.view().myShare!.keptMinor);
});

test('a part with no confirmed weight is held back, and its promised kg is not there to show', () => {
  const pool = SamplePool.sold();
  pool.confirm(4, 150);
  pool.confirm(1, 120);
  const { payable, heldBack } = groupRows(sheetOf(pool));
  expect([seatsOf(payable), seatsOf(heldBack)]).toEqual([
    [1, 4],
    [2, 3, 5],
  ]);
  expect(heldBack.rows.map((row) => row.weighedKg)).toEqual([null, null, null]);
  expect(payable.totalMinor + heldBack.totalMinor + pool.transportMinor).toBe(pool.bids[0]);
});

test('an agreed payout leads, the split of the bid stays beside it, and a new round voids it', () => {
  const pool = SamplePool.sold();
  const before = sheetOf(pool);
  const preview = sheetIfAgreed(pool.view(), PAYOUT);
  pool.agree({ kind: 'payout', ...PAYOUT });
  const sheet = sheetOf(pool);
  expect(sheet).toEqual(preview);
  expect([groupRows(sheet).heldBack.totalMinor, sheet.leftOverMinor]).toEqual([692_000n, 50n]);
  expect(sheet.rows.map((row) => row.ofBid.keptMinor)).toEqual(before.rows.map((row) => row.toPayMinor));
  pool.round++;
  expect(sheetOf(pool)).toEqual(before);
});

test('there is no sheet while every weight stands at 0 kg', () => {
  const view = SamplePool.sold().view();
  expect(
    payoutSheet({ ...view, members: view.members.map((member) => ({ ...member, confirmedKg: 0 })) }),
  ).toBeNull();
});

test("a view without the seats' order gives the farmer's own amount alone", () => {
  const view = SamplePool.sold().view();
  expect(payoutSheet({ ...view, seatsInTieOrder: [] })).toMatchObject({
    rows: [],
    mine: { seat: 1, heldBack: true, toPayMinor: payoutSheet(view)!.mine.toPayMinor },
  });
});

test('the nameless line holds the terms, kg and weights in tie order, and nothing else', () => {
  const pool = SamplePool.sold([1, 2]);
  pool.confirm(1, 60);
  expect(namelessRowsLine(sheetOf(pool))).toBe(
    '{"bidMinor":"1000001","premiumRateBp":1000,"transportMinor":"5000","rows":' +
      '[{"deliveredKg":450,"premiumWeight":"2073600"},{"deliveredKg":60,"premiumWeight":"414720"}]}',
  );
});
