import { phoneReminders, type Device } from '@crop-pool/client';
import { MINUTE_MS } from '@crop-pool/core';
import { formatFor, translator } from '../i18n';
import type { NotificationPort, Reminder } from '../ports';

/** The reminders still to come, in the farmer's language. They name the crop, and no weight or money. */
export function wordedReminders(device: Device): Reminder[] {
  const state = device.store.getState();
  const nowMs = device.serverNowMs();
  const language = state.preferences.language ?? 'en';
  const { t } = translator(language);
  const format = formatFor(language);
  return phoneReminders(state, nowMs).map(({ id, poolId, duties, atMs, deadlineMs }) => ({
    id,
    poolId,
    delayMs: atMs - nowMs,
    title: t('reminders.title', {
      crop: state.farmers.flatMap(({ pools }) => pools[poolId] ?? [])[0]?.terms.crop ?? '',
      duration: format.duration(deadlineMs - atMs),
    }),
    body: [...new Set(duties.map(({ kind }) => t(`reminders.owed.${kind}`)))].join('\n'),
  }));
}

/** Sets the phone's reminders again whenever they change, until the returned function is called. */
export function keepRemindersSet(
  device: Device,
  notifications: Pick<NotificationPort, 'setReminders'>,
): () => void {
  let set: { words: string; skewMs: number } | null = null;

  function update(): void {
    const { phase } = device.store.getState();
    // The pools are not known yet, and the reminders set earlier still hold.
    if (phase === 'starting' || phase === 'unreadable' || phase === 'key_lost') return;
    const reminders = wordedReminders(device);
    const words = JSON.stringify(reminders, ['id', 'title', 'body']);
    // The system times them by the phone's clock, so they are also set again when that is found to have moved.
    const skewMs = device.serverNowMs() - Date.now();
    if (set?.words === words && Math.abs(set.skewMs - skewMs) < MINUTE_MS) return;
    set = { words, skewMs };
    notifications.setReminders(reminders).catch(() => (set = null));
  }

  update();
  return device.store.subscribe(update);
}
