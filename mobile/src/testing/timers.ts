import { act } from '@testing-library/react-native';

/** Advances Jest's fake timers, and flushes the renders and promises that they cause. */
export function advanceSeconds(seconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}
