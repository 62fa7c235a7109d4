import { CURRENCIES } from '../format/currencies';
import { UNIT_WORDS } from '../text/languages';
import { isKg, isMultiplier, keyOf, oneOf, type Side } from './units';

/** Signs and names that belong to no one language, under a pattern for the ISO codes or names that they can mean. */
const SHARED_NICKNAMES = {
  Shilling: 'sh shs',
  KES: 'ksh kshs',
  TZS: 'tsh tshs',
  UGX: 'ush ushs',
  Rupee: '₹ rs re',
  BDT: '৳ tk taka',
  IDR: 'rp rupiah',
  MYR: 'rm',
  ETB: 'br birr',
  NGN: '₦ naira',
  GHS: '₵ gh₵ ghc cedi cedis',
  Kwacha: 'mk zk kwacha',
  MZN: 'mt mtn',
  AOA: 'kz',
  MGA: 'ar ariary',
  ERN: 'nfk',
  SLE: 'le',
  ZAR: 'rand',
  Franc: 'f fr frs cfa fcfa cfpf fcfp fc fg cf frw rf fbu fdj',
  Peso: 'peso pesos',
  PEN: 'sol soles',
  'BOB|VES': 'bs',
  PYG: 'gs',
  XCG: 'cg',
  GTQ: 'quetzal quetzales',
  HNL: 'lps lempira lempiras',
  'Dollar|Peso|BRL|NIO|CVE|MOP|TOP|WST': '$',
  USD: 'us$ $us',
  EUR: '€ euro euros',
  Pound: '£',
  Dirham: 'dh dhs dirham dirhams',
  Dinar: 'da dt dinar dinars',
  'Rial|Riyal': 'rial riyal',
  MRU: 'ouguiya',
};

const NICKNAMES = [SHARED_NICKNAMES, ...UNIT_WORDS.map(({ currencies }) => currencies)]
  .flatMap((nicknames) => Object.entries(nicknames))
  .map(([pattern, list]) => ({ means: new RegExp(pattern), has: oneOf(list) }));

// After a number these would be a multiplier, a weight or cents, and a small l is a mistyped 1.
const PREFIX = /^([DEGKLMNPQRkn]|[SsB]\/|(GH)?¢)\.?$/;
const SIGN_WITH_COUNTRY = /^([a-z]{0,3})(?!¢)(\p{Sc})(?:[a-z]{2})?$/u;
const ARABIC_INITIALS = /^[ء-ي]\. ?[ء-ي]{1,2}\.?$/;
const NAME_BY_CODE = new Map(CURRENCIES.map(({ code, name }) => [code, name]));

/** With `currency`, the code or nickname of another currency is refused. */
export function isMoneyUnit(words: string, side: Side, currency?: string): boolean {
  const key = keyOf(words);
  // "lak" and "kgs" are codes too, but only in capitals.
  const code = isMultiplier(key) || isKg(key) ? words : key.toUpperCase();
  if (currency ? code === currency : NAME_BY_CODE.has(code)) return true;

  const [, country = '', sign] = SIGN_WITH_COUNTRY.exec(key) ?? [];
  if (side === 'after' && isMultiplier(country)) return false;
  const nickname = NICKNAMES.find(({ has }) => has(key)) ?? NICKNAMES.find(({ has }) => sign && has(sign));
  if (nickname) return !currency || nickname.means.test(`${currency} ${NAME_BY_CODE.get(currency)}`);
  return sign !== undefined || ARABIC_INITIALS.test(words) || (side === 'before' && PREFIX.test(words));
}
