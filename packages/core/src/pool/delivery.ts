/** What is known of one entry's delivered weight. A member's row in the pool view has these fields. */
export interface Weighing {
  revealedKg: number | null;
  /** The owner's latest figure. */
  recordedKg: number | null;
  /** The last figure that the owner and a neighbour both gave. Settlement sets it to `closingKg`. */
  confirmedKg: number | null;
  /** The highest figure that a neighbour has given and that no record has matched. */
  vouchedKg: number | null;
}

type OwnFigures = Pick<Weighing, 'recordedKg' | 'confirmedKg'>;

/** Above 110% of the promise a weight is more likely a typing mistake, and it would cut every other share. */
export function isUnusuallyHeavy(deliveredKg: number, revealedKg: number): boolean {
  return 10 * deliveredKg > 11 * revealedKg;
}

/** Up to a fifth of the promise, a weight may have lost a digit or be a count of bags. A 0 is typed on purpose. */
export function isUnusuallyLight(deliveredKg: number, revealedKg: number): boolean {
  return deliveredKg > 0 && 5 * deliveredKg <= revealedKg;
}

/** True for a first record and for a correction alike. */
export function awaitsConfirmation({ recordedKg, confirmedKg }: OwnFigures): boolean {
  return recordedKg !== null && recordedKg !== confirmedKg;
}

/** The weight is confirmed, and no correction of it waits. */
export function isAgreed(weighing: OwnFigures): boolean {
  return weighing.confirmedKg !== null && !awaitsConfirmation(weighing);
}

/**
 * The weight that settlement would fix now: the smaller of the owner's record and the most that a neighbour saw.
 * Without a record, the promise stands in for it. Null if nobody saw any weight.
 */
export function closingKg({ revealedKg, recordedKg, confirmedKg, vouchedKg }: Weighing): number | null {
  if (confirmedKg === null && vouchedKg === null) return null;
  return Math.min(recordedKg ?? revealedKg ?? 0, Math.max(confirmedKg ?? 0, vouchedKg ?? 0));
}

/** An entry with no confirmed weight counts as promised until the pool settles, and as nothing after. */
export function countedKg(weighing: Pick<Weighing, 'revealedKg' | 'confirmedKg'>, final: boolean): number {
  return weighing.confirmedKg ?? (final ? 0 : (weighing.revealedKg ?? 0));
}

export interface CountedWeight {
  /** What the shares are worked out from. */
  kg: number;
  /** The weight can still change, so its share is not to be paid yet. */
  heldBack: boolean;
  /** The owner's record, if it is not the confirmed weight. */
  claimedKg: number | null;
  /** What a neighbour saw, unless the owner's record is confirmed. */
  vouchedKg: number | null;
}

/** How an entry's weight stands, for shares, the payout sheet and the check. `final`: the pool has settled. */
export function countWeight(weighing: Weighing, final: boolean): CountedWeight {
  const { revealedKg, recordedKg, confirmedKg, vouchedKg } = weighing;
  // Its confirmer must type what the scale showed, and so must not be able to copy it.
  const isClaimHidden = !final && isUnusuallyHeavy(recordedKg ?? 0, revealedKg ?? 0);
  return {
    kg: countedKg(weighing, final),
    heldBack: !final && !isAgreed(weighing),
    claimedKg: awaitsConfirmation(weighing) && !isClaimHidden ? recordedKg : null,
    vouchedKg: recordedKg !== null && recordedKg === confirmedKg ? null : vouchedKg,
  };
}

export interface SellerWeighing extends Weighing {
  /** The farmer has deleted their data, and will record and confirm nothing more. */
  isDeleted: boolean;
}

export interface ClosingWeight {
  closingKg: number | null;
  /** Whether the pool still waits for a record or a confirmation of this weight. */
  isAwaited: boolean;
}

/** Nobody waits for a deleted farmer. A record that they left waits only until a neighbour says what they saw. */
function isOpen(seller: SellerWeighing): boolean {
  return seller.isDeleted ? awaitsConfirmation(seller) && seller.vouchedKg === null : !isAgreed(seller);
}

/** How each weight of a lot would settle now. With nobody left to confirm it, a record counts up to the promise. */
export function closeWeights<Seller extends SellerWeighing>(
  lot: readonly Seller[],
): (Seller & ClosingWeight)[] {
  const presentCount = lot.filter(({ isDeleted }) => !isDeleted).length;
  return lot.map((seller) => {
    const hasNeighbour = presentCount > (seller.isDeleted ? 0 : 1);
    const countsByItself = !hasNeighbour && seller.recordedKg !== null;
    const vouchedKg = countsByItself
      ? Math.max(seller.vouchedKg ?? 0, seller.revealedKg ?? 0)
      : seller.vouchedKg;
    return {
      ...seller,
      closingKg: closingKg({ ...seller, vouchedKg }),
      isAwaited: !countsByItself && isOpen(seller),
    };
  });
}
