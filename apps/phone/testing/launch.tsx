import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { createStore } from 'zustand';
import * as native from '../src/native';
import { endProcess } from '../src/native/testing/fake-mmkv';
import { clock, foreground } from '../src/platform';
import { driveAppState } from '../src/platform/testing/app-state';
import type { PhonePorts } from '../src/ports';
import * as root from '../src/root';

export const PIN = '2468';

let app: ReactElement<{ ports: PhonePorts }> | undefined;
let shown: ReturnType<typeof render> | undefined;

// The entry runs anew at each launch. What it imports is loaded once, so that the fakes keep the phone's data.
jest.doMock('../src/native', () => native);
jest.doMock('../src/root', () => root);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
const expo = jest.requireMock('expo');
jest.doMock('expo', () => expo);

// The stores that screens keep in modules end with the process too.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return { ...zustand, createStore: jest.fn(zustand.createStore) };
});

// Android fires no timer for an app that is off screen.
const { after } = clock;
clock.after = (delayMs, run) => after(delayMs, () => foreground.get() && run());

export function killApp() {
  shown?.unmount();
  app?.props.ports.device.stop();
  app = shown = undefined;
  for (const { value: store } of jest.mocked(createStore).mock.results)
    store.setState(store.getInitialState(), true);
  endProcess();
}

/** Runs the production entry, as the system does for a task or before it shows a screen. */
export function runEntry(state: 'active' | 'background'): PhonePorts {
  killApp();
  driveAppState()(state);
  jest.isolateModules(() => void jest.requireActual('../index'));
  app = expo.registerRootComponent.mock.lastCall[0]();
  return app!.props.ports;
}

export async function openApp(link: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  const { device } = runEntry('active');
  shown = render(app!);
  await act(() => device.start().then(device.sync));
}

export const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

export async function unlock() {
  for (const key of [...PIN, 'Unlock']) await press(key);
}
