import { isShared, namesOnPhone, phoneReminders, type Device, type PhoneReminder } from '@crop-pool/client';
import { addressedTo, MINUTE_MS, shortFarmerId } from '@crop-pool/core';
import { textsFor, type Texts } from '../i18n';
import type { NotificationPort, Reminder } from '../ports';

/** One line for each thing to do. On a shared phone each line starts with whom it is for. */
function bodyOf({ t, language }: Texts, { duties }: PhoneReminder, names?: Record<string, string>): string {
  const lines = [...new Set(duties.map(({ kind }) => kind))].map((kind) => {
    const text = t(`reminders.owed.${kind}`);
    if (!names) return text;
    return addressedTo(
      duties.flatMap((duty) => (duty.kind === kind && names[duty.farmerId]) || []),
      text,
      language,
    );
  });
  return lines.join('\n');
}

/** The reminders still to come, in the phone's language. They name the crop, and no weight or money. */
export function wordedReminders(device: Device): Reminder[] {
  const state = device.store.getState();
  const nowMs = device.serverNowMs();
  const texts = textsFor(state.preferences.language ?? 'en');
  const { t, format } = texts;
  const names = isShared(state) ? namesOnPhone(state.farmers) : undefined;
  return phoneReminders(state, nowMs).map((reminder) => {
    const { id, poolId, atMs, deadlineMs, duties } = reminder;
    const [pool] = state.farmers.flatMap(({ pools }) => pools[poolId] ?? []);
    return {
      id,
      poolId,
      shortFarmerIds: duties.map(({ farmerId }) => shortFarmerId(farmerId)),
      delayMs: atMs - nowMs,
      // Android may show a reminder an hour late, when a time left would be untrue.
      title: t('reminders.title', {
        crop: pool?.terms.crop ?? '',
        time: format.dateTime(deadlineMs),
      }),
      body: bodyOf(texts, reminder, names),
    };
  });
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
    const words = JSON.stringify(reminders, ['id', 'title', 'body', 'shortFarmerIds']);
    // The system times them by the phone's clock, so they are also set again when that is found to have moved.
    const skewMs = device.serverNowMs() - Date.now();
    if (set?.words === words && Math.abs(set.skewMs - skewMs) < MINUTE_MS) return;
    set = { words, skewMs };
    notifications.setReminders(reminders).catch(() => (set = null));
  }

  update();
  return device.store.subscribe(update);
}
