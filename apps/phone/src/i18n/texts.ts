import type { Language } from '@crop-pool/core';
import type { TFunction } from 'i18next';
import { createFormat, type Format } from './format';
import { translator } from './translator';

/** One language's sentences, and its way of writing figures and times. */
export interface Texts {
  language: Language;
  t: TFunction;
  format: Format;
}

const textsByLanguage: Partial<Record<Language, Texts>> = {};

export function textsFor(language: Language): Texts {
  const { t } = translator(language);
  return (textsByLanguage[language] ??= { language, t, format: createFormat(language, t) });
}
