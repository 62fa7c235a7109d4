// Controls, lone surrogates, direction overrides and blank fillers. The joiners U+200C and U+200D
// stay, because Hindi and Persian spelling and emoji need them.
const UNPRINTABLE = /(?![\u200c\u200d])[\p{Cc}\p{Cs}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** One line of a person's text, without anything that could hide in it or reorder the text around it. */
export function tidyText(text: string): string {
  const line = text.replace(/\s/g, ' ').replace(UNPRINTABLE, '').replace(/ +/g, ' ').trim().normalize('NFC');
  return line.replace(INVISIBLE, '').trim() === '' ? '' : line;
}

/** In code points, as PostgreSQL counts them. */
export function charCount(text: string): number {
  return [...text].length;
}
