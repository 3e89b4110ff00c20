import { act, renderHook } from '@testing-library/react-native';

import { mockAppState } from '../testing/appState';
import { useIslandDate, useNow } from './useClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T20:58:30Z') }));
afterEach(() => jest.useRealTimers());

test('useNow ticks on the interval boundary', () => {
  const { result } = renderHook(() => useNow());

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toEqual(new Date('2027-06-29T20:59:00Z'));
});

test('useNow is current after a background period without timers', async () => {
  const setAppState = mockAppState();
  const { result } = renderHook(() => useNow());
  await setAppState('background');
  jest.setSystemTime(new Date('2027-06-30T06:00:10Z'));

  await setAppState('active');

  expect(result.current).toEqual(new Date('2027-06-30T06:00:10Z'));
});

test.each([
  [89_999, '2027-06-29'],
  [90_000, '2027-06-30'],
])('useIslandDate after %d ms is %s', (elapsedMs, expectedDate) => {
  const { result } = renderHook(useIslandDate);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedDate);
});
