import type { Portion } from '@crop-pool/core';
import type { Generated } from 'kysely';
import type { SeatKey, Versioned } from '../../foundation/db/tables';

interface Weights extends SeatKey, Versioned {
  /** The owner's latest figure. Null if only neighbours have given one. */
  recorded_kg: number | null;
  /** The figure that counts. It stands until a corrected record is confirmed, or the pool settles. */
  confirmed_kg: number | null;
  /** The one neighbour who confirmed it. Null if several did, or if settlement or a group decision fixed it. */
  confirmer_seat: number | null;
  confirmed_at_ms: number | null;
}

/** A weight as it stood when its round ended without a sale. */
interface EarlierWeights extends SeatKey, Pick<Weights, 'recorded_kg' | 'confirmed_kg'> {
  round: number;
}

/** A neighbour's confirmation that the owner's record does not match yet. */
interface Confirmations extends SeatKey {
  confirmer_seat: number;
  delivered_kg: number;
}

interface Allocations {
  pool_id: string;
  /** How many times the shares have been worked out. It is not the pool's version. */
  version: Generated<number>;
  provisional: boolean;
  bid_minor: bigint;
  core_pot_minor: bigint;
  premium_pot_minor: bigint;
  transport_pot_minor: bigint;
  total_kg: number;
  total_weight: bigint;
}

export type Remainders = Record<'core' | 'premium' | 'transport', Omit<Portion, 'amountMinor'>>;

interface Shares extends SeatKey {
  /** The position by ascending farmerId, which breaks ties between remainders. */
  tie_order: number;
  delivered_kg: number;
  premium_weight: bigint;
  core_minor: bigint;
  premium_minor: bigint;
  transport_minor: bigint;
  total_minor: bigint;
  remainders: Remainders;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    weights: Weights;
    earlier_weights: EarlierWeights;
    confirmations: Confirmations;
    allocations: Allocations;
    shares: Shares;
  }
}
