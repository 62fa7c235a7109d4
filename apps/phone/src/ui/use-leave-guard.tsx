import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { UnsavedDialog } from './unsaved-dialog';

export interface LeaveGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactElement | null;
  /** Call it once the work is saved, before navigating away. */
  release(): void;
}

/** Asks before the arrow, a swipe or the back key throws away what was typed. */
export function useLeaveGuard(unsaved: boolean, onLeave?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const leave = (): void => {
    setBlockedAction(null);
    onLeave?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return {
    release: () => {
      released.current = true;
    },
    dialog: blockedAction && <UnsavedDialog onLeave={leave} onStay={() => setBlockedAction(null)} />,
  };
}
