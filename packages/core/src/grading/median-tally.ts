const BEST_SCORE = 5;
const UNGRADED_HALVES = 6;
/** A sack's cells: how many scores it got in all, then how many of each from 1 to 5. */
const CELLS = 1 + BEST_SCORE;

/** One criterion's scores for sacks numbered from 0. With five possible scores, counting beats sorting. */
export class MedianTally {
  private readonly cells: Uint32Array;

  constructor(sackCount: number) {
    this.cells = new Uint32Array(sackCount * CELLS);
  }

  add(sack: number, score: number): void {
    this.cells[sack * CELLS] = this.count(sack) + 1;
    this.cells[sack * CELLS + score] = this.count(sack, score) + 1;
  }

  /** How often the sack got this score or, without one, any score. */
  count(sack: number, score = 0): number {
    return this.cells[sack * CELLS + score] ?? 0;
  }

  /** Twice the median, which is the sum of the middle two. */
  medianHalves(sack: number): number {
    const count = this.count(sack);
    if (count === 0) return UNGRADED_HALVES;
    return this.scoreAt(sack, (count - 1) >> 1) + this.scoreAt(sack, count >> 1);
  }

  private scoreAt(sack: number, place: number): number {
    let counted = 0;
    for (let score = 1; score < BEST_SCORE; score++) {
      counted += this.count(sack, score);
      if (counted > place) return score;
    }
    return BEST_SCORE;
  }
}
