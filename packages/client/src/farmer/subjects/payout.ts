import { payoutView, type PayoutView } from '@crop-pool/core';
import { query } from '../../foundation/net/answers';
import { FinalFailure } from '../../foundation/runtime/failure';
import { defineRecord, type RecordDefinition } from '../../foundation/storage/records';
import type { FarmerParts } from './parts';

export const payoutRecordOf = (poolId: string): RecordDefinition<PayoutView> =>
  defineRecord(`payout:${poolId}`, payoutView);

/** Falls back on the sheet that was fetched last, unless the server refused. */
export async function readPayout({ channel, records }: FarmerParts, poolId: string): Promise<PayoutView> {
  try {
    const { result } = await query(channel, 'payout', { poolId });
    records.saveOrRetryLater(payoutRecordOf(poolId), result);
    return result;
  } catch (error) {
    const last = error instanceof FinalFailure ? undefined : records.read(payoutRecordOf(poolId));
    if (!last) throw error;
    return last;
  }
}
