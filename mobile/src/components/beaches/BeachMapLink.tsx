import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BeachRank } from '../../api/generated/models';
import { ISLAND } from '../../config/island';
import { getBeachLocation } from '../../domain/beaches';
import { calculateDistanceKm } from '../../domain/geography';
import { useLanguage } from '../../i18n/useLanguage';
import { Icon } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { Row } from '../ui/Row';
import { BeachMap } from './BeachMap';

/** A map preview that opens the full map. Renders nothing for a beach without coordinates. */
export function BeachMapLink({ beach }: { beach: BeachRank }): ReactElement | null {
  const { t } = useTranslation('beaches');
  const navigation = useNavigation();
  const town = ISLAND.mainTown.name[useLanguage()];
  const location = getBeachLocation(beach);

  if (!location) {
    return null;
  }
  const distance = calculateDistanceKm(location, ISLAND.mainTown);

  return (
    <PressableCard onPress={() => navigation.navigate('BeachMap', { id: beach.beachId })}>
      <View aria-hidden>
        <BeachMap name={beach.name} location={location} isInteractive={false} className="h-40" />
      </View>
      <Row icon="map" title={t('showOnMap')} subtitle={t('distance', { distance, town })}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </PressableCard>
  );
}
