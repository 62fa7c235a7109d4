import { LIMITS, type MemberView, type PoolView } from '@crop-pool/core';

export type Holder = MemberView & { openingKey: string };

const leadingBits = (hex: string): number => parseInt(hex.slice(0, 6), 16);

/**
 * The members who should hold a copy of the farmer's opening. Those who have sealed come first, as only they can use
 * it, and then those who hold one already. The rest are in an order that differs for each entry, because farmers who
 * joined one after another often share a phone.
 */
export function chooseHolders(view: PoolView, commitment: string, seatsOnThisPhone: number[]): Holder[] {
  const holds = (seat: number): boolean => view.myCopySeats?.includes(seat) ?? false;
  // A holder on this phone stays, or two of the farmer's phones would undo each other's choice without end.
  const mayHold = (seat: number): boolean =>
    holds(seat) || (seat !== view.mySeat && !seatsOnThisPhone.includes(seat));
  const rank = ({ entryStatus, seat }: Holder): number =>
    2 * Number(entryStatus === 'sealed') + Number(holds(seat));
  const place = ({ openingKey }: Holder): number => leadingBits(openingKey) ^ leadingBits(commitment);
  return view.members
    .filter((member): member is Holder => member.openingKey !== undefined && mayHold(member.seat))
    .sort((a, b) => rank(b) - rank(a) || place(a) - place(b))
    .slice(0, LIMITS.openingCopies);
}

/** Whether the entry can be revealed with this phone out of reach. */
export function hasUsableCopy(
  { myEntry, members, myCopySeats }: PoolView,
  seatsOnThisPhone: number[],
): boolean {
  if (myEntry?.status !== 'sealed' || !myEntry.photoStored) return false;
  return members.some(
    ({ seat, entryStatus }) =>
      myCopySeats?.includes(seat) &&
      !seatsOnThisPhone.includes(seat) &&
      (entryStatus === 'sealed' || entryStatus === 'revealed'),
  );
}
