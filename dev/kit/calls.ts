import type { Scores } from '@crop-pool/core';
import pMap from 'p-map';
import { USUAL_SCORES, type ApiFarmer } from './api-farmer';

// The commands of each stage when every farmer does their part. They are returned unsent, so that a script can
// time them or leave some out. Whatever they need first, such as an upload or a read, has been done by then.

/** Sends one command. */
export type Call = () => Promise<unknown>;

export interface Seller {
  farmer: ApiFarmer;
  kg: number;
  seat: number;
}

interface Sellers {
  poolId: string;
  sellers: readonly [Seller, ...Seller[]];
}

/** Commands in one pool wait for its lock, so more at once would only queue. */
const AT_ONCE = { concurrency: 8 };

export function sendAtOnce(calls: Call[]): Promise<unknown[]> {
  return pMap(calls, (call) => call(), AT_ONCE);
}

export async function sendInOrder(calls: Call[]): Promise<void> {
  for (const call of calls) await call();
}

export function sealCalls({ poolId, sellers }: Sellers, photoOf?: () => Buffer): Promise<Call[]> {
  const prepare = async ({ farmer, kg }: Seller): Promise<Call> => {
    const input = await farmer.prepareSeal(poolId, kg, 'A', photoOf?.());
    return () => farmer.do('seal', input);
  };
  return pMap(sellers, prepare, AT_ONCE);
}

export function revealCalls({ poolId, sellers }: Sellers): Call[] {
  return sellers.map((seller) => () => seller.farmer.reveal(poolId));
}

export async function gradeCalls(
  { poolId, sellers }: Sellers,
  scoresOf = (): Scores => USUAL_SCORES,
): Promise<Call[]> {
  const { version } = await sellers[0].farmer.view(poolId);
  const prepare = async ({ farmer }: Seller): Promise<Call[]> => {
    const sackIds = await farmer.sacksToGrade(poolId, version);
    return sackIds.map((sackId) => () => farmer.do('grade', { poolId, sackId, scores: scoresOf() }));
  };
  return (await pMap(sellers, prepare, AT_ONCE)).flat();
}

export function lotKgOf({ sellers }: Sellers): number {
  return sellers.reduce((sum, { kg }) => sum + kg, 0);
}

/** Just enough votes to accept the bid: the last one decides. */
export function voteCalls(sale: Sellers, bidId: number): Call[] {
  const { poolId, sellers } = sale;
  const lotKg = lotKgOf(sale);
  let votedKg = 0;
  const voters = sellers.slice(0, 1 + sellers.findIndex(({ kg }) => 2 * (votedKg += kg) > lotKg));
  return voters.map((seller) => () => seller.farmer.do('vote', { poolId, bidId }));
}

/** A seller records a weight, and the next seller confirms it. */
export function weightCalls(
  { poolId, sellers }: Sellers,
  seller: Seller,
  deliveredKg = seller.kg,
): [record: Call, confirm: Call] {
  const neighbour = sellers[sellers.indexOf(seller) + 1] ?? sellers[0];
  return [
    () => seller.farmer.do('delivery', { poolId, deliveredKg }),
    () => neighbour.farmer.do('confirm', { poolId, seat: seller.seat, deliveredKg, typed: true }),
  ];
}

export function deliveryCalls(sale: Sellers): Call[] {
  return sale.sellers.flatMap((seller) => weightCalls(sale, seller));
}
