const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits in runs of ten that start at zero. */
function digitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let place = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - place - 1))) place++;
  return place % 10;
}

function plainCharacter(character: string): string {
  if (DIGIT.test(character)) return String(digitValue(character));
  if (/\p{Cf}/u.test(character)) return '';
  if (/[\p{Pd}\u2212]/u.test(character)) return '-';
  if ('‘’ʼ´′'.includes(character)) return "'";
  // NFKC would turn 10² into 102.
  return /\p{No}/u.test(character) ? character : character.normalize('NFKC');
}

/** What any keyboard or paste gives, with ASCII digits, dashes and single spaces, and no invisible marks. */
export function plainText(text: string): string {
  return text
    .replace(/[^ -~]/gu, plainCharacter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Lower case without Latin accents or Arabic vowel signs, for comparing words. */
export function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u064b-\u0655]/g, '')
    .toLowerCase();
}
