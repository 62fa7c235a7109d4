import type { Proposal, ProposalKind, ProposalOf } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { recordDecision } from '../../subjects/decisions/backings';
import { addDays } from '../../subjects/decisions/more-time';
import { storeAllocation } from '../../subjects/delivery/allocation';
import { countLateWeight } from '../../subjects/delivery/settle-weights';
import { loadOpenProposals } from '../decisions/open-proposals';
import { beginRound } from './begin-round';
import { beginStage } from './begin-stage';
import { removeMember } from './remove-member';

type Effect<P> = (pool: LockedPool, proposal: P) => Promise<void>;

const EFFECTS: { [Kind in ProposalKind]: Effect<ProposalOf<Kind>> } = {
  more_time: async (pool, { days }) => addDays(pool, days),
  remove: (pool, { seat }) => removeMember(pool, seat),
  new_round: (pool) => beginRound(pool),
  // The agreed figures are read from the decision's own record.
  payout: async () => {},
  async correction(pool, { seat, deliveredKg }) {
    await countLateWeight(pool, seat, deliveredKg);
    if (pool.row.stage === 'settled') await storeAllocation(pool);
    else await beginStage(pool, { to: 'settled' });
  },
};

/** Carries out each proposal that has enough backing. A decision can change the heads, so a recount follows each. */
export async function carryOutDecisions(pool: LockedPool): Promise<void> {
  // While members are still returning after a restore, the first few would pass for a majority.
  if (pool.row.stage === 'seal' && pool.row.resend_until_ms !== null) return;
  const open = await loadOpenProposals(pool, pool.row, pool.nowMs);
  const proposal = open.find(({ agreed }) => agreed)?.proposal;
  if (!proposal) return;
  await recordDecision(pool, proposal);
  await (EFFECTS[proposal.kind] as Effect<Proposal>)(pool, proposal);
  await carryOutDecisions(pool);
}
