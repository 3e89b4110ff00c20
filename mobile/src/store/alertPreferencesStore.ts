import * as v from 'valibot';

import type { EventCategory } from '../api/generated/models';
import { EVENT_CATEGORIES } from '../domain/events';
import type { AlertPreferences, AlertToggle } from '../domain/topics';
import { createPersistedStore } from '../services/storage/persistedStore';

export const useAlertPreferencesStore = createPersistedStore<AlertPreferences>({
  key: 'alert-preferences',
  version: 1,
  schema: v.object({
    breaking: v.boolean(),
    quakes: v.boolean(),
    cruise: v.boolean(),
    topBeach: v.boolean(),
    eventsAll: v.boolean(),
    // The categories come from the API, and a change to them must not reset the other choices.
    eventCategories: v.pipe(
      v.array(v.string()),
      v.transform((names) => EVENT_CATEGORIES.filter((category) => names.includes(category))),
    ),
  }),
  initialState: {
    breaking: false,
    quakes: false,
    cruise: false,
    topBeach: false,
    eventsAll: false,
    eventCategories: [],
  },
});

export function setAlertEnabled(toggle: AlertToggle, isEnabled: boolean): void {
  useAlertPreferencesStore.setState({ [toggle]: isEnabled });
}

export function toggleEventCategory(toggledCategory: EventCategory): void {
  useAlertPreferencesStore.setState(({ eventCategories }) => ({
    eventCategories: EVENT_CATEGORIES.filter((category) => {
      const wasSelected = eventCategories.includes(category);
      return category === toggledCategory ? !wasSelected : wasSelected;
    }),
  }));
}
