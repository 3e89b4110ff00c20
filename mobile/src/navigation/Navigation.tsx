import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';

interface NavigationProps {
  /** Mounted once navigation is ready, so they can open a path from their first effect. */
  children?: ReactNode;
  onReady?: () => void;
}

export function Navigation({ children, onReady }: NavigationProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        onReady?.();
      }}
    >
      <StackNavigator />
      {isReady && children}
    </NavigationContainer>
  );
}
