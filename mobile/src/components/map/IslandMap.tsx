import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import mapPage from '../../../map-page/dist/map.html';
import type { Coordinates } from '../../domain/geography';
import { usePageMessage } from '../../hooks/usePageMessage';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/Services';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import type { MapCommand, MapEvent, MapScene } from './mapMessages';

interface IslandMapProps extends Pick<MapScene, 'pins' | 'focus'> {
  'aria-label': string;
  line?: Coordinates[];
  maxFocusZoom?: number;
  /** When false, touches pass to the parent. */
  isInteractive?: boolean;
  className?: string;
  onPinPress?: (id: string) => void;
  /** A scrolling parent disables its scrolling while `isTouched`, so that a drag pans the map. */
  onTouchChange?: (isTouched: boolean) => void;
}

function serializeCommand(command: MapCommand): string {
  return JSON.stringify(command);
}

export function IslandMap({
  'aria-label': label,
  pins,
  focus,
  line,
  maxFocusZoom = 10,
  isInteractive = true,
  className = '',
  onPinPress,
  onTouchChange,
}: IslandMapProps): ReactElement {
  const { WebView } = useServices();
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const language = useLanguage();
  const [hasUserMoved, setHasUserMoved] = useState(false);

  const drawCommand = useMemo(
    () =>
      serializeCommand({
        type: 'draw',
        scene: { colors, language, pins, line: line ?? [], focus, maxFocusZoom },
      }),
    [colors, language, pins, line, focus, maxFocusZoom],
  );
  const { webViewRef, onLoad } = usePageMessage(drawCommand);

  function handleLoad(): void {
    onLoad();
    setHasUserMoved(false);
  }

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as MapEvent;
    if (event.type === 'pinPress') {
      onPinPress?.(event.id);
    } else {
      setHasUserMoved(true);
    }
  }

  function recenterMap(): void {
    webViewRef.current?.postMessage(serializeCommand({ type: 'recenter' }));
    setHasUserMoved(false);
  }

  return (
    <View className={`bg-map-sea ${className}`}>
      <View
        className={`flex-1 ${isInteractive ? '' : 'pointer-events-none'}`}
        onTouchStart={() => onTouchChange?.(true)}
        onTouchEnd={() => onTouchChange?.(false)}
        onTouchCancel={() => onTouchChange?.(false)}
      >
        <WebView
          ref={webViewRef}
          source={{ asset: mapPage }}
          accessibilityLabel={label}
          isScrollEnabled={false}
          onLoad={handleLoad}
          onMessage={handleMessage}
        />
      </View>
      {hasUserMoved && (
        <IconButton
          icon="scan-outline"
          tone="card"
          aria-label={t('map.recenter')}
          className="absolute right-3 top-3 border border-border"
          onPress={recenterMap}
        />
      )}
    </View>
  );
}
