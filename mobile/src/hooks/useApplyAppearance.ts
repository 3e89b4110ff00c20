import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '../store/preferencesStore';
import { PALETTES, type ColorScheme } from '../theme/colors';

/** Resolves the appearance preference, and applies it to the keyboard, sheets and root view. */
export function useApplyAppearance(): ColorScheme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return scheme;
}
