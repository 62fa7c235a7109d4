import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { wordedReminders } from '../notifications/reminders';
import type { PhonePorts } from '../ports';

/** The system remembers this name across releases. */
const TASK_NAME = 'sync';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may launch the app for the task alone, with no screen. */
export function syncInBackground({ device, notifications }: PhonePorts): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await device.start();
    // The device is not stopped afterwards, since the screens share it.
    await device.sync();
    // The sync may have changed which reminders are due. If no pools could be read, the old reminders stay.
    const { phase } = device.store.getState();
    if (phase === 'locked' || phase === 'unlocked') await notifications.setReminders(wordedReminders(device));
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
