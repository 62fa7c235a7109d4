import { AppState, type AppStateStatus } from 'react-native';

/** Makes Jest's inert `AppState` work, starting as active, and returns a function that changes the state. */
export function driveAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: AppStateStatus) => {
    AppState.currentState = state;
    for (const listener of listeners) listener(state);
  };
}
