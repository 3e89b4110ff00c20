import { act, renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { setAppearance } from '../store/preferencesStore';
import { useApplyAppearance } from './useApplyAppearance';

beforeEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
});

test('the scheme follows the system by default', () => {
  const { result } = renderHook(useApplyAppearance);

  expect(result.current).toBe('dark');
});

test('a chosen appearance overrides the system scheme', () => {
  const { result } = renderHook(useApplyAppearance);

  act(() => setAppearance('light'));

  expect(result.current).toBe('light');
});
