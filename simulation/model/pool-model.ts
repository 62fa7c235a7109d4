// A pool worked out a second time, from the acknowledged commands and the clock. This folder follows the rules as the
// docs give them. It calls none of the product's rules and repeats their figures, so that it cannot share a mistake.
import { OPEN_STAGES, type CommandInput, type OpenStage, type Proposal } from '@crop-pool/core';
import { newMember, revealedKgOf, type Bid, type Facts, type Member } from './facts';

export class PoolModel {
  readonly facts: Facts;
  /** What each member backs. The database holds this in another form, so it is compared through the views. */
  backings: { seat: number; proposal: Proposal }[] = [];
  /** The backings that were taken back in this round, on questions that are still undecided. */
  takenBack: PoolModel['backings'] = [];
  /** By bid id, the address or the farmer that it came from. */
  readonly bidSenders = new Map<number, string>();
  lastSeat = 0;
  /** How many join codes the pool has had. */
  codeCount = 1;
  revealBeganAtMs = Infinity;
  /** When an ended pool stops taking decisions. */
  decisionsCloseAtMs = Infinity;
  /** When a downtime began, until it has been made up for. */
  downSinceMs: number | null = null;
  addedForDowntimeMs = 0;

  constructor(
    readonly terms: CommandInput<'create'>,
    public nowMs: number,
  ) {
    this.facts = {
      stage: 'seal',
      round: 1,
      cancelReason: null,
      deadlinesMs: { ...terms.deadlinesMs },
      waitEndsAtMs: null,
      members: [],
      bids: [],
      decisions: [],
      reports: new Set(),
      blocks: new Set(),
    };
  }

  copy(): PoolModel {
    return Object.assign(new PoolModel(this.terms, this.nowMs), structuredClone(this));
  }

  /** Undefined once the pool has ended. */
  openStage(): OpenStage | undefined {
    return OPEN_STAGES.find((stage) => stage === this.facts.stage);
  }

  /** When the open stage or the wait ends. */
  closesAtMs(): number | undefined {
    const stage = this.openStage();
    return stage && (this.facts.waitEndsAtMs ?? this.facts.deadlinesMs[stage]);
  }

  isSold(): boolean {
    return this.facts.stage === 'delivery' || this.facts.stage === 'settled';
  }

  /** Cancelled for want of a bid or of deliveries. */
  isUnsold(): boolean {
    return this.facts.cancelReason === 'no_bid_accepted' || this.facts.cancelReason === 'nothing_delivered';
  }

  /** Whether delivery has ended in this round. */
  hasFixedWeights(): boolean {
    return this.facts.stage === 'settled' || this.facts.cancelReason === 'nothing_delivered';
  }

  addMember(farmerId: string | undefined): void {
    if (!this.member(farmerId)) this.facts.members.push(newMember(++this.lastSeat, farmerId));
  }

  member(farmerId: string | undefined): Member | undefined {
    return this.facts.members.find((member) => member.farmerId === farmerId && !member.isErased);
  }

  memberAt(seat: number): Member | undefined {
    return this.facts.members.find((member) => member.seat === seat);
  }

  /** The members during seal, and afterwards those whose entry is in the sale. */
  takingPart(): Member[] {
    const { members, stage } = this.facts;
    return members.filter(
      ({ isRemoved, status }) =>
        !isRemoved && (stage === 'seal' || status === 'sealed' || status === 'revealed'),
    );
  }

  heads(): Member[] {
    return this.takingPart().filter(({ isErased }) => !isErased);
  }

  sellers(): Member[] {
    return this.facts.members.filter(({ status }) => status === 'revealed');
  }

  lotKg(): number {
    return revealedKgOf(this.sellers());
  }

  openBids(): Bid[] {
    return this.facts.bids.filter(({ status }) => status === 'open');
  }

  /** In this round. */
  acceptedBid(): Bid | undefined {
    return this.facts.bids.find(({ status, round }) => status === 'accepted' && round === this.facts.round);
  }

  /** The agreed proposals of one kind, oldest first: in one round, or else in all. */
  agreed<Kind extends Proposal['kind']>(kind: Kind, round?: number): Extract<Proposal, { kind: Kind }>[] {
    return this.facts.decisions
      .filter((decision) => decision.round === (round ?? decision.round))
      .map(({ proposal }) => proposal)
      .filter((proposal): proposal is Extract<Proposal, { kind: Kind }> => proposal.kind === kind);
  }
}
