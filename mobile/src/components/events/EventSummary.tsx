import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { CategoryBadge } from './CategoryBadge';
import { EventPoster } from './EventPoster';

const MAX_DATE_SCALE = 1.3;

interface EventSummaryProps {
  event: Pick<Event, 'title' | 'category' | 'venue' | 'startsAt' | 'isAllDay' | 'posterUrl'>;
  /** Drawn opposite the category. */
  marker?: ReactNode;
}

/** The content of an event's card. */
export function EventSummary({ event, marker }: EventSummaryProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatDate, formatTime } = useFormatter();
  const time = event.isAllDay ? t('allDay') : formatTime(event.startsAt);

  return (
    <View className="flex-row items-center gap-3 p-3">
      <EventPoster event={event} fallbackIconSize={44} className="h-[92px] w-[92px] rounded-2xl">
        <View className="absolute left-1.5 top-1.5 min-w-[38px] items-center rounded-xl bg-card px-1.5 pb-1 pt-0.5">
          <AppText variant="cardTitle" weight="bold" maxFontSizeMultiplier={MAX_DATE_SCALE}>
            {formatDate(event.startsAt, 'day')}
          </AppText>
          <AppText
            variant="small"
            weight="medium"
            className="-mt-0.5"
            maxFontSizeMultiplier={MAX_DATE_SCALE}
          >
            {formatDate(event.startsAt, 'monthShort')}
          </AppText>
        </View>
      </EventPoster>
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <CategoryBadge category={event.category} />
          {marker}
        </View>
        <AppText variant="cardTitle" numberOfLines={3}>
          {event.title}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          {joinDetails(time, event.venue)}
        </AppText>
      </View>
    </View>
  );
}
