import { directionOf, LANGUAGE_NAMES, LANGUAGES, PALETTES, SITE_PAGES } from '@crop-pool/core';
import type { ComponentChildren, VNode } from 'preact';
import { useVisit, withQuery } from '../shared/visit';
import { Icon, TAB_ICON } from './icon';
import { STYLES } from './styles';

function LanguageSwitch({ url }: { url: string }): VNode {
  const { t, language } = useVisit();
  return (
    <details class="languages">
      <summary aria-label={`${t('pages.language')}: ${LANGUAGE_NAMES[language]}`}>
        <Icon name="globe" />
        {LANGUAGE_NAMES[language]}
      </summary>
      <ul>
        {LANGUAGES.map((lang) => (
          <li>
            <a href={withQuery(url, { lang })} lang={lang} aria-current={lang === language || undefined}>
              {LANGUAGE_NAMES[lang]}
              {lang === language && <Icon name="check" />}
            </a>
          </li>
        ))}
      </ul>
    </details>
  );
}

export interface LayoutProps {
  title: string;
  context?: ComponentChildren;
  back?: { href: string; label: string };
  /** Where the language switch leads, if not to the address that was asked for. */
  url?: string;
  /** More tags for the page's head. */
  head?: ComponentChildren;
  wide?: boolean;
  /** Without the note for buyers at the foot. */
  bare?: boolean;
  children: ComponentChildren;
}

export function Layout({ title, context, back, url, head, wide, bare, children }: LayoutProps): VNode {
  const { t, language, link, url: askedUrl } = useVisit();
  return (
    <html lang={language} dir={directionOf(language)}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex,nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" content={PALETTES.light.cover} />
        <title>{`${title} · ${t('pages.product')}`}</title>
        {head}
        <link rel="icon" href={TAB_ICON} />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body class={wide ? 'wide' : undefined}>
        <header>
          <div class="sheet">
            <div class="top">
              {back ? (
                <a href={back.href}>
                  <Icon name="back" />
                  {back.label}
                </a>
              ) : (
                <span class="brand">
                  <Icon name="sack" />
                  {t('pages.product')}
                </span>
              )}
              <LanguageSwitch url={url ?? askedUrl} />
            </div>
            <h1>
              <bdi>{title}</bdi>
            </h1>
            {context && <p>{context}</p>}
          </div>
        </header>
        <main class="sheet stack">{children}</main>
        {!bare && (
          <footer class="sheet note">
            {t('pages.footer')}
            <a href={link(SITE_PAGES.privacy)}>{t('pages.privacy.title')}</a>
          </footer>
        )}
      </body>
    </html>
  );
}
