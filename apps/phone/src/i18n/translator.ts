import 'intl-pluralrules';
import { isolate, LANGUAGES, type Language } from '@crop-pool/core';
import { createInstance, type i18n } from 'i18next';
import { loadCatalogue, type Catalogue } from '../locales';

/** The first of the phone's languages that the app speaks. */
export function closestLanguage(tags: string[]): Language {
  const spoken = tags.map((tag) => LANGUAGES.find((language) => language === tag.split('-')[0]));
  return spoken.find(Boolean) ?? 'en';
}

export function createTranslator(language: Language, catalogue: Catalogue): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: catalogue } },
    initAsync: false,
    // Screens draw text, never markup. Whoever puts a sentence into HTML escapes it there.
    interpolation: { escape: (value) => isolate(value, language) },
  });
  return instance;
}

const translators = new Map<Language, i18n>();

/** Loads a language's files when it is first asked for. */
export function translator(language: Language): i18n {
  const instance = translators.get(language) ?? createTranslator(language, loadCatalogue(language));
  translators.set(language, instance);
  return instance;
}
