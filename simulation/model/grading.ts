import { createHmac } from 'node:crypto';
import { pinnedSackId, pinnedShuffleSeed } from '../base/pinned-draws';
import type { Member } from './facts';
import type { PoolModel } from './pool-model';

/** The sellers stand in a ring, and each grades the next three. No simulated farmer brings a block from another pool. */
export function assignSacks(model: PoolModel): void {
  const seed = pinnedShuffleSeed(model.terms.poolId);
  const place = ({ farmerId }: Member): Buffer => createHmac('sha256', seed).update(`${farmerId}`).digest();
  const ring = model.sellers().sort((a, b) => Buffer.compare(place(a), place(b)));
  ring.forEach((grader, at) => {
    const following = [...ring.slice(at + 1), ...ring.slice(0, at)];
    for (const { seat } of following.slice(0, 3)) grader.assignments[seat] = 'open';
  });
}

/** Undefined unless the grader was given this sack. */
export function ownerOfSack(model: PoolModel, grader: Member, sackId: string): Member | undefined {
  return model.facts.members.find(
    ({ seat, sealed }) => seat in grader.assignments && sealed && pinnedSackId(sealed.entryId) === sackId,
  );
}

/** Drops a grade that was given too. */
export function excuse(grader: Member, owner: Member): void {
  if (owner.seat in grader.assignments) grader.assignments[owner.seat] = 'excused';
}

export function excuseIfUngraded(grader: Member, owner: Member): void {
  if (grader.assignments[owner.seat] === 'open') excuse(grader, owner);
}
