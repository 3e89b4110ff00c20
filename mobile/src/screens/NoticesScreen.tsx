import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import noticesPage from '../../notices-page/dist/notices.html';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { usePageMessage } from '../hooks/usePageMessage';
import { useServices } from '../services/Services';
import { useTheme } from '../theme/useTheme';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { WebView } = useServices();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const styleProperties = { ...colors, textScale: fontScale, bottomInset: `${bottom}px` };
  const { webViewRef, onLoad } = usePageMessage(JSON.stringify(styleProperties));

  return (
    <Screen>
      <StackHeader title={t('credits.notices')} />
      <WebView
        ref={webViewRef}
        source={{ asset: noticesPage }}
        accessibilityLabel={t('credits.notices')}
        onLoad={onLoad}
      />
    </Screen>
  );
}
