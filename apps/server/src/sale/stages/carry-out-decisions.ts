import { Refusal } from '@crop-pool/core';
import type { Proposal, ProposalKind, ProposalOf } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { recordDecision } from '../../subjects/decisions/backings';
import { addDays } from '../../subjects/decisions/more-time';
import { loadOpenProposals } from '../decisions/open-proposals';
import { beginRound } from './begin-round';
import { removeMember } from './remove-member';

type Effect<P> = (pool: LockedPool, proposal: P) => Promise<void>;

const EFFECTS: { [Kind in ProposalKind]: Effect<ProposalOf<Kind>> } = {
  more_time: async (pool, { days }) => addDays(pool, days),
  remove: (pool, { seat }) => removeMember(pool, seat),
  new_round: beginRound,
  payout: () => Promise.reject(new Refusal('proposal_closed')),
  correction: () => Promise.reject(new Refusal('proposal_closed')),
};

/** Carries out each proposal that has the backing it needs. One decision can change the heads, so each is followed by a recount. */
export async function carryOutDecisions(pool: LockedPool): Promise<void> {
  const { proposal } =
    (await loadOpenProposals(pool.tx, pool.row, pool.nowMs)).find(({ agreed }) => agreed) ?? {};
  if (!proposal) return;
  await recordDecision(pool, proposal);
  await (EFFECTS[proposal.kind] as Effect<Proposal>)(pool, proposal);
  await carryOutDecisions(pool);
}
