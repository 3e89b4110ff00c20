import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { PALETTES } from './colors';
import { useTheme } from './useTheme';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Defines the CSS variables behind the semantic colour classes, for the app root and each modal. */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      {children}
    </View>
  );
}
