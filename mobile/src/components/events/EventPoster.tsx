import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Event } from '../../api/generated/models';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { RemoteImage } from '../ui/RemoteImage';
import { CATEGORY_STYLES } from './categoryStyles';

interface EventPosterProps {
  event: Pick<Event, 'posterUrl' | 'category'>;
  fallbackIconSize: number;
  className: string;
  'aria-label'?: string;
  children?: ReactNode;
}

/** Calendar feeds rarely carry a poster, so its absence is drawn in the category's colours. */
export function EventPoster({
  event,
  fallbackIconSize,
  ...imageProps
}: EventPosterProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = CATEGORY_STYLES[event.category];
  const { fill, content } = TONES[tone];

  return (
    <RemoteImage
      url={event.posterUrl}
      fallback={
        <View className="absolute inset-0" style={{ backgroundColor: colors[fill] }}>
          <View className="absolute bottom-[4%] right-[5%] opacity-40">
            <Icon name={icon} size={fallbackIconSize} color={content} />
          </View>
        </View>
      }
      {...imageProps}
    />
  );
}
