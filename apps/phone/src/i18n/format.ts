import {
  durationParts,
  formatDate,
  formatDateTime,
  formatPercentBp,
  MINUTE_MS,
  quantityFormat,
  SECOND_MS,
  type Language,
  type QuantityFormat,
} from '@crop-pool/core';
import type { TFunction } from 'i18next';

export interface Format extends QuantityFormat {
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

  return {
    ...quantityFormat(language, {
      kg: (amount) => t('common.kg', { amount }),
      bags: (values) => t('terms.bags', values),
      aboutBags: (bags) => t('terms.aboutBags', { bags }),
      partOfBag: t('terms.partOfBag'),
    }),
    percentBp: (rateBp) => formatPercentBp(rateBp, language),
    dateTime: (atMs) => formatDateTime(atMs, language).replace(/(:\d\d) /, '$1\u00a0'),
    date: (atMs) => formatDate(atMs, language),
    duration,
    timeLeft: (ms) => (ms > 0 ? t('time.left', { duration: duration(ms) }) : t('time.up')),
    ago: (ms) => (ms < MINUTE_MS ? t('time.justNow') : t('time.ago', { duration: duration(ms) })),
  };
}
