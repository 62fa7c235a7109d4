import type { Language } from '@crop-pool/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

export function useT(): TFunction {
  return useTranslation().t;
}

/** The language on screen, which is the phone's own until the farmer has chosen one. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
