import type { Farmer } from '@crop-pool/client';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The system remembers this name across releases. */
const TASK_NAME = 'sync';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may launch the app for the task alone, with no screen. */
export function syncInBackground(farmer: Pick<Farmer, 'start' | 'sync'>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await farmer.start();
    // The farmer is not stopped afterwards, since the screens share it.
    await farmer.sync();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
