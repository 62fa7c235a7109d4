import { currentDeadlineMs } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useDevice, useDeviceState, useFarmerState, usePorts, useT } from '../hooks';
import { turnOn } from '../notifications/use-notifications';
import { Button, Notice, space, Toggle } from '../ui';

export function RemindersSwitch(): ReactElement {
  const t = useT();
  const ports = usePorts();
  const on = useDeviceState(({ preferences }) => preferences.notifications);
  const [denied, setDenied] = useState(false);
  const change = useAction(async (wanted: boolean) => {
    if (wanted) setDenied(!(await turnOn(ports, t('reminders.channel'))));
    else await ports.device.setNotifications(false, null);
  });
  const openSettings = useAction(() => ports.camera.openSettings());
  return (
    <>
      <Toggle
        icon="bell"
        label={t('reminders.switch')}
        note={t('reminders.switchNote')}
        value={on}
        onChange={change.run}
      />
      <Notice tone="caution" text={denied ? t('reminders.denied') : null}>
        <Button variant="outline" label={t('reminders.openSettings')} onPress={openSettings.run} />
      </Notice>
      <Notice tone="danger" text={change.error ?? openSettings.error} />
    </>
  );
}

/** Under the pools, for a farmer who has a deadline to miss and no reminders. */
export function RemindersOffer(): ReactElement | null {
  const { store } = useDevice();
  // Read once, so that the switch does not vanish under the finger that turns it on.
  const [wasOn] = useState(() => store.getState().preferences.notifications);
  const running = useFarmerState(({ pools }) => Object.values(pools).some(currentDeadlineMs));
  if (wasOn || !running) return null;
  return (
    <View style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
      <RemindersSwitch />
    </View>
  );
}
