import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Starts in the foreground, and returns a function that changes the state. Call before render. */
export function mockAppState(): (appState: AppStateStatus) => Promise<void> {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return (appState) =>
    act(async () => {
      AppState.currentState = appState;
      [...listeners].forEach((listener) => listener(appState));
    });
}
