import { OPEN_STAGES, type Place } from '@crop-pool/core';
import { derivedBytes } from '../../foundation/random';

/**
 * Signs a member's place, so that a restored server can believe a phone about a pool or member that it has lost.
 * Phones hold these for months: a change to the list below makes their proofs useless.
 */
export function placeProof(secret: string, poolId: string, farmerId: string, place: Place): string {
  const signed = [
    [poolId, place.code, place.createdAtMs],
    [farmerId, place.seat, place.alias, place.joinedAtMs],
    [place.crop, place.currency, place.minorDigits, place.premiumRateBp, String(place.transportMinor)],
    [place.expectedFarmers, place.bagKg, place.collectionPlace, place.collection, place.timeZone],
    [place.round, place.extensionCount, place.addedDays],
    OPEN_STAGES.map((stage) => place.deadlinesMs[stage]),
  ];
  return derivedBytes(secret, `place ${JSON.stringify(signed)}`).toString('hex', 0, 16);
}
