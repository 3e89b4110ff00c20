import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createReminder } from '../domain/reminders';
import { setAlertEnabled } from '../store/alertPreferencesStore';
import { setAppearance, usePreferencesStore } from '../store/preferencesStore';
import { addReminder } from '../store/remindersStore';
import { buildEvent } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { createFakePush } from '../testing/fakePushGateway';
import { pressAndFlush, renderWithPush } from '../testing/renderWithPush';

const path = '/settings';

async function eraseAllData() {
  await pressAndFlush('button', /Erase all my data/);
  await pressAndFlush('button', 'Erase everything');
}

test('every alert is off on a fresh install', async () => {
  await renderWithPush({ path });

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(5);
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(5);
});

test('opening Settings does not ask for the permission', async () => {
  const { pushGateway } = await renderWithPush({ path });

  await expect(pushGateway.getPermission()).resolves.toBe('undetermined');
});

test('the first toggle asks for the permission and then subscribes', async () => {
  const { server } = await renderWithPush({ path });

  await pressAndFlush('switch', 'Earthquakes');

  expect(server.topicsByToken).toEqual({ 'token-1': ['quakes'] });
});

test('refusing the prompt keeps the toggle on and explains why nothing arrives', async () => {
  await renderWithPush({ path, push: createFakePush({ promptAnswer: 'denied' }) });

  await pressAndFlush('switch', 'Earthquakes');

  expect(screen.getByRole('switch', { name: 'Earthquakes' })).toBeChecked();
  expect(screen.getByText('Notifications are off for Fanari')).toBeOnTheScreen();
});

test('the permission banner opens the system settings', async () => {
  const { services } = await renderWithPush({
    path,
    push: createFakePush({ permission: 'denied' }),
  });

  await pressAndFlush('button', 'Enable in system settings');

  expect(services.linkOpener.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('turning All events off restores the earlier categories', async () => {
  const { server } = await renderWithPush({ path });
  await pressAndFlush('checkbox', 'Theatre');
  await pressAndFlush('switch', 'All events');

  await pressAndFlush('switch', 'All events');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Theatre');
  expect(server.topicsByToken).toEqual({ 'token-1': ['events-theatre'] });
});

test('a choice that did not reach the server is reported', async () => {
  const { server } = await renderWithPush({ path });
  server.fault = 'unreachable';

  await pressAndFlush('switch', 'Breaking news');

  expect(screen.getByText('Your alert choices aren’t active yet')).toBeOnTheScreen();
});

test('choosing Greek translates the screen', async () => {
  await renderWithPush({ path });
  await pressAndFlush('button', /Language/);

  await pressAndFlush('radio', 'Ελληνικά');

  expect(screen.getByRole('heading', { name: 'Ρυθμίσεις' })).toBeOnTheScreen();
});

test('choosing an appearance stores it', async () => {
  await renderWithPush({ path });
  await pressAndFlush('button', /Appearance/);

  await pressAndFlush('radio', 'Dark');

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});

test('clearing the cache keeps the alert choices', async () => {
  setAlertEnabled('quakes', true);
  await renderWithPush({ path });

  await pressAndFlush('button', /Clear cache/);

  expect(screen.getByText('Cache cleared')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Earthquakes' })).toBeChecked();
});

test('a credit opens its web page', async () => {
  const { services } = await renderWithPush({ path });
  await pressAndFlush('button', /Credits/);

  await pressAndFlush('button', /OpenStreetMap/);

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});

describe('erasing all data', () => {
  beforeEach(() => {
    setAlertEnabled('quakes', true);
    setAppearance('dark');
    addReminder(createReminder(buildEvent({ id: 'birds' })));
  });

  function renderSettings() {
    return renderWithPush({
      path,
      api: createFakeApi({ '/events': [buildEvent({ id: 'birds' })] }),
    });
  }

  test('changes nothing when cancelled', async () => {
    const { server, notificationCenter } = await renderSettings();
    await pressAndFlush('button', /Erase all my data/);

    await pressAndFlush('button', 'Cancel');

    expect(server.topicsByToken).toEqual({ 'token-1': ['quakes'] });
    expect(notificationCenter.listScheduledNotifications()).toHaveLength(1);
  });

  test('deletes the token from the server and the device', async () => {
    const { server } = await renderSettings();

    await eraseAllData();

    expect(server.topicsByToken).toEqual({});
    expect(await AsyncStorage.getItem('push-registration')).not.toContain('token-1');
  });

  test('deletes the token once an unreachable server is back', async () => {
    const { server, leaveAndReturn } = await renderSettings();
    server.fault = 'unreachable';
    await eraseAllData();

    await leaveAndReturn(() => (server.fault = 'none'));

    expect(server.topicsByToken).toEqual({});
  });

  test('cancels the reminders', async () => {
    const { notificationCenter } = await renderSettings();

    await eraseAllData();

    expect(notificationCenter.listScheduledNotifications()).toEqual([]);
  });

  test('resets the preferences', async () => {
    await renderSettings();

    await eraseAllData();

    expect(usePreferencesStore.getState().appearance).toBe('system');
    expect(screen.getByRole('switch', { name: 'Earthquakes' })).not.toBeChecked();
  });
});
