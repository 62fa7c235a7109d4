import type { PayoutTerms } from '../money/payout';

/** A change that the farmers of a pool can agree on. It holds a kind and figures, and never free text. */
export type Proposal =
  | { kind: 'more_time'; days: number }
  | { kind: 'remove'; seat: number }
  | { kind: 'new_round' }
  | ({ kind: 'payout' } & PayoutTerms)
  | { kind: 'correction'; seat: number; deliveredKg: number };

export type ProposalKind = Proposal['kind'];
export type ProposalOf<Kind extends ProposalKind> = Extract<Proposal, { kind: Kind }>;

/** A farmer backs one figure for each question. */
export function questionOf(proposal: Proposal): string {
  return 'seat' in proposal ? `${proposal.kind} ${proposal.seat}` : proposal.kind;
}

/** The same text for equal proposals, and for no others. */
export function proposalKey(proposal: Proposal): string {
  return Object.entries(proposal).map(String).sort().join();
}
