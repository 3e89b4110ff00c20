import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/generated/models';
import { formatEventStart } from '../../i18n/formatEventStart';
import { useLanguage } from '../../i18n/useLanguage';
import { ReminderToggle } from '../reminders/ReminderToggle';
import { AppText } from '../ui/AppText';
import { IslandTimeNote } from '../ui/IslandTimeNote';
import { RowGroup } from '../ui/RowGroup';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { CategoryBadge } from './CategoryBadge';
import { EventFact } from './EventFact';
import { EventPoster } from './EventPoster';

interface EventDetailProps {
  event: Event;
  onRefresh: () => Promise<void>;
}

export function EventDetail({ event, onRefresh }: EventDetailProps): ReactElement {
  const { t } = useTranslation('events');
  const language = useLanguage();

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <EventPoster
        event={event}
        fallbackIconSize={104}
        aria-label={t('detail.poster', { title: event.title })}
        className={`rounded-3xl ${event.posterUrl ? 'aspect-[5/3]' : 'h-32'}`}
      />
      <CategoryBadge category={event.category} />
      <AppText role="heading" variant="headline" className="-mt-1">
        {event.title}
      </AppText>
      <RowGroup>
        <EventFact icon="calendar-outline" text={formatEventStart(event, language)} />
        {event.venue ? <EventFact icon="location-outline" text={event.venue} /> : null}
        {event.priceText ? <EventFact icon="pricetag-outline" text={event.priceText} /> : null}
      </RowGroup>
      <ReminderToggle event={event} />
      <IslandTimeNote />
      {event.description ? <AppText selectable>{event.description}</AppText> : null}
    </ScreenScrollView>
  );
}
