import { CURRENCIES } from '../format/currencies';
import { foldLetters } from './plain-text';

export type Side = 'before' | 'after';

/** Whether the words on one side of a number leave its value as it is. */
export type UnitTest = (words: string, side: Side) => boolean;

const keyOf = (words: string): string => foldLetters(words).replace(/[ .]/g, '');

function oneOf(list: string): (words: string) => boolean {
  const keys = new Set(list.split(/\s+/).map(keyOf));
  return (words) => keys.has(keyOf(words));
}

/** Only for naming the cause: a word that no list here holds is refused too. */
export const isMultiplier =
  oneOf(`k m mn mm b bn l lk lak lakh lakhs lac lacs cr crore crores hundred thousand
  million millions billion mia elfu laki milioni सौ हजार हज़ार लाख करोड़ mil millón millones mille milliard
  مئة ألف آلاف مليون ملايين`);

export const isKg =
  oneOf(`kg kgs kgr kilo kilos kilogram kilograms kilogramme kilogrammes kilogramo kilogramos
  kilogramu किलो किलोग्राम किग्रा केजी كغ كغم كجم كلغ كيلو كيلوغرام كيلوجرام كيلوغرامات كيلوجرامات`);

export const isPercent = oneOf(
  '% ٪ percent pct asilimia प्रतिशत फीसदी फ़ीसदी porciento pourcent بالمئة بالمائة',
);

const isMoneyWord =
  oneOf(`sh shs ksh kshs tsh tshs ush ushs bob shilling shillings shilingi rs re rupee rupees
  रु रू रुपए रुपये रुपया रूपये tk taka rp rm br birr naira cedi cedis gh₵ ghc kwacha mk zk mt mtn kz ar nfk rand
  f fr frs franc francs cfa fcfa francscfa cfpf fc fg cf frw rf fbu fdj peso pesos sol soles bs gs quetzales lempiras
  dollar dollars dólar dólares euro euros dh dhs da dt dirham dirhams dinar dinars le
  جنيه جنيها درهم دراهم دينار دنانير ريال ليرة أوقية شلن دج`);

// After a number most of these would be a multiplier, a weight or cents.
const isMoneyPrefix = oneOf('d e g k l m n p q r s s/ b/ ¢ gh¢');

const SIGN_WITH_COUNTRY = /^([a-z]{0,3})(?!¢)\p{Sc}([a-z]{2})?$/u;
const ARABIC_INITIALS = /^[ء-ي]\. ?[ء-ي]{1,2}\.?$/;
const CODES = new Set(CURRENCIES.map(({ code }) => code));

/** With `currency`, another currency's code is refused. */
export function isMoneyUnit(words: string, side: Side, currency?: string): boolean {
  const key = keyOf(words);
  const code = key.toUpperCase();
  // "lak" and "kgs" are codes too, but only in capitals.
  const isCode = words === code || !(isMultiplier(key) || isKg(key) || isMoneyWord(key));
  if (isCode && (code === currency || CODES.has(code))) return code === (currency ?? code);
  if (isMoneyWord(key) || ARABIC_INITIALS.test(words)) return true;
  if (side === 'before' && isMoneyPrefix(key)) return true;
  const country = SIGN_WITH_COUNTRY.exec(key)?.[1];
  return country !== undefined && (side === 'before' || !isMultiplier(country));
}
