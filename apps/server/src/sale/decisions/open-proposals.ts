import { hasEnoughBacking } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import type { PoolTables } from '../../foundation/pool/pool-tables';
import { loadBackedProposals, stillOpen, type BackedProposal } from '../../subjects/decisions/backings';
import { loadDecisionFacts } from './facts';

/** The proposals that have not lapsed, counted against the pool's heads as they are now. */
export async function loadOpenProposals(
  tables: PoolTables,
  pool: Row<'pools'>,
  nowMs: number,
): Promise<(BackedProposal & { agreed: boolean })[]> {
  const backed = await loadBackedProposals(tables);
  if (backed.length === 0) return [];
  const facts = await loadDecisionFacts(tables, pool);
  return stillOpen(backed, facts, nowMs).map((open) => ({
    ...open,
    agreed: hasEnoughBacking(facts, open.proposal, open.backerSeats),
  }));
}
