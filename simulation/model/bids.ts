import { revealedKgOf, type Bid } from './facts';
import type { PoolModel } from './pool-model';

export const FULL_BOARD = 1000;

export function coversCosts({ terms }: PoolModel, { amountMinor }: Bid): boolean {
  const premiumMinor = (BigInt(amountMinor) * BigInt(terms.premiumRateBp)) / 10_000n;
  return BigInt(amountMinor) - premiumMinor >= terms.transportMinor;
}

export function hasMajority(model: PoolModel, bid: Bid | undefined): boolean {
  return 2 * revealedKgOf(model.sellers().filter(({ voteBidId }) => voteBidId === bid?.id)) > model.lotKg();
}

export function closeBids(
  model: PoolModel,
  status: Bid['status'],
  isMeant: (bid: Bid) => boolean = () => true,
): void {
  for (const bid of model.openBids().filter(isMeant)) {
    bid.status = status;
    for (const member of model.facts.members) if (member.voteBidId === bid.id) member.voteBidId = null;
  }
}

/** Of the bids with no vote: one that is too low, then one from the sender with the most, the lowest, the oldest. */
function bidToPushOut(model: PoolModel): Bid | undefined {
  const votedIds = model.sellers().map(({ voteBidId }) => voteBidId);
  let bids = model.openBids().filter(({ id }) => !votedIds.includes(id));
  const counts = new Map<unknown, number>();
  const fromSender = ({ id }: Bid): number => counts.get(model.bidSenders.get(id)) ?? 0;
  for (const bid of bids) counts.set(model.bidSenders.get(bid.id), fromSender(bid) + 1);

  const ranks: ((bid: Bid) => number)[] = [
    (bid) => Number(coversCosts(model, bid)),
    (bid) => -fromSender(bid),
    (bid) => Number(bid.amountMinor),
  ];
  for (const rank of ranks) {
    const lowest = Math.min(...bids.map(rank));
    bids = bids.filter((bid) => rank(bid) === lowest);
  }
  return bids[0];
}

export function placeBid(
  model: PoolModel,
  sender: string,
  bid: Pick<Bid, 'amountMinor' | 'owner' | 'validUntilMs'>,
): void {
  const { bids, round } = model.facts;
  closeBids(model, 'withdrawn', ({ owner }) => owner === bid.owner);
  const pushedOut = model.openBids().length >= FULL_BOARD && bidToPushOut(model);
  if (pushedOut) pushedOut.status = 'passed_over';
  bids.push({ ...bid, id: bids.length + 1, round, status: 'open' });
  model.bidSenders.set(bids.length, sender);
}
