import type { PoolView } from '@crop-pool/core';
import type { QueuedAction } from '../../api/queued-action';

/** Whether a refusal no longer matters, because what it asked for has come about some other way. */
export function isObsoleteRefusal({ status, poolId, kind, input }: QueuedAction, view: PoolView): boolean {
  if (status !== 'refused' || poolId !== view.id) return false;
  const { myEntry, mySeat, members } = view;
  const counts = (seat: number, kg: number): boolean =>
    members.some((member) => member.seat === seat && member.confirmedKg === kg);
  switch (kind) {
    case 'join':
      return members.some(({ seat, removed }) => seat === mySeat && !removed);
    case 'attachPhoto':
      return myEntry?.photoStored === true;
    case 'reveal':
    case 'setAutoReveal':
      return myEntry?.status === 'revealed';
    case 'withdrawEntry':
      return myEntry?.status === 'withdrawn';
    case 'vote':
      return input.bidId !== null && input.bidId === view.sale?.bidId;
    case 'delivery':
    case 'lateWeight':
      return counts(mySeat, input.deliveredKg);
    case 'confirm':
    case 'lateConfirm':
      return counts(input.seat, input.deliveredKg);
    default:
      return false;
  }
}
