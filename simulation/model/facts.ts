import type {
  BidStatus,
  CancelReason,
  DeadlinesMs,
  EntryStatus,
  Proposal,
  Scores,
  Stage,
  WithdrawnReason,
} from '@crop-pool/core';

export interface SealedEntry {
  entryId: string;
  commitment: string;
  photoHash: string;
  hasPhoto: boolean;
  autoReveal: boolean | null;
}

export interface Weight {
  recordedKg: number | null;
  confirmedKg: number | null;
  /** Null unless the weight rests on one neighbour alone. */
  confirmerSeat: number | null;
  /** By a neighbour's seat, the figure that they gave and that no record has matched. */
  seenKg: Record<number, number>;
}

export interface Member extends Weight {
  seat: number;
  /** Null after deletion, unless shares rest on it. */
  farmerId: string | null;
  isErased: boolean;
  isRemoved: boolean;
  sealed: SealedEntry | null;
  status: EntryStatus | null;
  withdrawnReason: WithdrawnReason | null;
  /** The seats for which a copy of the opening is left, ascending. */
  copyHolders: number[];
  revealedKg: number | null;
  /** The sacks that this member was given to grade, by their owner's seat. */
  assignments: Record<number, Scores | 'open' | 'excused'>;
  voteBidId: number | null;
  receivedMinor: string | null;
}

export interface Bid {
  id: number;
  round: number;
  amountMinor: string;
  /** The receipt token, or for a phoned bid "<seat> <phonedId>". */
  owner: string;
  validUntilMs: number;
  status: BidStatus;
}

/** All that commands and time do to a pool. The model works it out, and the database must hold the same. */
export interface Facts {
  stage: Stage;
  round: number;
  cancelReason: CancelReason | null;
  deadlinesMs: DeadlinesMs;
  /** Set during the wait after the delivery deadline. */
  waitEndsAtMs: number | null;
  members: Member[];
  bids: Bid[];
  /** Oldest first. */
  decisions: { round: number; proposal: Proposal }[];
  /** "<reporter's seat>><owner's seat> <kind>" */
  reports: Set<string>;
  /** "<blocker's seat>><blocked farmerId>" */
  blocks: Set<string>;
}

export function noWeight(): Weight {
  return { recordedKg: null, confirmedKg: null, confirmerSeat: null, seenKg: {} };
}

export function newMember(seat: number, farmerId: string | null = null): Member {
  return {
    seat,
    farmerId,
    isErased: false,
    isRemoved: false,
    sealed: null,
    status: null,
    withdrawnReason: null,
    copyHolders: [],
    revealedKg: null,
    assignments: {},
    voteBidId: null,
    receivedMinor: null,
    ...noWeight(),
  };
}

export function revealedKgOf(members: Member[]): number {
  return members.reduce((sum, { revealedKg }) => sum + (revealedKg ?? 0), 0);
}

/** The copies of an opening go as soon as its entry is no longer sealed. */
export function endSeal(member: Member, status: EntryStatus, revealedKg: number | null = null): void {
  Object.assign(member, { status, revealedKg, copyHolders: [] });
}
