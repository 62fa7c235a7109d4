export const CRITERIA = ['size', 'damage', 'moisture'] as const;
export type Criterion = (typeof CRITERIA)[number];

/** One number for each of `CRITERIA`, in that order. */
export type Scores = [number, number, number];

/** An assignment that was not excused. `scores` is null when it was left ungraded. */
export interface GradeRecord<Id> {
  grader: Id;
  sack: Id;
  scores: Scores | null;
}

/** What grading says of one farmer. Medians can end in .5, so everything is counted in whole halves. */
export interface Marks {
  /** The consensus on the farmer's sack: 2 to 10 halves on each criterion. */
  medianHalves: Scores;
  /** False when nobody graded the sack, so that it took the middle score. */
  graded: boolean;
  /** How far the farmer's own grading lay from the consensus, over all criteria of all assignments. */
  deviationHalves: number;
  assignmentCount: number;
}

export interface Ratio {
  numerator: number;
  denominator: number;
}

const UNGRADED_HALVES = 6;
const BEST_SACK_HALVES = 10 * CRITERIA.length;
const WORST_DEVIATION_HALVES = 8 * CRITERIA.length;

function medianHalves(scores: number[]): number {
  scores.sort((a, b) => a - b);
  const low = scores[(scores.length - 1) >> 1];
  const high = scores[scores.length >> 1];
  return low === undefined || high === undefined ? UNGRADED_HALVES : low + high;
}

function perCriterion(value: (index: 0 | 1 | 2) => number): Scores {
  return [value(0), value(1), value(2)];
}

function total([size, damage, moisture]: Scores): number {
  return size + damage + moisture;
}

export function consensusHalves(grades: readonly Scores[]): Scores {
  return perCriterion((index) => medianHalves(grades.map((scores) => scores[index])));
}

/** Works through a pool's grades once, and answers with any farmer's marks. */
export function markFarmers<Id>(records: readonly GradeRecord<Id>[]): (farmer: Id) => Marks {
  const received = new Map<Id, Scores[]>();
  for (const { sack, scores } of records) {
    if (!scores) continue;
    const grades = received.get(sack) ?? [];
    grades.push(scores);
    received.set(sack, grades);
  }
  const medians = new Map([...received].map(([sack, grades]) => [sack, consensusHalves(grades)]));
  const mediansOf = (sack: Id): Scores => medians.get(sack) ?? consensusHalves([]);

  const noWork = { deviationHalves: 0, assignmentCount: 0 };
  const work = new Map<Id, typeof noWork>();
  for (const { grader, sack, scores } of records) {
    const consensus = mediansOf(sack);
    const offHalves = scores
      ? total(perCriterion((index) => Math.abs(2 * scores[index] - consensus[index])))
      : WORST_DEVIATION_HALVES;
    const { deviationHalves, assignmentCount } = work.get(grader) ?? noWork;
    work.set(grader, { deviationHalves: deviationHalves + offHalves, assignmentCount: assignmentCount + 1 });
  }
  return (farmer) => {
    const { deviationHalves, assignmentCount } = work.get(farmer) ?? noWork;
    return { medianHalves: mediansOf(farmer), graded: medians.has(farmer), deviationHalves, assignmentCount };
  };
}

/** The mean of the three medians ÷ 5. */
export function quality({ medianHalves }: Pick<Marks, 'medianHalves'>): Ratio {
  return { numerator: total(medianHalves), denominator: BEST_SACK_HALVES };
}

/** 1 − mean deviation ÷ 4, and 1 for a farmer who had nothing to grade. */
export function agreement({ deviationHalves, assignmentCount }: Marks): Ratio {
  const denominator = WORST_DEVIATION_HALVES * Math.max(assignmentCount, 1);
  return { numerator: Math.max(denominator - deviationHalves, 0), denominator };
}

/** quality × (0.5 + 0.5 × agreement): what one kg weighs when the premium is shared. */
export function premiumFactor(marks: Marks): Ratio {
  const sack = quality(marks);
  const grading = agreement(marks);
  return {
    numerator: sack.numerator * (grading.denominator + grading.numerator),
    denominator: sack.denominator * 2 * grading.denominator,
  };
}
