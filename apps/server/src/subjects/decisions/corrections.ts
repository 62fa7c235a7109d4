import { proposalSchema, type ProposalOf } from '@crop-pool/core';
import type { Row, Sql } from '../../foundation/db/tables';

/** The late corrections that were agreed in this round, oldest first. */
export async function agreedCorrections(db: Sql, pool: Row<'pools'>): Promise<ProposalOf<'correction'>[]> {
  const rows = await db
    .selectFrom('decisions')
    .select('proposal')
    .where('pool_id', '=', pool.id)
    .where('round', '=', pool.round)
    .orderBy('id')
    .execute();
  return rows
    .map(({ proposal }) => proposalSchema.parse(proposal))
    .filter((proposal) => proposal.kind === 'correction');
}
