import type { DeviceState } from '../api/state';
import { dueReminders, type DueReminder } from './reminders';

/** iOS keeps only the soonest 64. */
const MAX_REMINDERS = 60;

export interface PhoneReminder extends Pick<DueReminder, 'poolId' | 'atMs' | 'deadlineMs'> {
  /** The same for the same reminder, however often the list is worked out. */
  id: string;
  duties: Pick<DueReminder, 'farmerId' | 'kind'>[];
}

/** The reminders to set, soonest first. The phone rings once for all its farmers in a pool. */
export function phoneReminders(
  state: Pick<DeviceState, 'farmers' | 'preferences'>,
  nowMs: number,
): PhoneReminder[] {
  const byId = new Map<string, PhoneReminder>();
  for (const { farmerId, kind, poolId, atMs, deadlineMs } of dueReminders(state, nowMs)) {
    const id = `${poolId}:${atMs}`;
    const reminder = byId.get(id) ?? { id, poolId, atMs, deadlineMs, duties: [] };
    reminder.deadlineMs = Math.min(reminder.deadlineMs, deadlineMs);
    reminder.duties.push({ farmerId, kind });
    byId.set(id, reminder);
  }
  return [...byId.values()].slice(0, MAX_REMINDERS);
}
