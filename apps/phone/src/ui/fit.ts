const INVISIBLE = /[\u061c\u200e\u200f\u2066-\u2069]/g;
const NARROW = /[\s.,:'’il]/g;
const DIGIT = /\d/g;

/** About how wide bold text is, in multiples of its size. It errs on the wide side. */
export function widthEm(text: string): number {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const [narrow, digits] = [count(NARROW), count(DIGIT)];
  return 0.31 * narrow + 0.58 * digits + 0.68 * (text.length - count(INVISIBLE) - narrow - digits);
}

/** The largest type in which every figure in the text, with its unit, stays on one line of this width. */
export function sizeForFigures(text: string, width: number): number {
  const figures = text.split(/[ \n]/).filter((word) => /\d/.test(word));
  return Math.floor(width / Math.max(0, ...figures.map(widthEm)));
}
