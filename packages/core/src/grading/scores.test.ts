import { consensusGrade, gradeMixKg, isWeakEstimate } from './grade-mix';
import { agreement, markFarmers, premiumFactor, quality, type Ratio, type Scores } from './scores';

const value = ({ numerator, denominator }: Ratio) => numerator / denominator;

/** Graders 1, 2, 3… each score sack 0. */
const marksAfter = (...grades: (Scores | null)[]) =>
  markFarmers(grades.map((scores, at) => ({ grader: at + 1, sack: 0, scores })));

test('one unusual grade does not move the consensus, and costs only its grader', () => {
  const marksOf = marksAfter([5, 5, 5], [5, 5, 5], [1, 5, 5], [5, 5, 5], [5, 5, 5]);
  expect(marksOf(0).medianHalves).toEqual([10, 10, 10]);
  expect([1, 3].map((grader) => value(agreement(marksOf(grader))))).toEqual([1, 2 / 3]);
});

test('the median of an even count lies between the middle two', () => {
  expect(marksAfter([1, 5, 2], [2, 4, 2], [3, 1, 2], [5, 1, 2])(0).medianHalves).toEqual([5, 5, 4]);
});

test('a sack that nobody graded takes the middle score', () => {
  const marks = marksAfter(null)(0);
  expect([marks.graded, value(quality(marks))]).toEqual([false, 0.6]);
});

test('an assignment left ungraded gives no agreement, which halves the premium factor', () => {
  const marksOf = marksAfter([4, 4, 4], null);
  expect(value(agreement(marksOf(2)))).toBe(0);
  expect([1, 2].map((grader) => value(premiumFactor(marksOf(grader))))).toEqual([0.6, 0.3]);
});

test('a farmer with nothing to grade has full agreement', () => {
  expect([0, 99].map((farmer) => value(agreement(marksAfter([1, 1, 1])(farmer))))).toEqual([1, 1]);
});

test.each<[Scores, string]>([
  [[8, 8, 8], 'A'],
  [[8, 8, 7], 'B'],
  [[6, 6, 6], 'B'],
  [[6, 6, 5], 'C'],
])('medians of %j halves make grade %s', (medianHalves, grade) => {
  expect(consensusGrade({ medianHalves, graded: true })).toBe(grade);
});

test('the grade mix counts kg, and keeps ungraded sacks apart', () => {
  const sack = (revealedKg: number, scores: Scores | null) => ({ revealedKg, marks: marksAfter(scores)(0) });
  const sacks = [sack(100, [5, 5, 5]), sack(20, [4, 4, 4]), sack(7, [1, 2, 3]), sack(50, null)];
  expect(gradeMixKg(sacks)).toEqual({ A: 120, B: 0, C: 7, ungraded: 50 });
});

test('the estimate is weak in pools of two or three', () => {
  expect([2, 3, 4].map(isWeakEstimate)).toEqual([true, true, false]);
});
