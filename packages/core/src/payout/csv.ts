import { separatorsOf, type MoneyTerms } from '../format/numbers';
import { foldLetters, plainText } from '../text/plain-text';
import { sumOf } from '../money/apportion';
import type { PayoutView } from '../wire/subjects/shares';

export interface PayoutLabels {
  alias: string;
  deliveredKg: string;
  kept: string;
  transport: string;
  /** Heads the last money column, and names the row of sums. */
  total: string;
  /** This column appears only when a recorded weight went unconfirmed. */
  unconfirmedKg: string;
  /** Stands in for a farmer who deleted their data. */
  noName: string;
}

const BYTE_ORDER_MARK = '\ufeff';
/** Invisible, and a cell that starts with it is neither a number nor a date. */
const TEXT_MARK = '\u200e';
/** From twelve digits a spreadsheet shows a number as 1.23E+11. */
const PLAIN_NUMBER_LIMIT = 100_000_000_000n;
const MONTH =
  'jan(uary|v|vier)?|ene(ro)?|feb(ruary|rero)?|fevr(ier)?|mar(ch|s|zo)?|a[pbv]r(il)?|ma(y|yo|i)|ju[nl](e|y|io)?|' +
  'jui(n|l|llet)|aug(ust)?|ago(sto)?|aout|(sept?|nov|d[ei]c)(i?emb(er|re))?|oct(ober|obre|ubre)?';
const LOOKS_LIKE_A_VALUE = new RegExp(
  `^(\\P{L}*\\d|(${MONTH})\\W*\\d|(true|false|vrai|faux|verdadero|falso)$|#)`,
  'u',
);

function textCell(text: string): string {
  const plain = foldLetters(plainText(text));
  const guard = /^[=+\-@]/.test(plain) ? "'" : LOOKS_LIKE_A_VALUE.test(plain) ? TEXT_MARK : '';
  // A spreadsheet set to the other delimiter ignores our quotes, and would start a new cell here.
  const inert = text.replace(/([,;\t\r\n][\s"]*)(?=[=+\-@])/g, "$1'");
  return /[",;\t\r\n]/.test(text) ? `"${guard}${inert.replace(/"/g, '""')}"` : guard + text;
}

/** Where `locale` writes a decimal comma, cells are parted by semicolons, as spreadsheets there expect. */
export function payoutCsv(
  { rows, bidMinor }: PayoutView,
  { currency, minorDigits }: MoneyTerms,
  labels: PayoutLabels,
  locale = 'en',
): string {
  const { decimal } = separatorsOf(locale);
  const unit = BigInt(10 ** minorDigits);
  // All amounts are text or none is, because a sum would skip the text ones in silence.
  const guard = bidMinor / unit >= PLAIN_NUMBER_LIMIT ? TEXT_MARK : '';
  const amountCell = (minor: bigint): string =>
    `${guard}${minor / unit}${minorDigits ? decimal + String(minor % unit).padStart(minorDigits, '0') : ''}`;
  const money = (label: string, key: 'keptMinor' | 'transportMinor' | 'totalMinor'): string[] => {
    const amounts = rows.map((row) => row[key]);
    return [textCell(`${label} (${currency})`), ...[...amounts, sumOf(amounts)].map(amountCell)];
  };

  const names = [labels.alias, ...rows.map((row) => row.alias ?? labels.noName), labels.total].map(textCell);
  const kgs = rows.map((row) => row.deliveredKg);
  const columns = [
    names,
    [textCell(labels.deliveredKg), ...kgs, kgs.reduce((sum, kg) => sum + kg, 0)],
    money(labels.kept, 'keptMinor'),
    money(labels.transport, 'transportMinor'),
    money(labels.total, 'totalMinor'),
  ];
  if (rows.some((row) => row.unconfirmedKg !== null)) {
    columns.push([textCell(labels.unconfirmedKg), ...rows.map((row) => row.unconfirmedKg ?? ''), '']);
  }
  const lines = names.map((_, at) => columns.map((column) => column[at]).join(decimal === ',' ? ';' : ','));
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
