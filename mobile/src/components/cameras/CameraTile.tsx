import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Camera } from '../../api/generated/models';
import { getCameraStatus } from '../../domain/cameras';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PressableScale } from '../ui/PressableScale';
import { RemoteImage } from '../ui/RemoteImage';

// iOS ignores the filter, so the opacity marks the thumbnail there.
const INACTIVE_STYLE = { filter: 'grayscale(1)', opacity: 0.6 };

export function CameraTile({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const status = getCameraStatus(camera, useIsOnline());
  const statusLabel = t(`status.${status}`);

  return (
    <PressableScale
      aria-label={`${camera.name}, ${statusLabel}`}
      className="gap-2"
      onPress={() => navigation.navigate('Camera', { id: camera.id })}
    >
      <RemoteImage
        url={camera.thumbUrl}
        fallbackIcon="videocam-outline"
        className="aspect-[9/8] rounded-3xl"
        style={status === 'live' ? undefined : INACTIVE_STYLE}
      />
      <View className="absolute inset-x-2.5 top-2.5 items-start">
        <Badge label={statusLabel} tone={status === 'live' ? 'dangerSolid' : 'dark'} />
      </View>
      <AppText variant="smallTitle" numberOfLines={2} className="px-1">
        {camera.name}
      </AppText>
    </PressableScale>
  );
}
