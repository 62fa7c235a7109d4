import {
  countBags,
  durationParts,
  formatBags,
  formatCount,
  formatDate,
  formatDateTime,
  formatMoney,
  formatPercentBp,
  MINUTE_MS,
  SECOND_MS,
  type Language,
  type MoneyTerms,
} from '@crop-pool/core';
import type { TFunction } from 'i18next';

export interface Format {
  money(amountMinor: bigint, terms: MoneyTerms): string;
  kg(weightKg: number): string;
  /** A weight counted in bags: "2½ bags", or "about 3 bags". */
  bags(weightKg: number, bagKg: number): string;
  count(count: number): string;
  percentBp(rateBp: number): string;
  /** In the phone's time zone. "6:35 AM" never breaks over two lines. */
  dateTime(atMs: number): string;
  date(atMs: number): string;
  /** Its two largest units: "2 days 3 hours". */
  duration(ms: number): string;
  timeLeft(ms: number): string;
  ago(ms: number): string;
}

export function createFormat(language: Language, t: TFunction): Format {
  function duration(ms: number): string {
    const parts = durationParts(ms);
    const unit = (name: keyof typeof parts): string => t(`time.${name}`, { count: parts[name] });
    const pair = (large: keyof typeof parts, small: keyof typeof parts): string =>
      parts[small] ? t('time.pair', { large: unit(large), small: unit(small) }) : unit(large);
    if (parts.days) return pair('days', 'hours');
    if (parts.hours) return pair('hours', 'minutes');
    if (parts.minutes) return unit('minutes');
    return t('time.seconds', { count: Math.max(0, Math.floor(ms / SECOND_MS)) });
  }

  function bagsText(weightKg: number, bagKg: number): string {
    const { bags, exact } = countBags(weightKg, bagKg);
    const { amount, count } = formatBags(bags, language);
    const text = t('terms.bags', { amount, count });
    if (exact) return text;
    return bags === 0 ? t('terms.partOfBag') : t('terms.aboutBags', { bags: text });
  }

  return {
    money: (amountMinor, terms) => formatMoney(amountMinor, terms, language),
    kg: (weightKg) => t('common.kg', { amount: formatCount(weightKg, language) }),
    bags: bagsText,
    count: (count) => formatCount(count, language),
    percentBp: (rateBp) => formatPercentBp(rateBp, language),
    dateTime: (atMs) => formatDateTime(atMs, language).replace(/(:\d\d) /, '$1\u00a0'),
    date: (atMs) => formatDate(atMs, language),
    duration,
    timeLeft: (ms) => (ms > 0 ? t('time.left', { duration: duration(ms) }) : t('time.up')),
    ago: (ms) => (ms < MINUTE_MS ? t('time.justNow') : t('time.ago', { duration: duration(ms) })),
  };
}
