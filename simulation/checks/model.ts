import {
  DAY_MS,
  OPEN_STAGES,
  STAGES,
  type CancelReason,
  type CommandInput,
  type OpenStage,
  type Stage,
} from '@crop-pool/core';
import type { Bid, Facts, Member } from './stored-pool';

const GRACE_MS = 2 * DAY_MS;

/** A pool worked out a second time, from the acknowledged commands and the clock. It calls none of core's rules. */
export class PoolModel {
  readonly facts: Facts;
  readonly entriesWithPhoto = new Set<string>();
  lastSeat = 0;
  extensionCount = 0;
  hasWaitedForConfirmations = false;

  constructor(
    readonly terms: CommandInput<'create'>,
    public nowMs: number,
  ) {
    this.facts = {
      stage: 'seal',
      cancelReason: null,
      deadlinesMs: { ...terms.deadlinesMs },
      members: [],
      bids: [],
      grades: new Map(),
      confirmations: new Map(),
      reports: new Set(),
      blocks: new Set(),
    };
  }

  /** Undefined once the pool has ended. */
  openStage(): OpenStage | undefined {
    return OPEN_STAGES.find((stage) => stage === this.facts.stage);
  }

  closesAtMs(): number | undefined {
    const stage = this.openStage();
    return stage && this.facts.deadlinesMs[stage] + (this.hasWaitedForConfirmations ? GRACE_MS : 0);
  }

  member(farmerId: string | undefined): Member | undefined {
    return this.facts.members.find((member) => member.farmerId === farmerId && !member.isErased);
  }

  sellers(): Member[] {
    return this.facts.members.filter(({ status }) => status === 'revealed');
  }

  lotKg(sellers = this.sellers()): number {
    return sellers.reduce((sum, { revealedKg }) => sum + (revealedKg ?? 0), 0);
  }

  awaitingConfirmation(): Member[] {
    return this.sellers().filter(({ recordedKg, confirmedKg }) => recordedKg && recordedKg !== confirmedKg);
  }

  /** Those who may ask for more time. */
  heads(): Member[] {
    const { members, stage } = this.facts;
    return members.filter(
      ({ isErased, status }) =>
        !isErased && (stage === 'seal' || status === 'sealed' || status === 'revealed'),
    );
  }

  closeBids(status: Bid['status'], isMeant: (bid: Bid) => boolean = () => true): void {
    for (const bid of this.facts.bids.filter((each) => each.status === 'open' && isMeant(each))) {
      Object.assign(bid, { status, votedKg: 0 });
      for (const member of this.facts.members) if (member.voteBidId === bid.id) member.voteBidId = null;
    }
  }

  extendIfAgreed(): void {
    const stage = this.openStage();
    const askCount = this.heads().filter(({ wantsMoreTime }) => wantsMoreTime).length;
    if (!stage || askCount < 2 || 2 * askCount <= this.heads().length) return;
    for (const moved of OPEN_STAGES.slice(OPEN_STAGES.indexOf(stage)))
      this.facts.deadlinesMs[moved] += DAY_MS;
    this.extensionCount++;
    this.forgetAsks();
  }

  /** Only the server knows who was given which sack, so `isAllGraded` comes from the database. */
  advance(nowMs: number, isAllGraded = false): void {
    const { deadlinesMs } = this.facts;
    this.nowMs = nowMs;
    this.closeBids('expired', ({ validUntilMs }) => validUntilMs <= Math.min(nowMs, deadlinesMs.bidding));
    for (let stage; (stage = this.openStage());) {
      const { isComplete, failure } = this.progressOf(stage, isAllGraded);
      const graceMs = stage === 'delivery' && this.awaitingConfirmation().length ? GRACE_MS : 0;
      if (!isComplete && nowMs < deadlinesMs[stage] + graceMs) break;
      this.endStage(failure || null);
    }
    if (this.facts.stage === 'delivery' && nowMs >= deadlinesMs.delivery) {
      this.hasWaitedForConfirmations = true;
      this.forgetAsks();
    }
  }

  endStage(cancelReason: CancelReason | null): void {
    const { facts } = this;
    this.forgetAsks();
    this.closeBids('passed_over');
    for (const member of facts.members) {
      if (facts.stage === 'reveal' && member.status === 'sealed') member.status = 'unrevealed';
    }
    facts.stage = cancelReason ? 'cancelled' : (STAGES[STAGES.indexOf(facts.stage) + 1] as Stage);
    facts.cancelReason = cancelReason;
  }

  /** `failure` is why the pool would be cancelled if the stage ended now. */
  private progressOf(
    stage: OpenStage,
    isAllGraded: boolean,
  ): { isComplete: boolean; failure: CancelReason | false } {
    const { members, bids } = this.facts;
    const isSold = bids.some(({ status }) => status === 'accepted');
    switch (stage) {
      case 'seal':
        return {
          isComplete:
            members.length >= this.terms.expectedFarmers &&
            members.every(
              ({ sealed, status }) => status === 'sealed' && this.entriesWithPhoto.has(sealed?.entryId ?? ''),
            ),
          failure: !members.some(({ status }) => status === 'sealed') && 'no_entries',
        };
      case 'reveal':
        return {
          isComplete: members.every(({ status }) => status !== 'sealed'),
          failure: this.sellers().length < 2 && 'too_few_revealed',
        };
      case 'grading':
        return { isComplete: isAllGraded, failure: false };
      case 'bidding':
        return { isComplete: isSold, failure: !isSold && 'no_bid_accepted' };
      case 'delivery':
        return {
          isComplete: this.sellers().every(({ confirmedKg }) => confirmedKg !== null),
          failure: !this.sellers().some(({ confirmedKg }) => confirmedKg) && 'nothing_delivered',
        };
    }
  }

  private forgetAsks(): void {
    for (const member of this.facts.members) member.wantsMoreTime = false;
  }
}
