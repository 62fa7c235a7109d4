import { checkPool, witnessView, type AuditReport, type PayoutView, type QueryResult } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import { query } from '../net/answers';
import { FinalFailure } from '../runtime/failure';
import type { Session } from '../session';
import { SLOTS } from '../storage/slots';

export async function auditPool(
  { channel, cache, outbox, vault }: Session,
  poolId: string,
): Promise<AuditReport> {
  const { result: audit } = await query(channel, 'audit', { poolId });
  const view = cache.view(poolId);
  if (!view) throw new FarmerError('unknown_pool');
  return checkPool({
    poolId,
    farmerId: vault.record.farmerId,
    mySeat: view.mySeat,
    opening: outbox.record.openings[poolId] ?? null,
    witness: witnessView(cache.witness(poolId), view),
    audit,
  });
}

export async function readPayout({ channel, records }: Session, poolId: string): Promise<PayoutView> {
  try {
    const { result } = await query(channel, 'payout', { poolId });
    records.saveWhenPossible(SLOTS.payout(poolId), result);
    return result;
  } catch (error) {
    const last = error instanceof FinalFailure ? undefined : records.read(SLOTS.payout(poolId));
    if (!last) throw error;
    return last;
  }
}

/** Leaves out those whose undoing is queued. */
export async function readBlocks({ channel, outbox }: Session): Promise<QueryResult<'blocks'>['blocks']> {
  const undone = outbox.actions.flatMap(({ kind, status, input }) =>
    kind === 'unblock' && status !== 'refused' ? input.blockId : [],
  );
  const { result } = await query(channel, 'blocks', {});
  return result.blocks.filter(({ id }) => !undone.includes(id));
}
