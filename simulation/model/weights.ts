import type { Member } from './facts';
import type { PoolModel } from './pool-model';

/** The neighbours whose open figure is the owner's record, by ascending seat. */
export function witnessSeats({ seenKg, recordedKg }: Member): number[] {
  return Object.entries(seenKg).flatMap(([seat, kg]) => (kg === recordedKg ? Number(seat) : []));
}

export function dropFigure(owner: Member, neighbourSeat: number): void {
  Reflect.deleteProperty(owner.seenKg, neighbourSeat);
}

/** Until the pool ends, a weight counts once its record and a neighbour's figure agree, whichever came first. */
export function matchWeight(model: PoolModel, owner: Member): void {
  const seats = witnessSeats(owner);
  if (seats[0] && model.facts.stage === 'delivery' && !isAgreed(owner)) {
    owner.confirmedKg = owner.recordedKg;
    owner.confirmerSeat = seats.length === 1 ? seats[0] : null;
  }
  if (isAgreed(owner)) for (const seat of seats) dropFigure(owner, seat);
}

/** The weight is confirmed, and no correction waits. */
export function isAgreed({ recordedKg, confirmedKg }: Member): boolean {
  return recordedKg !== null && recordedKg === confirmedKg;
}

function countsByItself(model: PoolModel, owner: Member): boolean {
  return owner.recordedKg !== null && model.heads().every((head) => head === owner);
}

/** Whether the pool still waits for a record or a confirmation of this weight. */
export function isAwaited(model: PoolModel, owner: Member): boolean {
  if (isAgreed(owner) || countsByItself(model, owner)) return false;
  return !owner.isErased || (owner.recordedKg !== null && Object.keys(owner.seenKg).length === 0);
}

/** The weight if delivery ended now. Null if nobody vouches for any. */
export function closingKg(model: PoolModel, owner: Member): number | null {
  const { recordedKg, confirmedKg, revealedKg, seenKg } = owner;
  const vouchedKg = [
    ...Object.values(seenKg),
    confirmedKg,
    countsByItself(model, owner) ? revealedKg : null,
  ].filter((kg) => kg !== null);
  return vouchedKg.length ? Math.min(recordedKg ?? revealedKg ?? 0, Math.max(...vouchedKg)) : null;
}

export function fixWeight(owner: Member, kg: number | null): void {
  if (kg !== owner.confirmedKg) Object.assign(owner, { confirmedKg: kg, confirmerSeat: null });
}
