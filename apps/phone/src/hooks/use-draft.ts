import { useRoute } from 'expo-router';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useDevice, useFarmer } from './use-ports';

const drafts = new Map<string, unknown>();

export function forgetDrafts(): void {
  drafts.clear();
}

/** A `useState` that survives locking the app, which unmounts every screen. It is kept in memory only. */
export function useDraft<Value>(name: string, initial: Value): [Value, Dispatch<SetStateAction<Value>>] {
  const { store } = useDevice();
  const key = `${useFarmer().farmerId}:${useRoute().key}:${name}`;
  const [value, setValue] = useState(() => (drafts.has(key) ? (drafts.get(key) as Value) : initial));
  useEffect(() => {
    drafts.delete(key);
    return () => {
      if (store.getState().phase === 'locked') drafts.set(key, value);
    };
  }, [store, key, value]);
  return [value, setValue];
}
