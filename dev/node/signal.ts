import type { Signal } from '@crop-pool/client';
import { createStore } from 'zustand/vanilla';

export interface SettableSignal<Value> extends Signal<Value> {
  set(value: Value): void;
}

export function createSignal(initial: boolean): SettableSignal<boolean> {
  const { getState, setState, subscribe } = createStore(() => initial);
  return {
    get: getState,
    set: (value) => setState(value),
    subscribe: (listener) => subscribe((value) => listener(value)),
  };
}
