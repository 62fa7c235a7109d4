import { hasEnoughBacking } from '@crop-pool/core';
import type { Row, Sql } from '../../foundation/db/tables';
import { loadBackedProposals, stillOpen, type BackedProposal } from '../../subjects/decisions/backings';
import { loadDecisionFacts } from './facts';

/** The proposals that have not lapsed, counted against the pool's heads as they are now. */
export async function loadOpenProposals(
  db: Sql,
  pool: Row<'pools'>,
  nowMs: number,
): Promise<(BackedProposal & { agreed: boolean })[]> {
  const backed = await loadBackedProposals(db, pool.id);
  if (backed.length === 0) return [];
  const facts = await loadDecisionFacts(db, pool);
  return stillOpen(backed, facts, nowMs).map((open) => ({
    ...open,
    agreed: hasEnoughBacking(facts, open.proposal, open.backerSeats),
  }));
}
