import { weightCommands } from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import { useFarmer } from '../../hooks';

/** Saves the farmer's own weight, as a late one if delivery has closed. */
export function useRecord(view: PoolView): (deliveredKg: number) => Promise<unknown> {
  const farmer = useFarmer();
  return (deliveredKg) => farmer.queue(weightCommands(view).record, { poolId: view.id, deliveredKg });
}
