// expo-notifications with the stricter rule of the two platforms wherever they differ.
import type { NotificationRequestInput, TimeIntervalTriggerInput } from 'expo-notifications';

type Listener = (response: unknown) => void;
type Scheduled = NotificationRequestInput & { trigger: TimeIntervalTriggerInput };

const initial = () => ({
  isAllowed: true,
  channels: new Set<string>(),
  scheduled: [] as Scheduled[],
  lastResponse: null as unknown,
  listeners: new Set<Listener>(),
  registersByItself: false,
  isRegistered: false,
  pushService: (): Promise<string> => Promise.reject(new Error('No "projectId" found.')),
});

export const system = initial();
export const reset = () => Object.assign(system, initial());

export function tap(data: unknown) {
  const response = (system.lastResponse = { notification: { request: { content: { data } } } });
  for (const listener of system.listeners) listener(response);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export function setNotificationHandler() {}
export async function dismissAllNotificationsAsync() {}
export const setNotificationChannelAsync = async (id: string) => system.channels.add(id);
export const requestPermissionsAsync = async () => ({
  granted: system.isAllowed && system.channels.size > 0,
});
export const setAutoServerRegistrationEnabledAsync = async (isOn: boolean) =>
  (system.registersByItself = isOn);
export const unregisterForNotificationsAsync = async () => (system.isRegistered = false);
export const cancelAllScheduledNotificationsAsync = async () => (system.scheduled = []);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);

export async function getExpoPushTokenAsync() {
  const data = await system.pushService();
  system.registersByItself = system.isRegistered = true;
  return { data };
}

export async function scheduleNotificationAsync(request: Scheduled) {
  const { type, seconds, channelId = '' } = request.trigger;
  if (type !== 'timeInterval') throw new Error('A trigger without a type fires at once.');
  if (seconds <= 0) throw new Error('time interval must be greater than 0');
  if (!system.channels.has(channelId)) throw new Error('It would show in a fallback channel.');
  system.scheduled.push(request);
}

export function addNotificationResponseReceivedListener(listener: Listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}
