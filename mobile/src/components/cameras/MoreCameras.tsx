import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Camera } from '../../api/generated/models';
import { SectionLabel } from '../ui/SectionLabel';
import { useContentPadding } from '../ui/useContentPadding';
import { CameraTile } from './CameraTile';

export function MoreCameras({ cameras }: { cameras: Camera[] }): ReactElement | null {
  const { t } = useTranslation('cameras');
  const contentPadding = useContentPadding();

  if (cameras.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionLabel className="px-5">{t('moreCameras')}</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerStyle={{ ...contentPadding, gap: 12 }}
      >
        {cameras.map((camera) => (
          <View key={camera.id} className="w-32">
            <CameraTile camera={camera} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
