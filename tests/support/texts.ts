import { fileURLToPath } from 'node:url';
import type { Language } from '@crop-pool/core';
import { createFormat } from '../../apps/phone/src/i18n/format';
import { createTranslator } from '../../apps/phone/src/i18n/translator';
import type { Catalogue } from '../../apps/phone/src/locales';
import { readSubjects } from '../../apps/server/src/foundation/texts/read-subjects';

/** Read from disk, since the phone's own loader needs Metro. */
export function phoneCatalogue(language: Language) {
  const folder = new URL(`../../apps/phone/src/locales/${language}`, import.meta.url);
  return readSubjects(fileURLToPath(folder)) as unknown as Catalogue;
}

/** The phone's texts and formats in one language. */
export function phoneWords(language: Language) {
  const { t } = createTranslator(language, phoneCatalogue(language));
  return { t, format: createFormat(language, t) };
}
