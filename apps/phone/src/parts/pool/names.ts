import type { MemberView } from '@crop-pool/core';
import type { TFunction } from 'i18next';

/** A member's name as shown. With `mySeat`, the farmer's own gets "(you)". */
export function nameOf(
  t: TFunction,
  { alias, seat }: Pick<MemberView, 'alias' | 'seat'>,
  mySeat?: number,
): string {
  if (alias === null) return t('pool.roster.noName');
  return seat === mySeat ? t('pool.roster.me', { alias }) : alias;
}
