import { SECOND_MS } from '@crop-pool/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useFarmer } from './use-ports';

/** The server's clock, rounded down to `stepMs`. The component is drawn again at each step. */
export function useServerNow(stepMs: number = 10 * SECOND_MS): number {
  const farmer = useFarmer();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, stepMs);
      // An answer from the server can move the estimate between two steps.
      const unsubscribe = farmer.store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [farmer, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(farmer.serverNowMs() / stepMs) * stepMs);
}
