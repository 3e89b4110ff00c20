import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BeachRank } from '../../api/generated/models';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { Label } from '../ui/Label';
import { RemoteImage } from '../ui/RemoteImage';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { BeachMapLink } from './BeachMapLink';
import { BeachRankBadge } from './BeachRankBadge';

export function BeachDetails({ beach }: { beach: BeachRank }): ReactElement {
  const { t } = useTranslation('beaches');

  return (
    <ScreenScrollView>
      <RemoteImage
        url={beach.photoUrl}
        fallbackIcon="umbrella-outline"
        className="h-[250px] rounded-3xl"
      />
      <BeachRankBadge beach={beach} tone="primary" />
      <View>
        <AppText role="heading" variant="title">
          {beach.name}
        </AppText>
        <AppText variant="bodySmall" color="secondary">
          {beach.area}
        </AppText>
      </View>
      {beach.reason !== '' && (
        <View className="flex-row items-center gap-3 rounded-3xl bg-primary-tint p-4">
          <IconCircle icon="sparkles" tone="card" />
          <View className="flex-1 gap-1">
            <Label color="primaryText">{t('reason')}</Label>
            <AppText variant="cardTitle" weight="medium">
              {beach.reason}
            </AppText>
          </View>
        </View>
      )}
      {beach.description ? <AppText className="py-1">{beach.description}</AppText> : null}
      <BeachMapLink beach={beach} />
    </ScreenScrollView>
  );
}
