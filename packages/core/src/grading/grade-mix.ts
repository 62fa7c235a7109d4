import { quality, type Marks } from './scores';

export const GRADES = ['A', 'B', 'C'] as const;
export type Grade = (typeof GRADES)[number];

export type GradeMixKg = Record<Grade | 'ungraded', number>;

export function consensusGrade(marks: Pick<Marks, 'medianHalves' | 'graded'>): keyof GradeMixKg {
  if (!marks.graded) return 'ungraded';
  const { numerator, denominator } = quality(marks);
  if (10 * numerator >= 8 * denominator) return 'A';
  return 10 * numerator >= 6 * denominator ? 'B' : 'C';
}

export function gradeMixKg(sacks: readonly { revealedKg: number; marks: Marks }[]): GradeMixKg {
  const mix = { A: 0, B: 0, C: 0, ungraded: 0 };
  for (const { revealedKg, marks } of sacks) mix[consensusGrade(marks)] += revealedKg;
  return mix;
}

/** With fewer than three graders a sack, the median cannot set an odd grade aside. */
export function isWeakEstimate(entryCount: number): boolean {
  return entryCount <= 3;
}
