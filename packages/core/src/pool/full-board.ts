import { coversCosts, type SaleTerms } from '../money/split';

interface UnvotedBid {
  /** Rises with each bid, so the lowest is the oldest. */
  id: number;
  amountMinor: bigint;
  /** Equal for bids that came from one address. */
  sender: unknown;
}

/**
 * The bid that makes room on a full board. A board has more places than a pool has votes, so there always is one.
 *
 * By age alone, a flood would push out the real bids that came before it. So a bid that could never be accepted goes
 * first, then one from the sender who has the most, then the lowest, and only then the oldest.
 */
export function bidToPushOut(unvoted: readonly UnvotedBid[], terms: Omit<SaleTerms, 'bidMinor'>): UnvotedBid {
  const { premiumRateBp, transportMinor } = terms;
  const counts = new Map<unknown, number>();
  for (const { sender } of unvoted) counts.set(sender, (counts.get(sender) ?? 0) + 1);
  const fromSender = ({ sender }: UnvotedBid): number => counts.get(sender) ?? 0;
  const couldWin = ({ amountMinor }: UnvotedBid): number =>
    Number(coversCosts({ bidMinor: amountMinor, premiumRateBp, transportMinor }));
  const compare = (a: UnvotedBid, b: UnvotedBid): number =>
    couldWin(a) - couldWin(b) ||
    fromSender(b) - fromSender(a) ||
    Number(a.amountMinor - b.amountMinor) ||
    a.id - b.id;
  return unvoted.reduce((first, bid) => (compare(bid, first) < 0 ? bid : first));
}
