// Pushes and reminders say whom they are for in the same way.
import { isolate } from './bidi';
import type { Language } from './languages';

const MAX_NAMES = 3;

/** "Amina · Baraka · Chege +7: text". It has no word of its own, so it suits every language. */
export function addressedTo(names: string[], text: string, language: Language): string {
  const more = names.length > MAX_NAMES ? ` +${names.length - MAX_NAMES}` : '';
  const shown = names.slice(0, MAX_NAMES).map((name) => isolate(name, language));
  return `${shown.join(' · ')}${more}: ${text}`;
}

/** Enough to tell a phone's farmers apart, and 40 of them fit in one push. */
export function shortFarmerId(farmerId: string): string {
  return farmerId.slice(0, 8);
}
