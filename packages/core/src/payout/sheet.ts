/**
 * The one place that says what each farmer is to be paid. Every list, screen and paper reads it, and so does the
 * server. It needs only the pool's view, so a phone has the sheet without downloading it, and phones that hold the
 * same view show the same amounts.
 */
import { payoutTermsOfBid, splitPayout } from '../money/payout';
import type { PaidShare, Payout, PayoutTerms } from '../money/payout';
import { splitBid, splitRow, type SaleTerms, type Share, type SplitRow } from '../money/split';
import { countWeight, type CountedWeight } from '../pool/delivery';
import type { MemberView, PoolView } from '../wire/pool-view';
import type { BidView } from '../wire/subjects/bids';
import type { ShareView } from '../wire/subjects/shares';

interface Seller extends SplitRow, Omit<CountedWeight, 'kg'> {
  seat: number;
  alias: string | null;
  /** The weight to show. Null while `deliveredKg` is only the promise, which would give a shortfall away. */
  weighedKg: number | null;
  /** What the farmer has marked as received. */
  receivedMinor: bigint | null;
}

export interface SheetRow extends Seller, PaidShare {
  /** The farmer's share of the bid, which stays on record when a payout is agreed. */
  ofBid: Share;
}

interface Figures extends Omit<Payout, 'shares'> {
  /** In tie order. Empty in a view that does not say whose each row of the lot is. */
  rows: SheetRow[];
  mine: SheetRow;
}

export interface PayoutSheet extends Figures {
  /** The weights are fixed. */
  final: boolean;
  bid: BidView;
  bidTerms: SaleTerms;
  /** Null while the sheet splits the bid itself. */
  agreed: PayoutTerms | null;
}

/** The payout that stands. One agreed in an earlier round is void. */
export function agreedPayoutOf(pool: Pick<PoolView, 'decisions' | 'round'>): PayoutTerms | null {
  for (const { proposal, round } of pool.decisions) {
    if (proposal.kind !== 'payout' || round !== pool.round) continue;
    const { receivedMinor, transportMinor, cashUnitMinor } = proposal;
    return { receivedMinor, transportMinor, cashUnitMinor };
  }
  return null;
}

function sellerOf(member: MemberView, entry: Parameters<typeof splitRow>[0], final: boolean): Seller {
  const { kg, ...weight } = countWeight(member, final);
  return {
    ...weight,
    ...splitRow(entry, kg),
    seat: member.seat,
    alias: member.alias,
    weighedKg: final ? kg : member.confirmedKg,
    receivedMinor: member.receivedMinor ?? null,
  };
}

function sellersOf({ members, lot, mySeat, seatsInTieOrder }: PoolView, final: boolean): Seller[] {
  const memberBySeat = new Map(members.map((member) => [member.seat, member]));
  return (lot?.rows ?? []).flatMap((entry, at) => {
    const member = memberBySeat.get(seatsInTieOrder[at] ?? (at === lot?.myRow ? mySeat : 0));
    return member ? [sellerOf(member, entry, final)] : [];
  });
}

/** A view saved by release 0.1.0 holds the farmer's own share and no one else's. */
function ownFigures(share: ShareView, me: Seller): Figures {
  const { pots, totalKg, totalWeight } = share;
  const mine = { ...me, ...share, toPayMinor: share.keptMinor, ofBid: share };
  return { pots, totalKg, totalWeight, uncoveredTransportMinor: 0n, leftOverMinor: 0n, rows: [], mine };
}

function allFigures(
  bidTerms: SaleTerms,
  agreed: PayoutTerms | null,
  sellers: Seller[],
  me: Seller,
): Figures | null {
  const payout = splitPayout(agreed ?? payoutTermsOfBid(bidTerms), bidTerms.premiumRateBp, sellers);
  const ofBid = agreed ? splitBid(bidTerms, sellers) : payout;
  if ('refused' in payout || 'refused' in ofBid) return null;
  const { shares, ...totals } = payout;
  const rows = shares.map(({ row, ...share }, at) => ({
    ...row,
    ...share,
    ofBid: ofBid.shares[at] as Share,
  }));
  return { ...totals, rows, mine: rows[sellers.indexOf(me)] as SheetRow };
}

function workOutSheet(view: PoolView, agreed: PayoutTerms | null): PayoutSheet | null {
  const { myShare, premiumRateBp, transportMinor } = view;
  const bid = view.bids.find(({ id }) => id === view.sale?.bidId);
  if (!myShare || !bid) return null;
  const final = view.stage === 'settled';
  const sellers = sellersOf(view, final);
  const me = sellers.find(({ seat }) => seat === view.mySeat);
  if (!me) return null;
  const bidTerms = { bidMinor: bid.amountMinor, premiumRateBp, transportMinor };
  const figures =
    view.seatsInTieOrder.length > 0 ? allFigures(bidTerms, agreed, sellers, me) : ownFigures(myShare, me);
  return figures && { ...figures, final, bid, bidTerms, agreed };
}

/** Screens ask on every redraw, and a view never changes, so each is worked out once. */
const sheetByView = new WeakMap<PoolView, PayoutSheet | null>();

/** Null for a farmer with no share, and while every weight stands at 0 kg. */
export function payoutSheet(view: PoolView): PayoutSheet | null {
  if (!sheetByView.has(view)) sheetByView.set(view, workOutSheet(view, agreedPayoutOf(view)));
  return sheetByView.get(view) ?? null;
}

/** The sheet as it would stand with another payout, or with another weight counted for one farmer. */
export function sheetIfAgreed(
  view: PoolView,
  change: PayoutTerms | { seat: number; deliveredKg: number },
): PayoutSheet | null {
  if (!('seat' in change)) return workOutSheet(view, change);
  const weight = { recordedKg: change.deliveredKg, confirmedKg: change.deliveredKg };
  const members = view.members.map((member) =>
    member.seat === change.seat ? { ...member, ...weight } : member,
  );
  return workOutSheet({ ...view, members }, agreedPayoutOf(view));
}
