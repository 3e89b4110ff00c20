import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ThemeVariables } from '../../theme/ThemeVariables';
import { ColorSchemeContext } from '../../theme/useTheme';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

interface CameraLayoutProps {
  title: string | undefined;
  isLandscape: boolean;
  children: ReactNode;
}

/** Always dark. In landscape the content fills the screen, with the back button above it. */
export function CameraLayout({ title, isLandscape, children }: CameraLayoutProps): ReactElement {
  const isFocused = useIsFocused();

  return (
    <ColorSchemeContext value="dark">
      <ThemeVariables>
        {isFocused && <StatusBar style="light" hidden={isLandscape} />}
        <Screen>
          <View className="flex-1">
            <View className={isLandscape ? 'absolute top-3 z-10' : ''}>
              <StackHeader title={isLandscape ? undefined : title} backIcon="close" />
            </View>
            {children}
          </View>
        </Screen>
      </ThemeVariables>
    </ColorSchemeContext>
  );
}
