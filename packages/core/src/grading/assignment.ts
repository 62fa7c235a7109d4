import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const SACKS_PER_GRADER = 3;

export interface Assignment<Id> {
  grader: Id;
  sack: Id;
}

/** In so small a pool everyone grades everyone, and a score can be traced to its grader. */
export function canGuessGraders(entryCount: number): boolean {
  return entryCount <= SACKS_PER_GRADER + 1;
}

/** The pool's one shuffle. It depends on the secret seed alone, not on the order of joining. */
export function shuffleRing<Id extends string | number>(farmers: readonly Id[], seed: Uint8Array): Id[] {
  return farmers
    .map((id) => ({ id, key: bytesToHex(hmac(sha256, seed, utf8ToBytes(String(id)))) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ id }) => id);
}

/** The other farmers, going round the ring from this one. */
function after<Id>(ring: readonly Id[], index: number, count = ring.length - 1): Id[] {
  const ahead = ring.slice(index + 1, index + 1 + count);
  return [...ahead, ...ring.slice(0, Math.min(index, count - ahead.length))];
}

/** The allowed sack with the fewest graders; among equals, the next one round the ring. */
export function nextSack<Id>(
  ring: readonly Id[],
  grader: Id,
  isAllowed: (sack: Id) => boolean,
  graderCount: (sack: Id) => number,
): Id | undefined {
  let best: Id | undefined;
  for (const sack of after(ring, ring.indexOf(grader))) {
    if (isAllowed(sack) && (best === undefined || graderCount(sack) < graderCount(best))) best = sack;
  }
  return best;
}

interface Sack<Id> {
  owner: Id;
  graders: Set<Id>;
}

/**
 * Passes a grader along a chain of sacks, from `start` to one with at least two graders fewer.
 * When no such chain is left the spread is as even as the blocks allow.
 */
function relieve<Id>(
  start: Sack<Id>,
  sacks: readonly Sack<Id>[],
  mayTake: (grader: Id, sack: Sack<Id>) => boolean,
): boolean {
  const isLight = (sack: Sack<Id>): boolean => sack.graders.size <= start.graders.size - 2;
  if (!sacks.some(isLight)) return false;
  const reached = new Map<Sack<Id>, { from: Sack<Id>; grader: Id } | null>([[start, null]]);
  for (const from of reached.keys()) {
    for (const grader of from.graders) {
      for (const sack of sacks) {
        if (reached.has(sack) || !mayTake(grader, sack)) continue;
        reached.set(sack, { from, grader });
        if (!isLight(sack)) continue;
        for (let to = sack, step = reached.get(to); step; to = step.from, step = reached.get(to)) {
          step.from.graders.delete(step.grader);
          to.graders.add(step.grader);
        }
        return true;
      }
    }
  }
  return false;
}

/** Each farmer grades the next three round the ring, so each sack gets three. Blocks are then made up for. */
export function assignSacks<Id>(
  ring: readonly Id[],
  hasBlocked: (grader: Id, owner: Id) => boolean,
): Assignment<Id>[] {
  const sacks = ring.map((owner) => ({ owner, graders: new Set<Id>() }));
  const mayTake = (grader: Id, { owner, graders }: Sack<Id>): boolean =>
    grader !== owner && !graders.has(grader) && !hasBlocked(grader, owner);

  const shortOfOne: Sack<Id>[] = [];
  sacks.forEach((own, index) => {
    for (const sack of after(sacks, index, SACKS_PER_GRADER)) {
      if (mayTake(own.owner, sack)) sack.graders.add(own.owner);
      else shortOfOne.push(own);
    }
  });
  for (const own of shortOfOne) {
    const isAllowed = (sack: Sack<Id>): boolean => mayTake(own.owner, sack);
    nextSack(sacks, own, isAllowed, (sack) => sack.graders.size)?.graders.add(own.owner);
  }
  let uneven = shortOfOne.length > 0;
  while (uneven) uneven = sacks.filter((sack) => relieve(sack, sacks, mayTake)).length > 0;

  return sacks.flatMap(({ owner, graders }) => [...graders].map((grader) => ({ grader, sack: owner })));
}
