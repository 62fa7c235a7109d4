import { proposalSchema, type PoolView } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row } from '../../foundation/db/tables';
import type { PoolTables } from '../../foundation/pool/pool-tables';

type DecidedView = Pick<PoolView, 'extensionCount' | 'addedDays' | 'payoutCount' | 'decisions'>;

/** What the pool has agreed so far. */
export async function decidedView(tables: PoolTables, pool: Row<'pools'>): Promise<DecidedView> {
  const kind = sql`proposal ->> 'kind'`;
  const latest = await tables
    .selectFrom('decisions')
    .distinctOn(kind)
    .select(['id', 'proposal', 'round', 'decided_at_ms as atMs'])
    .select(sql<number>`count(*) over (partition by ${kind})`.as('countOfKind'))
    .orderBy(kind)
    .orderBy('id', 'desc')
    .execute();
  const decisions = latest
    .toSorted((a, b) => a.id - b.id)
    .map((row) => ({ ...row, proposal: proposalSchema.parse(row.proposal) }));
  return {
    extensionCount: pool.extension_count,
    addedDays: pool.added_days,
    payoutCount: decisions.find(({ proposal }) => proposal.kind === 'payout')?.countOfKind ?? 0,
    decisions: decisions.map(({ proposal, round, atMs }) => ({ proposal, round, atMs })),
  };
}
