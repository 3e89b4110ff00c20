import { screen } from '@testing-library/react-native';

import { buildAlert, buildEvent } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { createFakePush } from '../testing/fakePushGateway';
import { flushEffects, pressAndFlush, renderWithPush } from '../testing/renderWithPush';

const path = '/alerts';
const ALERT = buildAlert({
  topic: 'events-theatre',
  title: 'New at the theatre',
  path: '/events/birds',
});

test('alerts are readable with the permission denied', async () => {
  await renderWithPush({
    path,
    api: createFakeApi({ '/alerts': [ALERT] }),
    push: createFakePush({ permission: 'denied' }),
  });

  expect(screen.getByText('New at the theatre')).toBeOnTheScreen();
});

test('an alert opens its screen', async () => {
  const api = createFakeApi({
    '/alerts': [ALERT],
    '/events/birds': buildEvent({ id: 'birds', title: 'The Birds' }),
  });
  await renderWithPush({ path, api });

  await pressAndFlush('button', /New at the theatre/);

  expect(screen.getByRole('heading', { name: 'The Birds' })).toBeOnTheScreen();
});

test('an arriving notification refreshes the list', async () => {
  const api = createFakeApi();
  const { notificationCenter } = await renderWithPush({ path, api });
  api.respond('/alerts', [ALERT]);

  notificationCenter.receiveMessage(ALERT);
  await flushEffects();

  expect(screen.getByText('New at the theatre')).toBeOnTheScreen();
});

test('a user without alerts is invited to Settings', async () => {
  await renderWithPush({ path, api: createFakeApi({ '/alerts': [ALERT] }) });

  await pressAndFlush('button', /Be the first to know/);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
