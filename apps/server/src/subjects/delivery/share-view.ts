import { shareOf, type Portion, type ShareView } from '@crop-pool/core';
import type { Remainders, Row } from '../../foundation/db/tables';

type AmountsMayBeNumbers<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends bigint ? bigint | number : Fields[Key];
};

/** A share joined to its allocation, read as columns or through JSON. */
export type StoredShare = AmountsMayBeNumbers<Row<'allocations'> & Row<'shares'>>;

export function shareView(stored: StoredShare): ShareView {
  const portion = (part: keyof Remainders): Portion => ({
    amountMinor: BigInt(stored[`${part}_minor`]),
    ...stored.remainders[part],
  });
  return {
    version: stored.version,
    provisional: stored.provisional,
    bidMinor: BigInt(stored.bid_minor),
    pots: {
      coreMinor: BigInt(stored.core_pot_minor),
      premiumMinor: BigInt(stored.premium_pot_minor),
      transportMinor: BigInt(stored.transport_pot_minor),
    },
    totalKg: stored.total_kg,
    totalWeight: BigInt(stored.total_weight),
    deliveredKg: stored.delivered_kg,
    premiumWeight: BigInt(stored.premium_weight),
    ...shareOf(portion('core'), portion('premium'), portion('transport')),
  };
}
