import { useMemo } from 'react';
import { formatFor, type Format } from '../i18n/format';
import { useLanguage } from './use-language';

export function useFormat(): Format {
  const language = useLanguage();
  return useMemo(() => formatFor(language), [language]);
}
