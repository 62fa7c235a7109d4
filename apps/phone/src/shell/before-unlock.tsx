import { currentFarmerState, type DeviceState } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { lockReason, useDevice, useDeviceState, useTexts } from '../hooks';
import { LockScreen } from '../screens/lock/lock-screen';
import {
  DeletedScreen,
  ErasedScreen,
  KeyLostScreen,
  UnreadableScreen,
} from '../screens/lock/message-screens';
import { Onboarding } from '../screens/onboarding/onboarding';
import { makeStyles, Text } from '../ui';

export function maySeePools(state: DeviceState): boolean {
  return state.phase === 'unlocked' && currentFarmerState(state)?.link !== 'erased';
}

/** The screen shown while the pools cannot be: start-up, onboarding, the lock, or why the data cannot be opened. */
export function BeforeUnlock(): ReactElement {
  const [phase, lockCount, isDeletionDone] = useDeviceState(
    (state) => [state.phase, state.lockCount, state.isDeletionDone] as const,
  );
  // Each lock starts these screens afresh, so that no words wait on them for whoever picks the phone up.
  switch (phase) {
    case 'starting':
      return <Starting />;
    case 'new':
    case 'locked':
      return isDeletionDone ? <DeletedScreen /> : <LockOrOnboarding key={`${phase}:${lockCount}`} />;
    case 'key_lost':
      return isDeletionDone ? <DeletedScreen /> : <KeyLostScreen key={lockCount} />;
    case 'unreadable':
      return <UnreadableScreen />;
    case 'unlocked':
      return <ErasedScreen />;
  }
}

function LockOrOnboarding(): ReactElement {
  const device = useDevice();
  const isUnused = useDeviceState(({ phase, newcomers }) => phase === 'new' && newcomers.length === 0);
  const [adding, setAdding] = useState<{ newcomer?: string } | null>(
    isUnused || lockReason(device).addsFarmer ? {} : null,
  );
  if (adding) return <Onboarding {...adding} onCancel={isUnused ? null : () => setAdding(null)} />;
  return <LockScreen onAdd={(newcomer) => setAdding({ newcomer })} />;
}

function Starting(): ReactElement {
  const { t } = useTexts();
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
