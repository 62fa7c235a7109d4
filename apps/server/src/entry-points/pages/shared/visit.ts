import { fields, LANGUAGES, type Language } from '@crop-pool/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import { translator, type Translate } from '../../../foundation/texts/translator';
import { readCookie } from './cookies';
import { paths } from './paths';

export type Query = Record<string, string | number | bigint | undefined>;

/** Who is reading, as far as one request says. A chosen language rides in each link, so bookmarks keep it. */
export interface Visit {
  language: Language;
  /** Set when it came from the switch, not from the browser. */
  chosenLanguage: Language | undefined;
  /** With the browser's region, since Mexico and Spain write 1,500 and 1.500 for the same amount. */
  locale: string;
  t: Translate;
  /** The path and query that were asked for. */
  url: string;
  /** The address names a receipt that no cookie remembers, so links to the lot's other pages carry it on. */
  carriesReceipt: boolean;
  link(path: string, query?: Query): string;
}

export function withQuery(url: string, query: Query): string {
  const { pathname, searchParams } = new URL(url, 'http://base');
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.set(name, String(value));
  }
  return searchParams.size ? `${pathname}?${searchParams}` : pathname;
}

export function receiptInAddress({ params, query }: FastifyRequest): string | undefined {
  const { receipt }: { receipt?: unknown } = { ...(query as object), ...(params as object) };
  return fields.token.safeParse(receipt).data;
}

export function visitOf(request: FastifyRequest): Visit {
  const { headers, query, url } = request;
  const wanted = new Negotiator({ headers }).languages().flatMap((tag) => {
    const [spoken, region = ''] = tag.toLowerCase().split('-');
    const language = LANGUAGES.find((offered) => offered === spoken);
    if (!language) return [];
    return { language, locale: /^([a-z]{2}|419)$/.test(region) ? `${language}-${region}` : language };
  });
  const chosenLanguage = fields.language.safeParse((query as { lang?: unknown }).lang).data;
  const language = chosenLanguage ?? wanted[0]?.language ?? 'en';
  const named = receiptInAddress(request);
  const carried = named === readCookie(request, 'receipt') ? undefined : named;
  const receiptFor = (path: string): string | undefined =>
    carried && path.startsWith(paths.lot('')) && !path.includes(carried) ? carried : undefined;
  return {
    language,
    chosenLanguage,
    locale: wanted.find((tag) => tag.language === language)?.locale ?? language,
    t: translator(language),
    url,
    carriesReceipt: carried !== undefined,
    link: (path, linkQuery) =>
      withQuery(path, { receipt: receiptFor(path), ...linkQuery, lang: chosenLanguage }),
  };
}

export const VisitContext = createContext<Visit | null>(null);

export function useVisit(): Visit {
  const visit = useContext(VisitContext);
  if (!visit) throw new Error('A page is drawn through sendPage');
  return visit;
}
