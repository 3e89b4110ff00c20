import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EVENT_CATEGORIES } from '../../domain/events';
import { resolveMyCategories } from '../../domain/topics';
import { triggerHaptic } from '../../services/haptics';
import {
  setAlertEnabled,
  toggleEventCategory,
  useAlertPreferencesStore,
} from '../../store/alertPreferencesStore';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { Chip } from '../ui/Chip';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

/** Edits the one list behind both the event alerts and "My categories". */
export function EventCategoryPicker(): ReactElement {
  const { t } = useTranslation('events');
  const preferences = useAlertPreferencesStore();
  const myCategories = resolveMyCategories(preferences);

  return (
    <RowGroup>
      <SwitchRow
        {...ALERT_STYLES.eventsAll}
        title={t('allEvents.title')}
        subtitle={t(preferences.eventsAll ? 'allEvents.on' : 'allEvents.off')}
        value={preferences.eventsAll}
        onValueChange={(isEnabled) => setAlertEnabled('eventsAll', isEnabled)}
      />
      <View className="flex-row flex-wrap gap-x-2 gap-y-0.5 px-4 py-2.5">
        {EVENT_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`categories.${category}`)}
            isSelected={myCategories.includes(category)}
            disabled={preferences.eventsAll}
            onPress={() => {
              triggerHaptic();
              toggleEventCategory(category);
            }}
          />
        ))}
      </View>
    </RowGroup>
  );
}
