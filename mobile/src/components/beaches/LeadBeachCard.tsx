import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BeachRank } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import { AppText } from '../ui/AppText';
import { PhotoCard } from '../ui/PhotoCard';
import { BeachRankBadge } from './BeachRankBadge';

interface LeadBeachCardProps {
  beach: BeachRank;
  minHeight?: number;
}

export function LeadBeachCard({ beach, minHeight }: LeadBeachCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <PhotoCard
      imageUrl={beach.photoUrl}
      fallbackIcon="umbrella"
      minHeight={minHeight}
      onPress={() => navigation.navigate('Beach', { id: beach.beachId })}
    >
      <BeachRankBadge beach={beach} tone="white" />
      <AppText variant="photoTitle" color="white">
        {beach.name}
      </AppText>
      <AppText variant="caption" color="white" numberOfLines={2}>
        {joinDetails(beach.area, beach.reason)}
      </AppText>
    </PhotoCard>
  );
}
