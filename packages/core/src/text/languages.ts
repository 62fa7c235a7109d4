export const LANGUAGES = ['en', 'sw', 'hi', 'es', 'fr', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own script, since it is read by someone who may know no other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  sw: 'Kiswahili',
  hi: 'हिन्दी',
  es: 'Español',
  fr: 'Français',
  ar: 'العربية',
};

export function directionOf(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
