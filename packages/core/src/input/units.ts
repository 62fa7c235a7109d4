import { foldLetters } from '../text/plain-text';

export type Side = 'before' | 'after';

/** Whether the words on one side of a number leave its value as it is. */
export type UnitTest = (words: string, side: Side) => boolean;

export const keyOf = (words: string): string => foldLetters(words).replace(/[ .:]/g, '');

export function oneOf(list: string): (words: string) => boolean {
  const keys = new Set(list.split(/\s+/).map(keyOf));
  return (words) => keys.has(keyOf(words));
}

/** Only for naming the cause: a word that no list here holds is refused too. */
export const isMultiplier =
  oneOf(`k m md mds mio mn mm b bn l lk lak lakh lakhs lac lacs cr crore crores hundred thousand
  million millions billion mia elfu laki milioni सौ हजार हज़ार लाख करोड़ mil millón millones mille milliard
  مئة ألف آلاف مليون ملايين`);

export const isKg =
  oneOf(`kg kgs kgr kilo kilos kilogram kilograms kilogramme kilogrammes kilogramo kilogramos
  kilogramu किलो किलोग्राम किग्रा केजी كغ كغم كجم كلغ كيلو كيلوغرام كيلوجرام كيلوغرامات كيلوجرامات`);

export const isPercent = oneOf(
  '% ٪ percent pct asilimia प्रतिशत फीसदी फ़ीसदी porciento pourcent بالمئة بالمائة',
);
