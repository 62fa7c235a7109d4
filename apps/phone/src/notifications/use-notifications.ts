import { currentFarmerState } from '@crop-pool/client';
import { useEffect, useRef } from 'react';
import { useDeviceState, usePorts, useTexts } from '../hooks';
import type { PhonePorts } from '../ports';
import { openNotification } from './open-notification';
import { keepRemindersSet } from './reminders';

/** Says whether the phone allowed it. */
export async function turnOnNotifications(
  { device, notifications }: PhonePorts,
  channelName: string,
): Promise<boolean> {
  const { granted, pushToken } = await notifications.enable(channelName);
  await device.setNotifications(granted, pushToken);
  return granted;
}

export function useNotifications(): void {
  const { t } = useTexts();
  const ports = usePorts();
  const { device, notifications } = ports;

  useEffect(() => keepRemindersSet(device, notifications), [device, notifications]);

  useEffect(
    () => notifications.onOpen((target) => void openNotification(device, target).catch(device.reportError)),
    [device, notifications],
  );

  // Wiping the phone turns them off too, so this follows the setting and not the switch.
  useEffect(
    () =>
      device.store.subscribe(({ preferences }, before) => {
        if (before.preferences.notifications && !preferences.notifications)
          notifications.disable().catch(device.reportError);
      }),
    [device, notifications],
  );

  // A push token can change, and there is none if the switch was turned on with no connection.
  const renewed = useRef(false);
  const connected = useDeviceState(
    (state) => state.phase === 'unlocked' && currentFarmerState(state)?.link === 'live',
  );
  useEffect(() => {
    if (!connected || renewed.current) return;
    renewed.current = true;
    if (device.store.getState().preferences.notifications)
      turnOnNotifications(ports, t('reminders.channel')).catch(device.reportError);
  }, [connected, device, ports, t]);
}
