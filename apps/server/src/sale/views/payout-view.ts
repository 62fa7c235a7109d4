import { applyPoolUpdate, payoutSheet, Refusal, type QueryResult } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';
import type { Services } from '../../foundation/services/services';
import { poolUpdate } from './pool-view';

/** The sheet that a phone works out from the same view. */
export async function payoutView(viewer: Viewer, services: Services): Promise<QueryResult<'payout'>> {
  const view = applyPoolUpdate(undefined, await poolUpdate(viewer, 0, services));
  const sheet = view && payoutSheet(view);
  if (!sheet || !view.myShare)
    throw new Refusal('stage_not_open', 'no weight counts until a correction is confirmed');
  const { agreed, uncoveredTransportMinor, leftOverMinor } = sheet;
  return {
    ...sheet.bidTerms,
    version: view.myShare.version,
    provisional: !sheet.final,
    agreedPayout: agreed && { ...agreed, uncoveredTransportMinor, leftOverMinor },
    rows: sheet.rows.map(({ ofBid, ...row }) => ({
      ...row,
      unconfirmedKg: row.claimedKg,
      keptMinor: ofBid.keptMinor,
      transportMinor: ofBid.transport.amountMinor,
      totalMinor: ofBid.totalMinor,
    })),
  };
}
