import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useFarmerState, usePorts, useT } from '../hooks';
import type { PhonePorts } from '../ports';
import { keepRemindersSet } from './reminders';

/** Says whether the phone allowed it. */
export async function turnOn({ farmer, notifications }: PhonePorts, channelName: string): Promise<boolean> {
  const { granted, pushToken } = await notifications.enable(channelName);
  await farmer.setNotifications(granted, pushToken);
  return granted;
}

export function useNotifications(): void {
  const t = useT();
  const ports = usePorts();
  const { farmer, notifications } = ports;

  useEffect(() => keepRemindersSet(farmer, notifications), [farmer, notifications]);

  useEffect(
    () => notifications.onOpen((id) => router.navigate({ pathname: '/pool/[id]', params: { id } })),
    [notifications],
  );

  // Wiping the phone turns them off too, so this follows the setting and not the switch.
  useEffect(
    () =>
      farmer.store.subscribe(({ preferences }, before) => {
        if (before.preferences.notifications && !preferences.notifications)
          notifications.disable().catch(console.warn);
      }),
    [farmer, notifications],
  );

  // A push token can change, and there is none if the switch was turned on with no connection.
  const renewed = useRef(false);
  const connected = useFarmerState(({ phase, link }) => phase === 'unlocked' && link === 'live');
  useEffect(() => {
    if (!connected || renewed.current) return;
    renewed.current = true;
    if (farmer.store.getState().preferences.notifications)
      turnOn(ports, t('reminders.channel')).catch(console.warn);
  }, [connected, farmer, ports, t]);
}
