import 'intl-pluralrules';
import { directionOf, LANGUAGES, type Language } from '@crop-pool/core';
import { createInstance, type i18n } from 'i18next';
import { CATALOGUES } from '../locales';
import type { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's languages that the app speaks. */
export function closestLanguage(tags: string[]): Language {
  const spoken = tags.map((tag) => LANGUAGES.find((language) => language === tag.split('-')[0]));
  return spoken.find(Boolean) ?? 'en';
}

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a name or figure from reordering the sentence around it, where the two may run opposite ways. */
function isolate(text: string, language: Language): string {
  // A messaging app would take the closing mark for part of the address.
  if (/^https?:\/\/[!-~]+$/.test(text)) return text;
  return directionOf(language) === 'rtl' || RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

const translators = new Map<Language, i18n>();

export function translator(language: Language): i18n {
  let instance = translators.get(language);
  if (!instance) {
    translators.set(language, (instance = createInstance()));
    void instance.init({
      lng: language,
      resources: { [language]: { translation: CATALOGUES[language] } },
      initAsync: false,
      // Screens draw text, never markup. Whoever puts a sentence into HTML escapes it there.
      interpolation: { escape: (value) => isolate(value, language) },
    });
  }
  return instance;
}
