import './theme/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { DataEffects } from './components/effects/DataEffects';
import { NotificationEffects } from './components/effects/NotificationEffects';
import { PlaybackEffects } from './components/effects/PlaybackEffects';
import { Navigation } from './navigation/Navigation';
import { createContentClient } from './services/content/ContentClient';
import type { Services } from './services/Services';
import { hydrateStores } from './services/storage/persistedStore';
import { FONT_ASSETS } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** The splash screen stays until fonts and device storage are loaded. It waits for no request. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [contentClient] = useState(() => createContentClient(services.apiClient));
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });

  useEffect(() => {
    void Promise.allSettled([hydrateStores(), contentClient.cache.restore()]).then(() =>
      setIsStorageLoaded(true),
    );
  }, [contentClient]);

  if (!isStorageLoaded || !(areFontsLoaded || fontError)) {
    return null;
  }

  return (
    <AppProviders services={services} contentClient={contentClient}>
      <Navigation onReady={SplashScreen.hide}>
        <DataEffects />
        <NotificationEffects />
        <PlaybackEffects />
      </Navigation>
    </AppProviders>
  );
}
