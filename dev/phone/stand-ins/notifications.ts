import type { NotificationPort, NotificationTarget, Reminder } from '@crop-pool/phone/src/ports';
import { createStore } from 'zustand/vanilla';
import { device } from './device';

/** Reminders are hours or days away, so the panel lists them to be tapped now. */
export const reminders = createStore<{ scheduled: Reminder[] }>(() => ({ scheduled: [] }));

const listeners = new Set<(target: NotificationTarget) => void>();

export function tapNotification(target: NotificationTarget): void {
  for (const listener of listeners) listener(target);
}

export const notifications: NotificationPort = {
  enable: async () => ({ granted: device.getState().notificationsAllowed, pushToken: null }),
  disable: async () => reminders.setState({ scheduled: [] }),
  setReminders: async (scheduled) => reminders.setState({ scheduled }),
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
