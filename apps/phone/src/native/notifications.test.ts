import { testContracts } from '../../../../tests/contracts/suites';
import { POOL_ID, reminder } from '../../../../tests/contracts/suites/notifications';
import { createNotifications } from './notifications';
import { reset, system, tap } from './testing/fake-notifications';

jest.mock('expo-notifications', () => jest.requireActual('./testing/fake-notifications'));

beforeEach(() => void reset());
afterEach(() => jest.useRealTimers());

testContracts(test, {
  notifications: () => ({
    notifications: createNotifications(),
    allow: (isAllowed) => (system.isAllowed = isAllowed),
    scheduled: () =>
      system.scheduled.map(({ identifier, content, trigger }) => ({
        id: identifier!,
        ...(content.data as { poolId: string }),
        delayMs: trigger.seconds * 1000,
        title: content.title!,
        body: content.body!,
      })),
    tap,
  }),
});

test('gives a push token for the channel that the server names, and stops registering on opt-out', async () => {
  system.pushService = async () => 'ExponentPushToken[abc]';
  const notifications = createNotifications();
  expect(await notifications.enable('Pools')).toEqual({ granted: true, pushToken: 'ExponentPushToken[abc]' });
  expect([...system.channels]).toEqual(['default']);
  await notifications.disable();
  expect(system).toMatchObject({ registersByItself: false, isRegistered: false });
});

test('does not call the push service after a refusal', async () => {
  Object.assign(system, { isAllowed: false, pushService: jest.fn() });
  await createNotifications().enable('Pools');
  expect(system.pushService).not.toHaveBeenCalled();
});

test('goes on without a token when the push service never answers', async () => {
  jest.useFakeTimers();
  system.pushService = () => new Promise(() => {});
  const enabling = createNotifications().enable('Pools');
  await jest.runAllTimersAsync();
  expect(await enabling).toEqual({ granted: true, pushToken: null });
});

test('schedules a reminder that is due now, also after a list that failed', async () => {
  const notifications = createNotifications();
  await expect(notifications.setReminders([reminder('seal')])).rejects.toThrow();
  await notifications.enable('Pools');
  await notifications.setReminders([{ ...reminder('seal'), delayMs: 0 }]);
  expect(system.scheduled).toMatchObject([{ trigger: { seconds: 1 } }]);
});

test('reports the tap that launched the app, and no tap that names no pool', () => {
  tap({ poolId: POOL_ID });
  const listener = jest.fn();
  createNotifications().onOpen(listener);
  for (const data of [undefined, {}, { poolId: 7 }, { poolId: '../settings' }]) tap(data);
  expect(listener.mock.calls).toEqual([[{ poolId: POOL_ID }]]);
});
