/** A farmer is both a grader and a sack. */
export interface Farmer<Id> {
  id: Id;
  /** The place in the ring. */
  index: number;
  /** Those who grade this farmer's sack. */
  graders: Set<Farmer<Id>>;
  mayGrade(): readonly Farmer<Id>[];
}

/** For each sack reached, the grader who could move to it and the sack that they would leave. */
type Moves<Id> = Map<Farmer<Id>, { grader: Farmer<Id>; from: Farmer<Id> } | null>;

/** Searches for a chain of moves from `start` to a sack with at least two graders fewer. */
function findChain<Id>(start: Farmer<Id>, open: Set<Farmer<Id>>): { moves: Moves<Id>; end?: Farmer<Id> } {
  const moves: Moves<Id> = new Map([[start, null]]);
  const unreached: boolean[] = [];
  for (const sack of open) unreached[sack.index] = sack !== start;
  const tried = new Set<Farmer<Id>>();
  for (const from of moves.keys()) {
    for (const grader of from.graders) {
      if (tried.has(grader)) continue;
      tried.add(grader);
      for (const sack of grader.mayGrade()) {
        if (!unreached[sack.index] || sack.graders.has(grader)) continue;
        unreached[sack.index] = false;
        moves.set(sack, { grader, from });
        if (sack.graders.size <= start.graders.size - 2) return { moves, end: sack };
      }
    }
  }
  return { moves };
}

/** Moves graders off the most graded sack until no chain is left, which is as even as the blocks allow. */
export function evenOut<Id>(farmers: readonly Farmer<Id>[]): void {
  const open = new Set(farmers);
  while (open.size > 0) {
    const fullest = [...open].reduce((a, b) => (b.graders.size > a.graders.size ? b : a));
    const { moves, end } = findChain(fullest, open);
    if (!end) {
      // No grader can leave these sacks and none is worth sending to them, so later searches skip them.
      for (const sack of moves.keys()) open.delete(sack);
      continue;
    }
    for (let to = end, move = moves.get(to); move; to = move.from, move = moves.get(to)) {
      move.from.graders.delete(move.grader);
      to.graders.add(move.grader);
    }
  }
}
