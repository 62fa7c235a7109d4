import type { SaleStep } from '@crop-pool/client';
import { CANCEL_REASONS, payoutSheet, UNKNOWN, type PoolView } from '@crop-pool/core';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n';
import type { Catalogue } from '../../locales';
import type { IconName } from '../../ui';

interface StepLook {
  icon: IconName;
  /** What the pool has recorded by this step. */
  stamp?: keyof Catalogue['pool']['stamps'];
  /** Where the main button leads. */
  page?: keyof Catalogue['pool']['go'];
}

export const STEP_LOOKS: Record<SaleStep, StepLook> = {
  seal: { icon: 'sack', page: 'seal' },
  seal_saved: { icon: 'send' },
  photo_awaited: { icon: 'camera' },
  sealed: { icon: 'lock', stamp: 'sealed' },
  reveal: { icon: 'unlock', page: 'reveal' },
  restoring: { icon: 'search', page: 'reveal' },
  opening_not_found: { icon: 'search', page: 'reveal' },
  reveal_saved: { icon: 'send' },
  revealed: { icon: 'unlock', stamp: 'revealed' },
  grade: { icon: 'star', page: 'grade' },
  graded: { icon: 'star', stamp: 'graded' },
  await_bids: { icon: 'tag', page: 'bids' },
  vote: { icon: 'vote', page: 'bids' },
  voted: { icon: 'vote', stamp: 'voted', page: 'bids' },
  record: { icon: 'truck', page: 'delivery' },
  weights_differ: { icon: 'scale', page: 'delivery' },
  confirm: { icon: 'scale', page: 'delivery' },
  await_confirmation: { icon: 'people', stamp: 'recorded', page: 'delivery' },
  delivered: { icon: 'scale', stamp: 'confirmed', page: 'share' },
  closing: { icon: 'clock' },
  watching: { icon: 'eye' },
  removed: { icon: 'leave' },
  settled: { icon: 'coins', stamp: 'settled', page: 'share' },
  cancelled: { icon: 'block' },
  update_app: { icon: 'warning' },
  not_joined: { icon: 'cross' },
  leaving: { icon: 'leave' },
  withdrawing: { icon: 'leave' },
};

export function stepText(t: TFunction, format: Format, step: SaleStep, view: PoolView | null): string {
  const reason = CANCEL_REASONS.find((known) => known === view?.cancelReason);
  if (step === 'cancelled' && reason) return t(`pool.cancelled.${reason}`);
  if (step === 'watching' && view?.myEntry?.withdrawnReason === 'by_owner') return t('pool.withdrewEntry');
  const status = view?.myEntry?.status;
  if (step === 'watching' && status && status !== 'sealed' && status !== UNKNOWN)
    return t(`reveal.status.${status}`);
  const sheet = view && payoutSheet(view);
  return t(`pool.steps.${step}.text`, {
    amount: sheet ? format.money(sheet.mine.toPayMinor, view) : '',
  });
}
