import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { Dialog } from '../ui/dialog';
import { useT } from './use-language';

export interface LeaveGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactElement;
  /** Call it once the work is saved, before navigating away. */
  release(): void;
}

/** Asks before the arrow, a swipe or the back key throws away what was typed. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const t = useT();
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else setHeld(action);
  });

  const leave = (): void => {
    setHeld(null);
    if (held) navigation.dispatch(held);
  };

  return {
    release: () => {
      released.current = true;
    },
    dialog: (
      <Dialog
        open={held !== null}
        title={t('common.unsaved.title')}
        text={t('common.unsaved.text')}
        confirm={{ label: t('common.unsaved.leave'), tone: 'danger', onPress: leave }}
        closeLabel={t('common.unsaved.stay')}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
