import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event, EventCategory } from '../../api/generated/models';
import { EVENT_CATEGORIES } from '../../domain/events';
import { resolveMyCategories } from '../../domain/topics';
import { useAlertPreferencesStore } from '../../store/alertPreferencesStore';
import { ChipRow } from '../ui/ChipRow';
import { DayGroupedList } from '../ui/DayGroupedList';
import { EmptyState } from '../ui/EmptyState';
import { IslandTimeNote } from '../ui/IslandTimeNote';
import { CategoryChooser } from './CategoryChooser';
import { EventCard } from './EventCard';
import { MyCategoriesToggle } from './MyCategoriesToggle';

interface FilteredEventListProps {
  events: Event[];
  onRefresh: () => Promise<void>;
}

export function FilteredEventList({ events, onRefresh }: FilteredEventListProps): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const myCategories = useAlertPreferencesStore(resolveMyCategories);
  const [isMineOnly, setIsMineOnly] = useState(false);
  const [pressedCategory, setPressedCategory] = useState<EventCategory>();
  const [isChooserVisible, setIsChooserVisible] = useState(false);

  const chipCategories = isMineOnly && myCategories.length > 0 ? myCategories : EVENT_CATEGORIES;
  // "My categories" can hide the pressed chip, in which case "All" is selected.
  const selectedCategory = chipCategories.find((category) => category === pressedCategory);
  const visibleCategories = selectedCategory ? [selectedCategory] : chipCategories;
  const visibleEvents = events.filter((event) => visibleCategories.includes(event.category));

  function clearFilters(): void {
    setIsMineOnly(false);
    setPressedCategory(undefined);
  }

  function renderResults(): ReactElement {
    if (isMineOnly && myCategories.length === 0) {
      return (
        <EmptyState
          icon="heart-outline"
          title={t('myCategories.emptyTitle')}
          message={t('myCategories.emptyMessage')}
          action={{ label: t('myCategories.choose'), onPress: () => setIsChooserVisible(true) }}
        />
      );
    }
    if (visibleEvents.length === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={{ label: t('noMatch.action'), onPress: clearFilters }}
        />
      );
    }
    return (
      <DayGroupedList
        // Another filter starts at the top of its list.
        key={visibleCategories.join()}
        items={visibleEvents}
        getTime={(event) => event.startsAt}
        renderItem={(event) => <EventCard event={event} />}
        onRefresh={onRefresh}
        ListHeaderComponent={<IslandTimeNote className="mb-2" />}
      />
    );
  }

  return (
    <>
      <ChipRow
        aria-label={t('categoryFilter')}
        options={[
          { value: undefined, label: t('common:all') },
          ...chipCategories.map((category) => ({
            value: category,
            label: t(`categories.${category}`),
          })),
        ]}
        value={selectedCategory}
        onChange={setPressedCategory}
      />
      <MyCategoriesToggle
        value={isMineOnly}
        onValueChange={setIsMineOnly}
        onEdit={() => setIsChooserVisible(true)}
      />
      {renderResults()}
      <CategoryChooser isVisible={isChooserVisible} onClose={() => setIsChooserVisible(false)} />
    </>
  );
}
