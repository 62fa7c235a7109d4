import { MedianTally } from './median-tally';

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

const BEST_SACK_HALVES = 10 * CRITERIA.length;
const WORST_DEVIATION_HALVES = 8 * CRITERIA.length;

function deviationHalves(scores: Scores | null, medianHalves: Scores): number {
  if (!scores) return WORST_DEVIATION_HALVES;
  return (
    Math.abs(2 * scores[0] - medianHalves[0]) +
    Math.abs(2 * scores[1] - medianHalves[1]) +
    Math.abs(2 * scores[2] - medianHalves[2])
  );
}

/** Works through a pool's grades once, and answers with any farmer's marks. */
export function markFarmers<Id>(records: readonly GradeRecord<Id>[]): (farmer: Id) => Marks {
  // Number 0 stands for every farmer whom no record names.
  const numbers = new Map<Id, number>();
  const numberOf = (farmer: Id): number => numbers.get(farmer) ?? numbers.set(farmer, numbers.size + 1).size;
  const sacks = records.map(({ sack }) => numberOf(sack));
  const graders = records.map(({ grader }) => numberOf(grader));
  const length = numbers.size + 1;

  const [size, damage, moisture] = [
    new MedianTally(length),
    new MedianTally(length),
    new MedianTally(length),
  ];
  sacks.forEach((sack, at) => {
    const scores = records[at]?.scores;
    if (!scores) return;
    size.add(sack, scores[0]);
    damage.add(sack, scores[1]);
    moisture.add(sack, scores[2]);
  });
  const all = Array.from({ length }, (_, sack): Marks => ({
    medianHalves: [size.medianHalves(sack), damage.medianHalves(sack), moisture.medianHalves(sack)],
    graded: size.count(sack) > 0,
    deviationHalves: 0,
    assignmentCount: 0,
  }));
  const marksAt = (farmer = 0): Marks => all[farmer] as Marks;

  records.forEach(({ scores }, at) => {
    const grader = marksAt(graders[at]);
    grader.deviationHalves += deviationHalves(scores, marksAt(sacks[at]).medianHalves);
    grader.assignmentCount++;
  });
  return (farmer) => marksAt(numbers.get(farmer));
}

/** The mean of the three medians ÷ 5. */
export function quality({ medianHalves }: Pick<Marks, 'medianHalves'>): Ratio {
  return { numerator: medianHalves[0] + medianHalves[1] + medianHalves[2], denominator: BEST_SACK_HALVES };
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
