import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ContentProvider } from './components/query/ContentProvider';
import { ToastHost } from './components/ui/ToastHost';
import { useApplyAppearance } from './hooks/useApplyAppearance';
import { useApplyLanguage } from './hooks/useApplyLanguage';
import type { ContentClient } from './services/content/ContentClient';
import { ServicesContext, type Services } from './services/Services';
import { ThemeVariables } from './theme/ThemeVariables';
import { ColorSchemeContext } from './theme/useTheme';

interface AppProvidersProps {
  services: Services;
  contentClient: ContentClient;
  children: ReactNode;
}

export function AppProviders({
  services,
  contentClient,
  children,
}: AppProvidersProps): ReactElement {
  const scheme = useApplyAppearance();
  useApplyLanguage();

  return (
    <ServicesContext value={services}>
      <ContentProvider client={contentClient}>
        <ColorSchemeContext value={scheme}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeVariables>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                {children}
                <ToastHost />
              </ThemeVariables>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ColorSchemeContext>
      </ContentProvider>
    </ServicesContext>
  );
}
