import { directionOf, LANGUAGES, type Language } from '@crop-pool/core';
import { createInstance, type TFunction } from 'i18next';
import { ar } from './ar';
import type { Catalogue } from './catalogue';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { sw } from './sw';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export const CATALOGUES: Record<Language, Catalogue> = { en, sw, hi, es, fr, ar };

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a name or figure from reordering the sentence around it, where the two may run opposite ways. */
function isolate(text: string, language: Language): string {
  return directionOf(language) === 'rtl' || RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

function createTranslator(language: Language): Translate {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: CATALOGUES[language] } },
    initAsync: false,
    // Sentences are plain text. Preact escapes them on their way into a page.
    interpolation: { escape: (value) => isolate(value, language) },
  });
  return instance.t;
}

const translators = Object.fromEntries(
  LANGUAGES.map((language) => [language, createTranslator(language)]),
) as Record<Language, Translate>;

export function translator(language: Language): Translate {
  return translators[language];
}
