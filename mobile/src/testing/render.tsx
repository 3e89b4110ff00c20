import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';

import { AppProviders } from '../AppProviders';
import type { Language } from '../i18n/language';
import { Navigation } from '../navigation/Navigation';
import { createContentClient } from '../services/content/ContentClient';
import type { Services } from '../services/Services';
import { setLanguage } from '../store/preferencesStore';
import { createFakeServices } from './createFakeServices';
import type { FakeApi } from './fakeApi';

interface RenderOptions {
  api?: FakeApi;
  services?: Partial<Services>;
  language?: Language;
}

interface RenderAppOptions extends RenderOptions {
  /** The deep link that launches the app. */
  path?: string;
  /** App-wide effect components. None is mounted by default. */
  effects?: ReactNode;
}

const Stack = createNativeStackNavigator();

async function prepareProviders({ api, services: overrides, language }: RenderOptions) {
  const services = createFakeServices({ ...(api && { apiClient: api.apiClient }), ...overrides });
  const contentClient = createContentClient(services.apiClient);
  await contentClient.cache.restore();
  if (language) {
    setLanguage(language);
  }
  return { services, contentClient };
}

/** Renders `element` as the only screen of a navigator. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const providerProps = await prepareProviders(options);

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders {...providerProps}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  await renderAsync(element, { wrapper: Wrapper });
  return providerProps;
}

/** Renders the real navigation with all its screens. */
export async function renderApp({ path = '/', effects, ...options }: RenderAppOptions = {}) {
  const providerProps = await prepareProviders(options);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`fanari:/${path}`);

  await renderAsync(
    <AppProviders {...providerProps}>
      <Navigation>{effects}</Navigation>
    </AppProviders>,
  );
  return providerProps;
}
