import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BeachRank } from '../api/generated/models';
import { BeachMap } from '../components/beaches/BeachMap';
import { BeachQueryState } from '../components/beaches/BeachQueryState';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { useContentPadding } from '../components/ui/useContentPadding';
import { getBeachLocation } from '../domain/beaches';
import { useBeach } from '../hooks/useBeach';
import type { StackScreenProps } from '../navigation/routes';

export function BeachMapScreen({ route }: StackScreenProps<'BeachMap'>): ReactElement {
  const { t } = useTranslation('beaches');
  const contentPadding = useContentPadding();
  const resource = useBeach(route.params.id);

  function renderMap(beach: BeachRank): ReactElement {
    const location = getBeachLocation(beach);
    if (!location) {
      return <EmptyState icon="map-outline" title={t('noLocation')} />;
    }
    return (
      <View className="flex-1" style={contentPadding}>
        <Card className="flex-1">
          <BeachMap name={beach.name} location={location} isInteractive className="flex-1" />
        </Card>
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader title={resource.data?.name} />
      <BeachQueryState resource={resource}>{renderMap}</BeachQueryState>
    </Screen>
  );
}
