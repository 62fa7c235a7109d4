import type { Signal } from '@crop-pool/client';
import { AppState, type AppStateStatus } from 'react-native';

// iOS says `inactive` under a permission prompt or a share sheet, while the farmer is still here.
const isOnScreen = (state: AppStateStatus): boolean => state !== 'background';

export const foreground: Signal<boolean> = {
  get: () => isOnScreen(AppState.currentState),
  subscribe(listener) {
    let last = foreground.get();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isOnScreen(state) === last) return;
      last = !last;
      listener(last);
    });
    return () => subscription.remove();
  },
};
