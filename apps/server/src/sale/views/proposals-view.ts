import { isOpenStage, type PoolUpdate } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';
import { soleConfirmerSeat } from '../decisions/facts';
import { loadOpenProposals } from '../decisions/open-proposals';

export const EMPTY_PROPOSALS_VIEW: Pick<PoolUpdate, 'proposals' | 'soleConfirmerSeat'> = {
  proposals: [],
  soleConfirmerSeat: null,
};

/** How many back each proposal, and never who. */
export async function proposalsView(
  { tables, shared, pool, seat }: Viewer,
  nowMs: number,
): Promise<typeof EMPTY_PROPOSALS_VIEW> {
  // Once a pool has ended, its proposals lapse with time and no new version, so they are read each time.
  const open = isOpenStage(pool.stage)
    ? await shared('proposals', () => loadOpenProposals(tables, pool, nowMs))
    : await loadOpenProposals(tables, pool, nowMs);
  return {
    proposals: open.map(({ proposal, backerSeats }) => ({
      proposal,
      heads: backerSeats.length,
      mine: backerSeats.includes(seat),
    })),
    soleConfirmerSeat: await shared('sole confirmer', () => soleConfirmerSeat(tables, pool)),
  };
}
