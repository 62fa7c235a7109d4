import { checkPool, witnessView, type AuditReport } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import { query } from '../../foundation/net/answers';
import { isUnderstood } from '../../selectors/pool';
import type { FarmerParts } from './parts';

export async function auditPool(
  { channel, cache, outbox, vault }: FarmerParts,
  poolId: string,
): Promise<AuditReport> {
  const { result: audit } = await query(channel, 'audit', { poolId });
  const view = cache.view(poolId);
  if (!view) throw new FarmerError('unknown_pool');
  if (!isUnderstood(view)) throw new FarmerError('update_app');
  return checkPool({
    poolId,
    farmerId: vault.record.farmerId,
    mySeat: view.mySeat,
    opening: outbox.record.openings[poolId] ?? null,
    witness: witnessView(cache.witness(poolId), view),
    audit,
  });
}
