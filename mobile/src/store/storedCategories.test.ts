import AsyncStorage from '@react-native-async-storage/async-storage';

import { createReminder } from '../domain/reminders';
import { hydrateStores } from '../services/storage/persistedStore';
import { buildEvent } from '../testing/builders';
import { useAlertPreferencesStore } from './alertPreferencesStore';
import { useRemindersStore } from './remindersStore';

async function restartWithStoredValue(key: string, value: object) {
  await AsyncStorage.setItem(key, JSON.stringify({ version: 1, value }));
  await hydrateStores();
}

test('an unknown event category does not reset the other alert choices', async () => {
  await restartWithStoredValue('alert-preferences', {
    ...useAlertPreferencesStore.getState(),
    quakes: true,
    eventCategories: ['cinema', 'theatre'],
  });

  expect(useAlertPreferencesStore.getState()).toMatchObject({
    quakes: true,
    eventCategories: ['theatre'],
  });
});

test('a reminder with an unknown event category is kept as other', async () => {
  const reminder = createReminder(buildEvent());

  await restartWithStoredValue('reminders', { reminders: [{ ...reminder, category: 'cinema' }] });

  expect(useRemindersStore.getState().reminders).toEqual([{ ...reminder, category: 'other' }]);
});
