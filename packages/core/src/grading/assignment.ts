import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { evenOut, type Farmer } from './even-out';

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

function leastGraded<Sack>(sacks: readonly Sack[], graderCount: (sack: Sack) => number): Sack | undefined {
  let best: Sack | undefined;
  for (const sack of sacks) if (best === undefined || graderCount(sack) < graderCount(best)) best = sack;
  return best;
}

/** Each farmer grades the next three round the ring, so each sack gets three. Blocks are then made up for. */
export function assignSacks<Id>(
  ring: readonly Id[],
  hasBlocked: (grader: Id, owner: Id) => boolean,
): Assignment<Id>[] {
  const farmers = ring.map((id, index): Farmer<Id> => {
    let allowed: Farmer<Id>[] | undefined;
    return {
      id,
      index,
      graders: new Set(),
      mayGrade: () => (allowed ??= after(farmers, index).filter((owner) => !hasBlocked(id, owner.id))),
    };
  });

  const shortOfOne: Farmer<Id>[] = [];
  farmers.forEach((grader, index) => {
    for (const sack of after(farmers, index, SACKS_PER_GRADER)) {
      if (hasBlocked(grader.id, sack.id)) shortOfOne.push(grader);
      else sack.graders.add(grader);
    }
  });
  for (const grader of shortOfOne) {
    const open = grader.mayGrade().filter((sack) => !sack.graders.has(grader));
    leastGraded(open, (sack) => sack.graders.size)?.graders.add(grader);
  }
  if (shortOfOne.length > 0) evenOut(farmers);

  return farmers.flatMap(({ id, graders }) =>
    [...graders].map((grader) => ({ grader: grader.id, sack: id })),
  );
}
