import { closeWeights, type StageFacts } from '@crop-pool/core';
import type { PoolTables } from '../../foundation/pool/pool-tables';
import { loadWeighings } from './weighings';

type DeliveryFacts = Omit<StageFacts['delivery'], 'graceEndsAtMs'> & { confirmedKg: number };

export async function deliveryFacts(pool: PoolTables): Promise<DeliveryFacts> {
  const lot = closeWeights(await loadWeighings(pool));
  return {
    awaitedCount: lot.filter(({ isAwaited }) => isAwaited).length,
    closingKg: lot.reduce((sum, { closingKg }) => sum + (closingKg ?? 0), 0),
    confirmedKg: lot.reduce((sum, { confirmedKg }) => sum + (confirmedKg ?? 0), 0),
  };
}
