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

const UNGRADED_SCORE = 3;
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

/** Twice the median, which is the sum of the middle two scores. */
function medianHalvesOf(grades: readonly Scores[], criterion: 0 | 1 | 2): number {
  const sorted = grades.map((scores) => scores[criterion]).sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] ?? UNGRADED_SCORE) + (sorted[Math.ceil(middle)] ?? UNGRADED_SCORE);
}

function marksOfSack(grades: readonly Scores[]): Marks {
  return {
    medianHalves: [medianHalvesOf(grades, 0), medianHalvesOf(grades, 1), medianHalvesOf(grades, 2)],
    graded: grades.length > 0,
    deviationHalves: 0,
    assignmentCount: 0,
  };
}

/** Works through a pool's grades once, and returns a function that gives any farmer's marks. */
export function markFarmers<Id>(records: readonly GradeRecord<Id>[]): (farmer: Id) => Marks {
  const gradesBySack = new Map<Id, Scores[]>();
  for (const { sack, scores } of records) {
    if (!gradesBySack.has(sack)) gradesBySack.set(sack, []);
    if (scores) gradesBySack.get(sack)?.push(scores);
  }

  const marksByFarmer = new Map<Id, Marks>();
  const marksOf = (farmer: Id): Marks => {
    let marks = marksByFarmer.get(farmer);
    if (!marks) marksByFarmer.set(farmer, (marks = marksOfSack(gradesBySack.get(farmer) ?? [])));
    return marks;
  };
  for (const { grader, sack, scores } of records) {
    const marks = marksOf(grader);
    marks.deviationHalves += deviationHalves(scores, marksOf(sack).medianHalves);
    marks.assignmentCount++;
  }
  return marksOf;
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
