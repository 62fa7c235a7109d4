import type { PayoutView } from '../wire/subjects/shares';
import { payoutCsv } from './csv';

const labels = {
  alias: 'Farmer',
  deliveredKg: 'Kg',
  kept: 'Keeps',
  transport: 'Transport',
  total: 'Total',
  unconfirmedKg: 'Not confirmed',
  noName: 'No name',
};
const money = { currency: 'KES', minorDigits: 2 };
const row = {
  seat: 1,
  alias: 'Amina',
  deliveredKg: 120,
  premiumWeight: 1n,
  unconfirmedKg: null,
  keptMinor: 150_000n,
  transportMinor: 5n,
  totalMinor: 150_005n,
};

function sheet(...changes: Partial<PayoutView['rows'][number]>[]): PayoutView {
  const rows = changes.map((change) => ({ ...row, ...change }));
  const bidMinor = rows.reduce((sum, { totalMinor }) => sum + totalMinor, 0n);
  return { version: 1, provisional: false, bidMinor, premiumRateBp: 0, transportMinor: 10n, rows };
}

const lines = (...args: Parameters<typeof sheet>) => payoutCsv(sheet(...args), money, labels).split('\r\n');
const aliasCell = (alias: string) => lines({ alias })[1]!.replace(',120,1500.00,0.05,1500.05', '');

test('the sheet has a byte order mark, CRLF, plain numbers and a row of sums', () => {
  expect(lines({ alias: 'अमीना' }, { alias: null })).toEqual([
    '\ufeffFarmer,Kg,Keeps (KES),Transport (KES),Total (KES)',
    'अमीना,120,1500.00,0.05,1500.05',
    'No name,120,1500.00,0.05,1500.05',
    'Total,240,3000.00,0.10,3000.10',
    '',
  ]);
});

test('where the comma is the decimal mark, semicolons part the cells', () => {
  expect(payoutCsv(sheet({}), money, labels, 'fr')).toContain('\r\nAmina;120;1500,00;0,05;1500,05\r\n');
});

test('a currency without a fraction shows none', () => {
  expect(payoutCsv(sheet({}), { currency: 'UGX', minorDigits: 0 }, labels)).toContain(
    'Amina,120,150000,5,150005\r\n',
  );
});

test('a weight that nobody confirmed adds a column', () => {
  const lastCells = lines({ unconfirmedKg: 80 }, {}).map((line) => line.split(',')[5]);
  expect(lastCells).toEqual(['Not confirmed', '80', '', '', undefined]);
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

test.each(['007', '1-2', '1e5', '3/4', '(12)', '०७', 'April 2', 'mars 3', 'Sept-1', 'TRUE', '#N/A'])(
  'the alias %j is kept from turning into a number or a date',
  (alias) => expect(aliasCell(alias)).toBe(`\u200e${alias}`),
);

test('amounts that a spreadsheet would shorten are all written as text', () => {
  const large = { keptMinor: 999_999_999_999_994n, totalMinor: 999_999_999_999_999n };
  expect(lines(large)[1]).toBe('Amina,120,\u200e9999999999999.94,\u200e0.05,\u200e9999999999999.99');
});
