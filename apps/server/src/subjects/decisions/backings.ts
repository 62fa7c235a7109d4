import { headsOf, isProposalOpen, proposalSchema, proposalState, questionOf } from '@crop-pool/core';
import type { DecisionFacts, Proposal } from '@crop-pool/core';
import { sql } from 'kysely';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import type { PoolTables } from '../../foundation/pool/pool-tables';

export interface BackedProposal {
  proposal: Proposal;
  state: string;
  backerSeats: number[];
}

/** Every proposal that has been backed, lapsed ones included. The most backed come first. */
export async function loadBackedProposals(pool: PoolTables): Promise<BackedProposal[]> {
  const rows = await pool
    .selectFrom('backings')
    .select(['proposal', 'state', sql<number[]>`array_agg(seat)`.as('backerSeats')])
    .where('proposal', 'is not', null)
    .groupBy(['proposal', 'state'])
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('proposal')
    .execute();
  return rows.map((row) => ({ ...row, proposal: proposalSchema.parse(row.proposal) }));
}

/** Leaves out the proposals that have lapsed, and the backers who are no longer heads. */
export function stillOpen(backed: BackedProposal[], facts: DecisionFacts, nowMs: number): BackedProposal[] {
  const headSeats = new Set(headsOf(facts).map(({ seat }) => seat));
  return backed
    .map((each) => ({ ...each, backerSeats: each.backerSeats.filter((seat) => headSeats.has(seat)) }))
    .filter(
      ({ proposal, state, backerSeats }) =>
        backerSeats.length > 0 &&
        state === proposalState(facts, proposal) &&
        isProposalOpen(facts, proposal, nowMs),
    );
}

/** Replaces whatever the member backed on the same question. */
export async function storeBacking(
  pool: LockedPool,
  seat: number,
  proposal: Proposal,
  state: string,
): Promise<void> {
  const question = questionOf(proposal);
  await pool.upsert('backings', { seat, question, state, proposal: proposalSchema.encode(proposal) });
}

/** Clears any figure on the proposal's question, since an offline phone may have dropped a change of figure. */
export async function clearBacking(
  pool: LockedPool,
  seat: number,
  proposal: Proposal,
  state: string,
): Promise<void> {
  await pool.update('backings', { seat, question: questionOf(proposal), state }, { proposal: null });
}

/** The members who backed something on the proposal's question, and have taken that back. */
export async function seatsThatTookBack(
  pool: LockedPool,
  proposal: Proposal,
  facts: DecisionFacts,
): Promise<number[]> {
  const rows = await pool
    .selectFrom('backings', { question: questionOf(proposal), state: proposalState(facts, proposal) })
    .select('seat')
    .where('proposal', 'is', null)
    .execute();
  return rows.map(({ seat }) => seat);
}

/** Puts the decision on record, and forgets who backed what on its question. */
export async function recordDecision(pool: LockedPool, proposal: Proposal): Promise<void> {
  const decision = { round: pool.row.round, proposal: proposalSchema.encode(proposal) };
  await pool.insertInto('decisions', { ...decision, decided_at_ms: pool.nowMs }).execute();
  await pool.delete('backings', { question: questionOf(proposal) });
  pool.resendWholeView();
}
