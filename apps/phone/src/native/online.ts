import type { Signal } from '@crop-pool/client';
import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export function createOnline(): Signal<boolean> {
  // Left alone, the library spends prepaid data on calling Google every minute. This must precede any listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return { get: online.getState, subscribe: (listener) => online.subscribe((value) => listener(value)) };
}
