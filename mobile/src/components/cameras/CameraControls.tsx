import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { useContentPadding } from '../ui/useContentPadding';

interface CameraControlsProps {
  isPlaying: boolean;
  isLandscape: boolean;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
}

export function CameraControls({
  isPlaying,
  isLandscape,
  isMuted,
  onMutedChange,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const contentPadding = useContentPadding();

  return (
    <View className="flex-row items-center gap-2 pt-4" style={contentPadding}>
      <View className="flex-1 items-start">
        {isPlaying && <Badge label={t('status.live')} tone="dangerSolid" />}
      </View>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        aria-label={isMuted ? t('unmute') : t('mute')}
        onPress={() => onMutedChange(!isMuted)}
      />
      {/* Turning the phone has no effect while its rotation lock is on. */}
      <IconButton
        icon={isLandscape ? 'contract' : 'expand'}
        aria-label={isLandscape ? t('rotateToPortrait') : t('rotateToLandscape')}
        onPress={() =>
          navigation.setOptions({ orientation: isLandscape ? 'portrait_up' : 'landscape' })
        }
      />
    </View>
  );
}
