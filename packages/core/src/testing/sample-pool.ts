import type { Proposal } from '../decisions/proposal';
import { gradeMixKg } from '../grading/grade-mix';
import { markFarmers, type Scores } from '../grading/scores';
import { commit } from '../identity/commitment';
import { allocateMarked } from '../money/allocation';
import { inTieOrder, weightPerKg } from '../money/split';
import { countedKg } from '../pool/delivery';
import { isBefore, type EntryStatus, type Stage } from '../pool/stages';
import type { PoolView } from '../wire/pool-view';
import type { AuditView, ShareView } from '../wire/subjects/shares';
import { unrefused } from './properties';

export const POOL_ID = 'ed3c3b11-2785-4cad-9158-dd2e2f340bf9';

function sealedEntry(seat: number, idDigit: string, qtyKg: number) {
  const farmerId = idDigit.repeat(64);
  const opening = {
    farmerId,
    photoHash: 'f'.repeat(64),
    qtyKg,
    grade: 'A' as 'A' | 'B',
    salt: String(seat).repeat(64),
  };
  const commitment = commit({ ...opening, poolId: POOL_ID }, opening);
  return {
    ...opening,
    seat,
    commitment,
    sealCount: 1,
    status: 'sealed' as EntryStatus,
    confirmedKg: null as number | null,
  };
}

/** A pool of five as a server would keep it, and the views that the farmer in seat 1 would be sent. */
export class SamplePool {
  stage: Stage = 'seal';
  premiumRateBp = 1000;
  transportMinor = 5000n;
  bids = [1_000_001n, 900_000n];
  acceptedBidId = 1;
  shareVersion = 1;
  round = 1;
  decisions: { proposal: Proposal; round: number; atMs: number }[] = [];
  // Tie order differs from seat order.
  entries = [120, 450, 80, 200, 35].map((qtyKg, at) => sealedEntry(at + 1, 'caebd'[at]!, qtyKg));
  grades = [1, 2, 3, 4, 5].map((seat) => ({
    grader: seat,
    sack: (seat % 5) + 1,
    scores: [seat, 4, 3] as Scores,
  }));

  /** At the start of delivery, with these seats in the sale. */
  static sold(seats = [1, 2, 3, 4, 5]) {
    const pool = new SamplePool();
    pool.stage = 'delivery';
    for (const entry of pool.entries) entry.status = seats.includes(entry.seat) ? 'revealed' : 'unrevealed';
    return pool;
  }

  agree(proposal: Proposal) {
    this.decisions.push({ proposal, round: this.round, atMs: 0 });
  }

  seat(seat: number) {
    return this.entries[seat - 1]!;
  }

  confirm(seat: number, deliveredKg: number) {
    this.seat(seat).confirmedKg = deliveredKg;
    this.shareVersion++;
  }

  private sellers() {
    const marksOf = markFarmers(this.grades);
    const sellers = this.entries
      .filter(({ status }) => status === 'revealed')
      .map((entry) => ({
        ...entry,
        id: entry.farmerId,
        revealedKg: entry.qtyKg,
        marks: marksOf(entry.seat),
      }));
    return inTieOrder(sellers).map((entry) => ({
      ...entry,
      deliveredKg: countedKg(entry, this.stage === 'settled'),
    }));
  }

  private sale() {
    const { premiumRateBp, transportMinor } = this;
    const terms = { bidMinor: this.bids[this.acceptedBidId - 1]!, premiumRateBp, transportMinor };
    const { shares, ...lot } = unrefused(allocateMarked(terms, this.sellers()));
    const myRow = shares.findIndex(({ row }) => row.farmer.seat === 1);
    const {
      row: { farmer, ...myWeights },
      ...amounts
    } = shares[myRow]!;
    const state = { version: this.shareVersion, provisional: this.stage !== 'settled' };
    const share: ShareView = { ...state, ...lot, ...myWeights, ...amounts, bidMinor: terms.bidMinor };
    return { terms, shares, myRow, share, marks: farmer.marks };
  }

  audit(): AuditView {
    const { terms, shares, myRow, share, marks } = this.sale();
    const rows = shares.map(({ row: { deliveredKg, premiumWeight }, keptMinor, totalMinor }) => ({
      keptMinor,
      deliveredKg,
      premiumWeight,
      totalMinor,
    }));
    const openings = this.sellers().sort((a, b) => a.seat - b.seat);
    const corrections = this.decisions.flatMap(({ proposal }) =>
      proposal.kind === 'correction' ? proposal : [],
    );
    return { ...terms, bidId: this.acceptedBidId, openings, rows, corrections, myRow, marks, share };
  }

  private lot(): PoolView['lot'] {
    const sellers = this.sellers();
    const myRow = sellers.findIndex(({ seat }) => seat === 1);
    return {
      totalKg: sellers.reduce((sum, { revealedKg }) => sum + revealedKg, 0),
      gradeMixKg: gradeMixKg(sellers),
      rows: sellers.map(({ revealedKg, marks }) => ({ revealedKg, weightPerKg: weightPerKg(marks) })),
      myRow,
      myMarks: sellers[myRow]!.marks,
    };
  }

  view(): PoolView {
    const from = (stage: Stage) => !isBefore(this.stage, stage);
    return {
      id: POOL_ID,
      version: 1,
      code: 'K7MQO2',
      joinUrl: 'https://pool.example/join/K7MQO2',
      buyerUrl: null,
      crop: 'Beans',
      currency: 'KES',
      minorDigits: 2,
      premiumRateBp: this.premiumRateBp,
      transportMinor: this.transportMinor,
      expectedFarmers: 5,
      bagKg: null,
      collectionPlace: null,
      collection: null,
      timeZone: null,
      deadlinesMs: { seal: 1, reveal: 2, grading: 3, bidding: 4, delivery: 5 },
      createdAtMs: 0,
      stage: this.stage,
      cancelReason: null,
      graceEndsAtMs: null,
      round: this.round,
      extensionCount: 0,
      addedDays: 0,
      payoutCount: this.decisions.filter(({ proposal }) => proposal.kind === 'payout').length,
      endedAtMs: null,
      downtimeDeadlineMs: null,
      decisions: [...new Map(this.decisions.map((decision) => [decision.proposal.kind, decision])).values()],
      proposals: [],
      soleConfirmerSeat: null,
      mySeat: 1,
      myEntry: {
        ...this.seat(1),
        id: POOL_ID,
        sackId: 'a'.repeat(24),
        sealedAtMs: 0,
        withdrawnReason: null,
        photoStored: true,
        autoReveal: null,
      },
      members: this.entries.map(({ seat, status, commitment, sealCount, qtyKg, confirmedKg }) => ({
        seat,
        alias: `Farmer ${seat}`,
        joinedAtMs: 0,
        entryStatus: status,
        commitment: from('grading') ? null : commitment,
        sealCount,
        wantsMoreTime: false,
        revealedKg: status === 'revealed' ? qtyKg : null,
        recordedKg: confirmedKg,
        vouchedKg: null,
        confirmedKg,
      })),
      bids: (from('bidding') ? this.bids : []).map((amountMinor, at) => ({
        id: at + 1,
        amountMinor,
        label: 'Mill',
        status: 'open',
        createdAtMs: 0,
        validUntilMs: 9,
        votedKg: 0,
        votedHeads: 0,
      })),
      lot: from('bidding') ? this.lot() : null,
      sale: from('delivery') ? { bidId: this.acceptedBidId, handoverCode: '1234' } : null,
      myShare: from('delivery') ? this.sale().share : null,
      seatsInTieOrder: from('delivery') ? this.sellers().map(({ seat }) => seat) : [],
      mySacks: [],
      assignedSackIds: [],
      hiddenSacks: [],
      myVoteBidId: null,
      myConfirmations: [],
      seenByOthers: [],
    };
  }
}
