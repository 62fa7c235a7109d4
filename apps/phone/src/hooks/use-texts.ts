import type { Language } from '@crop-pool/core';
import { useTranslation } from 'react-i18next';
import { textsFor, type Texts } from '../i18n';

/** In the language on screen, which is the phone's own until the farmer has chosen one. */
export function useTexts(): Texts {
  return textsFor(useTranslation().i18n.language as Language);
}
