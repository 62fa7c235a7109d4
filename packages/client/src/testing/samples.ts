import { DAY_MS, type BidView, type MemberView, type NewPoolTerms, type PoolView } from '@crop-pool/core';
import type { QueuedAction } from '../api/queued-action';
import type { PoolState } from '../api/state';

export const START_MS = Date.UTC(2027, 0, 4);
export const POOL_ID = '3f2b8c1e-5d47-4a9b-8e60-1c2d3e4f5a6b';
export const day = (count: number) => START_MS + count * DAY_MS;

export const TERMS: NewPoolTerms = {
  crop: 'Beans',
  currency: 'KES',
  minorDigits: 2,
  premiumRateBp: 1000,
  transportMinor: 1000n,
  expectedFarmers: 3,
  bagKg: null,
  collectionPlace: null,
  collection: null,
  timeZone: null,
  deadlinesMs: { seal: day(2), reveal: day(4), grading: day(6), bidding: day(8), delivery: day(10) },
};

export function member(seat: number, changes: Partial<MemberView> = {}): MemberView {
  return {
    seat,
    alias: `Farmer ${seat}`,
    joinedAtMs: START_MS,
    entryStatus: 'revealed',
    commitment: null,
    wantsMoreTime: false,
    revealedKg: 100,
    recordedKg: null,
    confirmedKg: null,
    vouchedKg: null,
    ...changes,
  };
}

export function bid(id: number, changes: Partial<BidView> = {}): BidView {
  const times = { createdAtMs: START_MS, validUntilMs: day(9) };
  return {
    id,
    amountMinor: 100_001n,
    label: 'Buyer',
    status: 'open',
    votedKg: 0,
    votedHeads: 0,
    ...times,
    ...changes,
  };
}

export function entry(status: NonNullable<PoolView['myEntry']>['status']): PoolView['myEntry'] {
  const hash = 'ab'.repeat(32);
  const ids = { id: POOL_ID, sackId: 'cd'.repeat(12), commitment: hash, photoHash: hash };
  return {
    ...ids,
    status,
    withdrawnReason: null,
    photoStored: true,
    autoReveal: null,
    sealedAtMs: START_MS,
    qtyKg: null,
    grade: null,
  };
}

/** Seen from seat 1, which has a revealed entry unless told otherwise. */
export function view(changes: Partial<PoolView> = {}): PoolView {
  return {
    ...TERMS,
    id: POOL_ID,
    version: 1,
    code: 'ABC234',
    joinUrl: '',
    buyerUrl: null,
    createdAtMs: START_MS,
    stage: 'seal',
    cancelReason: null,
    graceEndsAtMs: null,
    round: 1,
    extensionCount: 0,
    addedDays: 0,
    payoutCount: 0,
    endedAtMs: null,
    downtimeDeadlineMs: null,
    decisions: [],
    proposals: [],
    soleConfirmerSeat: null,
    mySeat: 1,
    myEntry: entry('revealed'),
    lot: null,
    sale: null,
    members: [member(1), member(2), member(3)],
    bids: [],
    mySacks: [],
    assignedSackIds: [],
    hiddenSacks: [],
    myVoteBidId: null,
    myConfirmations: [],
    seenByOthers: [],
    myShare: null,
    seatsInTieOrder: [],
    ...changes,
  };
}

export function pool(changes: Partial<PoolView> | null, opening: PoolState['opening'] = null): PoolState {
  const seen = changes && view(changes);
  return {
    id: seen?.id ?? POOL_ID,
    terms: seen ?? TERMS,
    view: seen,
    checkedAtMs: START_MS,
    lastCheck: 'succeeded',
    skippedProposals: [],
    opening,
  };
}

export function action(kind: QueuedAction['kind'], input = {}, status: QueuedAction['status'] = 'waiting') {
  const progress = { attempts: 0, status, lastError: null, upload: null };
  const times = { queuedAtMs: START_MS, deadlineMs: day(2) };
  return { requestId: kind, kind, input, poolId: POOL_ID, ...times, ...progress } as QueuedAction;
}
