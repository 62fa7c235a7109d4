/**
 * While the pool waits, a late weight or confirmation is like any other. Once it has ended, cash may have been handed
 * out by its figures, so the owner's record becomes a proposal, backed by the neighbours who saw the same weight.
 */
import { headsOf, isProposalOpen, Refusal, takesDecisions, type DecisionFacts } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { loadWeighings } from '../../subjects/delivery/weighings';
import { confirmersOf, confirmWeight, recordWeight } from '../../subjects/delivery/weights';
import { loadDecisionFacts } from '../decisions/facts';
import { backProposal } from './back';

function takesLateWeights(facts: DecisionFacts, nowMs: number): boolean {
  return (
    (facts.stage === 'settled' || facts.cancelReason === 'nothing_delivered') && takesDecisions(facts, nowMs)
  );
}

/** In an ended pool, proposes the owner's record, unless the figure that was just given counts already. */
async function proposeIfEnded(pool: LockedPool, seat: number, countsAlready: boolean): Promise<void> {
  if (pool.row.stage === 'delivery') return;
  const facts = await loadDecisionFacts(pool.tx, pool.row);
  if (!takesLateWeights(facts, pool.nowMs)) throw new Refusal('stage_closed');

  const owner = (await loadWeighings(pool.tx, pool.id)).find((seller) => seller.seat === seat);
  if (countsAlready || !owner || owner.recordedKg === null) return;
  const proposal = { kind: 'correction', seat, deliveredKg: owner.recordedKg } as const;
  if (!isProposalOpen(facts, proposal, pool.nowMs)) return;
  const headSeats = headsOf(facts).map((head) => head.seat);
  for (const backer of [seat, ...(await confirmersOf(pool, seat, proposal.deliveredKg))]) {
    if (headSeats.includes(backer)) await backProposal(pool, backer, proposal);
  }
}

export const lateWeight: Handler<'lateWeight'> = {
  async run({ pool, me, input }) {
    const result = await recordWeight(pool, me.seat, input.deliveredKg);
    await proposeIfEnded(pool, me.seat, result.confirmed);
    return result;
  },
};

export const lateConfirm: Handler<'lateConfirm'> = {
  async run({ pool, me, input }) {
    const result = await confirmWeight(pool, me.seat, input);
    await proposeIfEnded(pool, input.seat, result.confirmed);
    return result;
  },
};
