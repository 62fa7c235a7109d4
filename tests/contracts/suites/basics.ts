import type { DevicePorts, Signal } from '@crop-pool/client';
import { assert } from 'chai';
import type { Contract } from './contract';

export const clockContract: Contract<Pick<DevicePorts, 'clock'>> = {
  async 'runs timers in order, but not a cancelled one, while time moves on'({ clock }) {
    const startMs = clock.monotonicMs();
    const ran: string[] = [];
    clock.after(1, () => ran.push('kept'));
    clock.after(1, () => ran.push('cancelled'))();
    assert.deepEqual(ran, []);
    await new Promise<void>((resolve) => clock.after(10, resolve));
    assert.deepEqual(ran, ['kept']);
    assert.isAbove(clock.monotonicMs(), startMs);
  },
};

export const randomContract: Contract<Pick<DevicePorts, 'randomBytes'>> = {
  async 'gives as many bytes as asked, and new ones each time'({ randomBytes }) {
    assert.lengthOf(randomBytes(16), 16);
    assert.notDeepEqual([...randomBytes(16)], [...randomBytes(16)]);
  },
};

/** The signal starts out true. */
export const signalContract: Contract<{ signal: Signal<boolean>; set(value: boolean): void }> = {
  async 'reports each change, already readable, until unsubscribed'({ signal, set }) {
    assert.isTrue(signal.get());
    const heard: boolean[][] = [];
    const unsubscribe = signal.subscribe((value) => heard.push([value, signal.get()]));
    set(false);
    set(true);
    unsubscribe();
    set(false);
    assert.deepEqual(heard, [
      [false, false],
      [true, true],
    ]);
    assert.isFalse(signal.get());
  },
};
