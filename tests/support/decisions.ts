import type { Proposal } from '@crop-pool/core';
import type { Sale } from '../../dev/kit';

export const NEW_ROUND = { kind: 'new_round' } as const;
export const moreTime = (days: number) => ({ kind: 'more_time', days }) as const;
export const removal = (seat: number) => ({ kind: 'remove', seat }) as const;

/** The farmers in these seats back the proposal, one after another. */
export async function backBy({ farmers, poolId }: Sale, seats: number[], proposal: Proposal) {
  for (const seat of seats) await farmers[seat - 1]!.back(poolId, proposal);
}
