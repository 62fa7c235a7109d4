import { currentFarmerState, type DeviceState } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeviceState, useT } from '../hooks';
import { ErasedScreen, KeyLostScreen, UnreadableScreen } from '../screens/lock/cannot-open-screens';
import { LockScreen } from '../screens/lock/lock-screen';
import { Onboarding } from '../screens/onboarding/onboarding';
import { makeStyles, Text } from '../ui';

export function isAdmitted(state: DeviceState): boolean {
  return state.phase === 'unlocked' && currentFarmerState(state)?.link !== 'erased';
}

/** The screen shown while the pools cannot be: start-up, onboarding, the lock, or why the data cannot be opened. */
export function BeforeUnlock(): ReactElement {
  switch (useDeviceState((state) => state.phase)) {
    case 'starting':
      return <Starting />;
    case 'new':
      return <Onboarding />;
    case 'locked':
      return <LockScreen />;
    case 'key_lost':
      return <KeyLostScreen />;
    case 'unreadable':
      return <UnreadableScreen />;
    case 'unlocked':
      return <ErasedScreen />;
  }
}

function Starting(): ReactElement {
  const t = useT();
  return (
    <View aria-busy style={useStyles().cover}>
      <Text variant="title" color="onCover" center>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { flex: 1, justifyContent: 'center', backgroundColor: colors.cover },
}));
