import { useEffect, useReducer, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import noticesPage from '../../notices-page/dist/notices.html';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { useServices } from '../services/Services';
import type { WebViewHandle } from '../services/webView/WebView';
import { useTheme } from '../theme/useTheme';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { WebView } = useServices();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const webViewRef = useRef<WebViewHandle>(null);
  const [loadCount, countLoad] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (loadCount > 0) {
      const styleProperties = { ...colors, textScale: fontScale, bottomInset: `${bottom}px` };
      webViewRef.current?.postMessage(JSON.stringify(styleProperties));
    }
  }, [loadCount, colors, fontScale, bottom]);

  return (
    <Screen>
      <StackHeader title={t('credits.notices')} />
      <WebView
        ref={webViewRef}
        source={{ asset: noticesPage }}
        accessibilityLabel={t('credits.notices')}
        onLoad={countLoad}
      />
    </Screen>
  );
}
