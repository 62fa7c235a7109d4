import { standingOf } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  useAction,
  useDevice,
  useDeviceState,
  useFarmerState,
  useIsShared,
  usePorts,
  useServerNow,
  useTexts,
} from '../hooks';
import { turnOnNotifications } from '../notifications/use-notifications';
import { ActionButton, Notice, space, Toggle } from '../ui';

export function RemindersSwitch({ brief }: { brief?: boolean }): ReactElement {
  const { t } = useTexts();
  const ports = usePorts();
  const on = useDeviceState(({ preferences }) => preferences.notifications);
  const note = t(useIsShared() ? 'reminders.sharedNote' : 'reminders.switchNote');
  const [denied, setDenied] = useState(false);
  const change = useAction(async (wanted: boolean) => {
    if (wanted) setDenied(!(await turnOnNotifications(ports, t('reminders.channel'))));
    else await ports.device.setNotifications(false, null);
  });
  return (
    <>
      <Toggle
        icon="bell"
        label={t(brief ? 'reminders.remindMe' : 'reminders.switch')}
        note={brief ? undefined : note}
        value={on}
        onChange={change.run}
      />
      <Notice tone="caution" text={denied ? t('reminders.denied') : null}>
        <ActionButton label={t('reminders.openSettings')} onPress={ports.camera.openSettings} />
      </Notice>
      <Notice tone="danger" text={change.error} />
    </>
  );
}

/** Read once, so that an offer does not vanish under the finger that takes it. */
function useWereRemindersOff(): boolean {
  const { store } = useDevice();
  return useState(() => !store.getState().preferences.notifications)[0];
}

/** For a farmer who has just sealed, and so has a closing time to miss. It draws nothing if reminders are on. */
export function RemindMe(): ReactElement | null {
  return useWereRemindersOff() ? <RemindersSwitch brief /> : null;
}

/** Under the pools, for a farmer who has a deadline to miss and no reminders. */
export function RemindersOffer(): ReactElement | null {
  const wereOff = useWereRemindersOff();
  const nowMs = useServerNow();
  const running = useFarmerState(({ pools, outbox }) =>
    Object.values(pools)
      .map((pool) => standingOf(pool, outbox, nowMs))
      .some(({ isOut, deadlineMs }) => !isOut && deadlineMs !== null),
  );
  if (!wereOff || !running) return null;
  return (
    <View style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
      <RemindersSwitch />
    </View>
  );
}
