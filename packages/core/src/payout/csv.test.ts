import { SamplePool } from '../testing/sample-pool';
import type { MemberView } from '../wire/pool-view';
import { payoutCsv } from './csv';
import { payoutSheet } from './sheet';

const labels = {
  alias: 'Farmer',
  deliveredKg: 'Kg',
  kept: 'Keeps',
  heldBack: 'Held back',
  transport: 'Transport',
  total: 'Total',
  received: 'Received',
  keptOfBid: 'By the bid',
  claimedKg: 'Not confirmed',
  vouchedKg: 'Seen',
  leftOver: 'Left over',
  noName: 'No name',
  notes: ['=Beans', 'Final'],
};
const money = { currency: 'KES', minorDigits: 2 };

/** One farmer for each change, with 120 kg confirmed, who would keep 1,500.00 of the bid. */
function sheet(changes: Partial<MemberView>[], prepare?: (pool: SamplePool) => unknown) {
  const count = BigInt(changes.length);
  const pool = SamplePool.sold(changes.map((_, at) => at + 1));
  Object.assign(pool, { premiumRateBp: 0, transportMinor: 5n * count, bids: [150_005n * count] });
  changes.forEach((_, at) => pool.confirm(at + 1, 120));
  prepare?.(pool);
  const view = pool.view();
  return payoutSheet({
    ...view,
    members: changes.map((change, at) => ({ ...view.members[at]!, alias: 'Amina', ...change })),
  })!;
}

const lines = (...args: Parameters<typeof sheet>) => payoutCsv(sheet(...args), money, labels).split('\r\n');
const aliasCell = (alias: string) => lines([{ alias }])[1]!.replace(',120,1500.00,0.05,1500.05', '');

test('the sheet has a byte order mark, CRLF, plain numbers, a row of sums and its notes', () => {
  expect(lines([{ alias: 'अमीना' }, { alias: null }])).toEqual([
    '\ufeffFarmer,Kg,Keeps (KES),Transport (KES),Total (KES)',
    'अमीना,120,1500.00,0.05,1500.05',
    'No name,120,1500.00,0.05,1500.05',
    'Total,240,3000.00,0.10,3000.10',
    '',
    "'=Beans",
    'Final',
    '',
  ]);
});

test('where the comma is the decimal mark, semicolons part the cells', () => {
  expect(payoutCsv(sheet([{}]), money, labels, 'fr')).toContain('\r\nAmina;120;1500,00;0,05;1500,05\r\n');
});

test('a currency without a fraction shows none', () => {
  expect(payoutCsv(sheet([{}]), { currency: 'UGX', minorDigits: 0 }, labels)).toContain(
    'Amina,120,150000,5,150005\r\n',
  );
});

test('a held-back part comes last, in a column of its own, without its promised kg', () => {
  expect(
    lines([{ confirmedKg: null, recordedKg: 80, vouchedKg: 79 }, { alias: 'Juma' }]).slice(0, 4),
  ).toEqual([
    '\ufeffFarmer,Kg,Keeps (KES),Held back (KES),Transport (KES),Total (KES),Not confirmed,Seen',
    'Juma,120,1500.00,,0.05,1500.05,,',
    'Amina,,,1500.00,0.05,1500.05,80,79',
    'Total,120,1500.00,1500.00,0.10,3000.10,,',
  ]);
});

test('an agreed payout sums to what was paid, beside what was received and the split of the bid', () => {
  const payout = {
    kind: 'payout',
    receivedMinor: 210_250n,
    transportMinor: 200n,
    cashUnitMinor: 100n,
  } as const;
  expect(
    lines([{ receivedMinor: 150_000n }, { alias: 'Juma' }], (pool) => pool.agree(payout)).slice(0, 5),
  ).toEqual([
    '\ufeffFarmer,Kg,Keeps (KES),Transport (KES),Total (KES),Received (KES),By the bid (KES)',
    'Amina,120,1050.00,1.00,1051.00,1500.00,1500.00',
    'Juma,120,1050.00,1.00,1051.00,,1500.00',
    'Left over,,,,0.50,,',
    'Total,240,2100.00,2.00,2102.50,1500.00,3000.00',
  ]);
});

test.each([
  ['Amina 2', 'Amina 2'],
  ['Maria 2', 'Maria 2'],
  ['Juma, "JJ"', '"Juma, ""JJ"""'],
  ['=1+1', "'=1+1"],
  ['+254700', "'+254700"],
  ['-x', "'-x"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\u200d＝1', "'\u200d＝1"],
  ['=T("a,b")', `"'=T(""a,b"")"`],
  ['a;=1+1;', `"a;'=1+1;"`],
])('the alias %j is written as %j', (alias, cell) => {
  expect(aliasCell(alias)).toBe(cell);
});

test.each([
  '007',
  '1-2',
  '1e5',
  '3/4',
  '(12)',
  '०७',
  'April 2',
  'mars 3',
  'Sept-1',
  'févr. 4',
  'Março 5',
  'out/6',
  'TRUE',
  'Verdadeiro',
  '#N/A',
])('the alias %j is kept from turning into a number or a date', (alias) =>
  expect(aliasCell(alias)).toBe(`\u200e${alias}`),
);

test('amounts that a spreadsheet would shorten are all written as text', () => {
  const large = (pool: SamplePool) => (pool.bids = [999_999_999_999_999n]);
  expect(lines([{}], large)[1]).toBe('Amina,120,\u200e9999999999999.94,\u200e0.05,\u200e9999999999999.99');
});
