import { useEffect, useEffectEvent } from 'react';
import { useLoad, type Loaded } from './use-load';
import { useFarmerState } from './use-ports';

/** A `useLoad` for what needs the server: a failed one runs again when the connection returns. */
export function useFetched<Value>(load: () => Promise<Value>): Loaded<Value> {
  const loaded = useLoad(load);
  const connected = useFarmerState(({ link }) => link === 'live' || link === 'polling');
  const retry = useEffectEvent(() => loaded.error && loaded.reload());
  useEffect(() => {
    if (connected) retry();
  }, [connected]);
  return loaded;
}
