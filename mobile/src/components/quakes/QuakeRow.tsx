import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Quake } from '../../api/generated/models';
import { getQuakeSeverity } from '../../domain/quakes';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuakeText } from '../../hooks/useQuakeText';
import { AppText } from '../ui/AppText';
import { useIsTextLarge } from '../ui/useIsNarrow';
import { MagnitudeBadge } from './MagnitudeBadge';

interface QuakeRowProps {
  quake: Quake;
  now: Date;
  isFirst: boolean;
  isLast: boolean;
}

/** A recycled list has no container to style, so each row draws its own part of the card. */
export const QuakeRow = memo(function QuakeRow({
  quake,
  now,
  isFirst,
  isLast,
}: QuakeRowProps): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { formatAge } = useFormatter();
  const { distanceFromTown, depthPhrase } = useQuakeText(quake);

  const fillClass = getQuakeSeverity(quake.magnitude) === 'strong' ? 'bg-danger-fill' : 'bg-card';
  const edgeClasses = `${isFirst ? 'rounded-t-3xl border-t' : ''} ${isLast ? 'rounded-b-3xl' : ''}`;

  return (
    <Pressable
      role="button"
      className={`flex-row items-center gap-3 border-x border-b border-border px-4 py-3 active:bg-muted ${fillClass} ${edgeClasses}`}
      onPress={() => navigation.navigate('Quake', { id: quake.id })}
    >
      <MagnitudeBadge magnitude={quake.magnitude} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText variant="cardTitle" className={isTextLarge ? 'w-full' : 'flex-1'}>
            {quake.place}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatAge(quake.occurredAt, now)}
          </AppText>
        </View>
        <AppText variant="caption" color="secondary">
          {distanceFromTown} · {depthPhrase}
        </AppText>
      </View>
    </Pressable>
  );
});
