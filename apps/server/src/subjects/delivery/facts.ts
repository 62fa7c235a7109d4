import { closeWeights, type StageFacts } from '@crop-pool/core';
import type { Sql } from '../../foundation/db/tables';
import { loadWeighings } from './weighings';

type DeliveryFacts = Omit<StageFacts['delivery'], 'graceEndsAtMs'> & { confirmedKg: number };

export async function deliveryFacts(db: Sql, poolId: string): Promise<DeliveryFacts> {
  const lot = closeWeights(await loadWeighings(db, poolId));
  return {
    awaitedCount: lot.filter(({ isAwaited }) => isAwaited).length,
    closingKg: lot.reduce((sum, { closingKg }) => sum + (closingKg ?? 0), 0),
    confirmedKg: lot.reduce((sum, { confirmedKg }) => sum + (confirmedKg ?? 0), 0),
  };
}
