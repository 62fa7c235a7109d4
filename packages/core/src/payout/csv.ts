import { monthNames } from '../format/dates';
import { separatorsOf, type MoneyTerms } from '../format/numbers';
import { LANGUAGES, SPREADSHEET_BOOLEANS } from '../text/languages';
import { foldLetters, plainText } from '../text/plain-text';
import { sumOf } from '../money/apportion';
import { groupRows } from './rows';
import type { PayoutSheet, SheetRow } from './sheet';

export interface PayoutLabels {
  alias: string;
  deliveredKg: string;
  kept: string;
  transport: string;
  /** Heads a column, and names the row of sums. */
  total: string;
  /** Each of these five columns appears only when it has a figure. */
  heldBack: string;
  keptOfBid: string;
  received: string;
  claimedKg: string;
  vouchedKg: string;
  /** Names the row of what is less than one cash unit. */
  leftOver: string;
  /** Stands in for a farmer who deleted their data. */
  noName: string;
  /** A line each, under the table, so that the headings stay in the first row. */
  notes: string[];
}

const BYTE_ORDER_MARK = '\ufeff';
/** Invisible, and a cell that starts with it is neither a number nor a date. */
const TEXT_MARK = '\u200e';
/** From twelve digits a spreadsheet shows a number as 1.23E+11. */
const PLAIN_NUMBER_LIMIT = 100_000_000_000n;

/** Whether a spreadsheet in any of our languages would read it as a number, a date, a boolean or an error. */
function looksLikeAValue(folded: string): boolean {
  if (/^(\P{L}*\d|#)/u.test(folded) || SPREADSHEET_BOOLEANS.map(foldLetters).includes(folded)) return true;
  const wordBeforeNumber = /^(\p{L}+)\P{L}*\d/u.exec(folded)?.[1];
  if (!wordBeforeNumber) return false;
  return LANGUAGES.flatMap(monthNames)
    .map((name) => foldLetters(name).replace('.', ''))
    .some((month) => [month, month.slice(0, 3)].includes(wordBeforeNumber));
}

function textCell(text: string): string {
  const plain = foldLetters(plainText(text));
  const guard = /^[=+\-@]/.test(plain) ? "'" : looksLikeAValue(plain) ? TEXT_MARK : '';
  // A spreadsheet set to the other delimiter ignores our quotes, and would start a new cell here.
  const inert = text.replace(/([,;\t\r\n][\s"]*)(?=[=+\-@])/g, "$1'");
  return /[",;\t\r\n]/.test(text) ? `"${guard}${inert.replace(/"/g, '""')}"` : guard + text;
}

/** Where `locale` writes a decimal comma, cells are parted by semicolons, as spreadsheets there expect. */
export function payoutCsv(
  sheet: PayoutSheet,
  { currency, minorDigits }: MoneyTerms,
  labels: PayoutLabels,
  locale = 'en',
): string {
  const { agreed, bidTerms, leftOverMinor } = sheet;
  const { decimal } = separatorsOf(locale);
  const unit = BigInt(10 ** minorDigits);
  // All amounts are text or none is, because a sum would skip the text ones in silence.
  const isTooLong = [bidTerms.bidMinor, agreed?.receivedMinor ?? 0n].some(
    (minor) => minor / unit >= PLAIN_NUMBER_LIMIT,
  );
  const amountCell = (minor: bigint | null): string => {
    if (minor === null) return '';
    const fraction = minorDigits ? decimal + String(minor % unit).padStart(minorDigits, '0') : '';
    return `${isTooLong ? TEXT_MARK : ''}${minor / unit}${fraction}`;
  };

  const { payable, heldBack } = groupRows(sheet);
  const rows = [...payable.rows, ...heldBack.rows];
  const leftOverRow = <Cell>(cell: Cell): Cell[] => (leftOverMinor > 0n ? [cell] : []);
  const moneyColumn = (
    label: string,
    amountOf: (row: SheetRow) => bigint | null,
    leftOver: bigint | null = null,
  ): string[] => {
    const amounts = [...rows.map(amountOf), ...leftOverRow(leftOver)];
    const given = amounts.filter((amount) => amount !== null);
    return given.length
      ? [textCell(`${label} (${currency})`), ...[...amounts, sumOf(given)].map(amountCell)]
      : [];
  };
  const kgColumn = (label: string, key: 'weighedKg' | 'claimedKg' | 'vouchedKg'): string[] => {
    if (rows.every((row) => row[key] === null)) return [];
    const sumKg = key === 'weighedKg' ? rows.reduce((sum, row) => sum + (row[key] ?? 0), 0) : '';
    return [textCell(label), ...rows.map((row) => row[key] ?? ''), ...leftOverRow(''), sumKg].map(String);
  };

  const aliases = rows.map((row) => row.alias ?? labels.noName);
  const names = [labels.alias, ...aliases, ...leftOverRow(labels.leftOver), labels.total].map(textCell);
  const columns = [
    names,
    kgColumn(labels.deliveredKg, 'weighedKg'),
    moneyColumn(labels.kept, (row) => (row.heldBack ? null : row.toPayMinor)),
    moneyColumn(labels.heldBack, (row) => (row.heldBack ? row.toPayMinor : null)),
    moneyColumn(labels.transport, (row) => row.transport.amountMinor),
    moneyColumn(labels.total, (row) => row.toPayMinor + row.transport.amountMinor, leftOverMinor),
    moneyColumn(labels.received, (row) => row.receivedMinor),
    moneyColumn(labels.keptOfBid, (row) => agreed && row.ofBid.keptMinor),
    kgColumn(labels.claimedKg, 'claimedKg'),
    kgColumn(labels.vouchedKg, 'vouchedKg'),
  ].filter((column) => column.length > 0);
  const lines = names.map((_, at) => columns.map((column) => column[at]).join(decimal === ',' ? ';' : ','));
  return `${BYTE_ORDER_MARK}${[...lines, '', ...labels.notes.map(textCell)].join('\r\n')}\r\n`;
}
