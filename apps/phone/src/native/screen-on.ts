import { waitingActions, type Device, type DeviceState, type Signal } from '@crop-pool/client';
import { MINUTE_MS } from '@crop-pool/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { clock, foreground } from '../platform';

const TAG = 'photo';
/** Covers several retries, but does not drain the battery on a dead link. */
const MAX_STALL_MS = 5 * MINUTE_MS;

/** Changes whenever a photo moves. Empty when none is on its way. */
function uploadProgress({ farmers }: DeviceState): string {
  const actions = farmers.flatMap(({ outbox }) => waitingActions(outbox));
  return actions.flatMap(({ upload }) => upload?.sentBytes ?? []).join();
}

/** When the screen times out, Android stops the app's timers, and with them the retries of an upload. */
export function keepScreenOnForPhotos(device: Device, online: Signal<boolean>): void {
  let progress = '';
  let isMoving = false;
  let isOn = false;
  let cancelStall: (() => void) | undefined;

  function update(): void {
    if (isOn === (isMoving && online.get() && foreground.get())) return;
    isOn = !isOn;
    // A release fails once the activity is gone, and the library then ignores the next hold unless released first.
    deactivateKeepAwake(TAG).catch(() => {});
    if (isOn) activateKeepAwakeAsync(TAG).catch(() => (isOn = false));
  }

  function setMoving(value: boolean): void {
    isMoving = value;
    cancelStall?.();
    if (isMoving) cancelStall = clock.after(MAX_STALL_MS, () => setMoving(false));
    update();
  }

  device.store.subscribe((state) => {
    const before = progress;
    progress = uploadProgress(state);
    if (progress !== before) setMoving(progress !== '');
  });
  online.subscribe(update);
  foreground.subscribe(update);
}
