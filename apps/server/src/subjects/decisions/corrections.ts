import { proposalSchema, type ProposalOf } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';

/** The late corrections that were agreed in this round, oldest first. */
export async function agreedCorrections({ tables, pool }: Viewer): Promise<ProposalOf<'correction'>[]> {
  const rows = await tables
    .selectFrom('decisions', { round: pool.round })
    .select('proposal')
    .orderBy('id')
    .execute();
  return rows
    .map(({ proposal }) => proposalSchema.parse(proposal))
    .filter((proposal) => proposal.kind === 'correction');
}
