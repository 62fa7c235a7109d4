import { assert } from 'chai';
import type { NotificationPort, NotificationTarget, Reminder } from '../../../apps/phone/src/ports';
import type { Contract } from './contract';

export interface NotificationsRig {
  notifications: NotificationPort;
  /** Sets what the farmer answers when asked. */
  allow(isAllowed: boolean): void;
  scheduled(): Reminder[];
  tap(target: NotificationTarget): void;
}

export const POOL_ID = '0b9d6c1e-52f4-4c6a-9a53-7d1f0e8b2a44';
const TARGET = { poolId: POOL_ID, shortFarmerIds: ['0123abcd'] };
export const reminder = (id: string): Reminder => ({
  id,
  ...TARGET,
  delayMs: 60_000,
  title: 'Maize',
  body: id,
});

export const notificationsContract: Contract<NotificationsRig> = {
  async 'reports a refusal, and works without a push service'({ notifications, allow }) {
    allow(false);
    assert.deepEqual(await notifications.enable('Pools'), { granted: false, pushToken: null });
    allow(true);
    assert.deepEqual(await notifications.enable('Pools'), { granted: true, pushToken: null });
  },

  async 'ends with the last list of reminders, however fast the lists come'({
    notifications,
    allow,
    scheduled,
  }) {
    allow(true);
    await notifications.enable('Pools');
    await Promise.all([
      notifications.setReminders([reminder('seal'), reminder('reveal'), reminder('grade')]),
      notifications.setReminders([reminder('vote')]),
    ]);
    assert.deepEqual(scheduled(), [reminder('vote')]);
    await notifications.disable();
    assert.deepEqual(scheduled(), []);
  },

  async 'reports the pool and farmers of each tap once, until unsubscribed'({ notifications, tap }) {
    const opened: NotificationTarget[] = [];
    const unsubscribe = notifications.onOpen((target) => opened.push(target));
    tap(TARGET);
    unsubscribe();
    notifications.onOpen((target) => opened.push(target))();
    tap(TARGET);
    assert.deepEqual(opened, [TARGET]);
  },
};
