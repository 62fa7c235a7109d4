import { directionOf, type Language } from './languages';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Whether the text, or the language around it, runs from right to left. */
export function mayMixDirections(text: string, language: Language): boolean {
  return directionOf(language) === 'rtl' || RIGHT_TO_LEFT_LETTER.test(text);
}

/** Keeps a name or figure from reordering the sentence around it, where the two may run opposite ways. */
export function isolate(text: string, language: Language): string {
  // A messaging app would take the closing mark for part of the address.
  if (/^https?:\/\/[!-~]+$/.test(text)) return text;
  return mayMixDirections(text, language) ? `\u2068${text}\u2069` : text;
}
