import { durationParts, formatDateTime, quantityFormat } from '@crop-pool/core';
import type { PoolTerms, QuantityFormat } from '@crop-pool/core';
import { timeZoneOf } from './time-zones';
import { useVisit } from './visit';

export interface Format extends QuantityFormat {
  /** Its two largest units, rounded down. */
  duration(ms: number): string;
  /** The time left until a moment this far ahead, or how long ago it was. */
  distance(aheadMs: number): string;
  dateTime(atMs: number, terms: PoolTerms): string;
  zoneName(atMs: number, terms: PoolTerms): string;
  /** Both of those, for running text. */
  zonedTime(atMs: number, terms: PoolTerms): string;
}

const formatters = new Map<string, unknown>();

/** Building a formatter costs more than drawing a whole page. */
function kept<Formatter>(key: string, build: () => Formatter): Formatter {
  if (!formatters.has(key)) formatters.set(key, build());
  return formatters.get(key) as Formatter;
}

type Span = [count: number, unit: 'day' | 'hour' | 'minute'];

function spans(ms: number): [Span, ...Span[]] {
  const { days, hours, minutes } = durationParts(ms);
  const pair = (large: Span, small: Span): [Span, ...Span[]] => (small[0] ? [large, small] : [large]);
  if (days) return pair([days, 'day'], [hours, 'hour']);
  return hours ? pair([hours, 'hour'], [minutes, 'minute']) : [[minutes, 'minute']];
}

export function useFormat(): Format {
  const { t, language, locale } = useVisit();

  const spanText = ([count, unit]: Span): string =>
    kept(
      `${language} ${unit}`,
      () => new Intl.NumberFormat(`${language}-u-nu-latn`, { style: 'unit', unit, unitDisplay: 'long' }),
    ).format(count);

  const duration = (ms: number): string =>
    kept(`${language} list`, () => new Intl.ListFormat(language)).format(spans(ms).map(spanText));

  function ago(ms: number): string {
    const [[count, unit]] = spans(ms);
    const numeric = count ? 'always' : 'auto';
    return kept(
      `${language} ${numeric}`,
      () => new Intl.RelativeTimeFormat(`${language}-u-nu-latn`, { numeric }),
    ).format(-count, count ? unit : 'second');
  }

  const dateTime: Format['dateTime'] = (atMs, terms) => formatDateTime(atMs, language, timeZoneOf(terms));

  function zoneName(atMs: number, terms: PoolTerms): string {
    const timeZone = timeZoneOf(terms);
    const parts = kept(
      `${language} ${timeZone}`,
      () => new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'long' }),
    ).formatToParts(atMs);
    return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
  }

  return {
    ...quantityFormat(locale, {
      kg: (amount) => t('pages.kg', { amount }).replace(' ', '\u00a0'),
      bags: (values) => t('pages.lot.bags', values),
      aboutBags: (bags) => t('pages.lot.aboutBags', { bags }),
    }),
    duration,
    distance: (aheadMs) =>
      aheadMs > 0 ? t('pages.timeLeft', { duration: duration(aheadMs) }) : ago(-aheadMs),
    dateTime,
    zoneName,
    zonedTime: (atMs, terms) => `${dateTime(atMs, terms)} (${zoneName(atMs, terms)})`,
  };
}
