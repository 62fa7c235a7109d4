import type { PoolState, SaleStep, Standing } from '@crop-pool/client';
import { CANCEL_REASONS, type PoolView } from '@crop-pool/core';
import type { Format, Texts } from '../../i18n';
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
  await_bids: { icon: 'tag' },
  vote: { icon: 'vote', page: 'bids' },
  voted: { icon: 'vote', stamp: 'voted', page: 'bids' },
  record: { icon: 'truck', page: 'delivery' },
  weights_differ: { icon: 'scale', page: 'delivery' },
  confirm: { icon: 'scale', page: 'delivery' },
  await_confirmation: { icon: 'people', stamp: 'recorded', page: 'delivery' },
  delivered: { icon: 'scale', stamp: 'confirmed', page: 'share' },
  closing: { icon: 'clock' },
  unheard: { icon: 'offline' },
  watching: { icon: 'eye' },
  removed: { icon: 'leave' },
  settled: { icon: 'coins', stamp: 'settled', page: 'share' },
  cancelled: { icon: 'block' },
  update_app: { icon: 'warning' },
  not_created: { icon: 'calendar' },
  not_joined: { icon: 'cross' },
  leaving: { icon: 'leave' },
  withdrawing: { icon: 'leave' },
};

/** A step is worded the same on every screen that names it. */
export function stepWords(
  { t, format }: Texts,
  { view, terms }: PoolState,
  { step, noEntryReason, toPayMinor }: Standing,
): { icon: IconName; title: string; text: string } {
  function text(): string {
    const cancelReason = CANCEL_REASONS.find((known) => known === view?.cancelReason);
    if (step === 'cancelled' && cancelReason) return t(`pool.cancelled.${cancelReason}`);
    if (step === 'watching' && noEntryReason) return t(`pool.noEntry.${noEntryReason}`);
    if (toPayMinor !== null) return t('pools.kept', { amount: format.money(toPayMinor, terms) });
    return t(`pool.steps.${step}.text`);
  }
  return { icon: STEP_LOOKS[step].icon, title: t(`pool.steps.${step}.title`), text: text() };
}

/** Tells one sale of a crop from another: the day it ended, or else the day it began. */
export function poolDate(format: Format, { endedAtMs, createdAtMs }: PoolView): string {
  return format.date(endedAtMs ?? createdAtMs);
}
