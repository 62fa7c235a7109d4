import { fileURLToPath } from 'node:url';
import { isolate, type Language } from '@crop-pool/core';
import { createInstance, type TFunction } from 'i18next';
import type { Catalogue } from './catalogue';
import { readSubjects } from './read-subjects';

export type Translate = TFunction;

export function loadCatalogue(language: Language): Catalogue {
  // The production build copies `locales` beside its bundle, so this path holds there too.
  const folder = fileURLToPath(new URL(`locales/${language}`, import.meta.url));
  const { push, common, ...pages } = readSubjects(folder);
  return { push, pages: { ...common, ...pages } } as unknown as Catalogue;
}

const translators = new Map<Language, Translate>();

/** Reads a language's files when it is first asked for. */
export function translator(language: Language): Translate {
  const known = translators.get(language);
  if (known) return known;
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: loadCatalogue(language) } },
    initAsync: false,
    // Sentences are plain text. Preact escapes them on their way into a page.
    interpolation: { escape: (value) => isolate(value, language) },
  });
  translators.set(language, instance.t);
  return instance.t;
}
