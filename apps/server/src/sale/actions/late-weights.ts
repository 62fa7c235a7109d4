/**
 * While the pool waits, a late weight or confirmation is like any other. Once it has ended, cash may have been handed
 * out by its figures, so the owner's record becomes a proposal, backed by the neighbours who saw the same weight.
 */
import { headsOf, isDeliveryOver, isProposalOpen, Refusal, takesDecisions } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { seatsThatTookBack } from '../../subjects/decisions/backings';
import { confirmersOf, confirmWeight, recordWeight } from '../../subjects/delivery/weights';
import { loadDecisionFacts } from '../decisions/facts';
import { backProposal } from './back';

/** In an ended pool, proposes the record of the owner at `seat`. `deliveredKg` is the figure that was just sent. */
async function proposeIfEnded(
  pool: LockedPool,
  senderSeat: number,
  { seat, deliveredKg }: { seat: number; deliveredKg: number },
): Promise<void> {
  if (pool.row.stage === 'delivery') return;
  const facts = await loadDecisionFacts(pool, pool.row);
  if (!isDeliveryOver(facts) || !takesDecisions(facts, pool.nowMs)) throw new Refusal('stage_closed');

  const owner = facts.members.find((member) => member.seat === seat);
  if (!owner || owner.recordedKg === null) return;
  const proposal = { kind: 'correction', seat, deliveredKg: owner.recordedKg } as const;
  // A neighbour who changes their figure stops backing the one that they gave before.
  if (deliveredKg !== owner.recordedKg) await backProposal(pool, senderSeat, proposal, { backed: false });
  if (deliveredKg === owner.confirmedKg || !isProposalOpen(facts, proposal, pool.nowMs)) return;

  const headSeats = headsOf(facts).map((head) => head.seat);
  const tookBack = await seatsThatTookBack(pool, proposal, facts);
  for (const backer of [seat, ...(await confirmersOf(pool, seat, proposal.deliveredKg))]) {
    const isWilling = backer === senderSeat || !tookBack.includes(backer);
    if (isWilling && headSeats.includes(backer)) await backProposal(pool, backer, proposal);
  }
}

export const lateWeight: Handler<'lateWeight'> = {
  async run({ pool, me: { seat }, input: { deliveredKg } }) {
    const result = await recordWeight(pool, seat, deliveredKg);
    await proposeIfEnded(pool, seat, { seat, deliveredKg });
    return result;
  },
};

export const lateConfirm: Handler<'lateConfirm'> = {
  async run({ pool, me, input }) {
    const result = await confirmWeight(pool, me.seat, input);
    await proposeIfEnded(pool, me.seat, input);
    return result;
  },
};
