import type { Sale } from '../../../dev/kit';
import type { PhoneOptions } from '../browser';

/** Opens a small phone on the sale's pool, as the farmer at this index. */
export function atPool({ poolId, farmers }: Sale, at = 0): PhoneOptions {
  const { alias, phrase } = farmers[at]!;
  return { path: `/pool/${poolId}`, farmer: { alias, phrase }, viewport: { width: 320, height: 640 } };
}
