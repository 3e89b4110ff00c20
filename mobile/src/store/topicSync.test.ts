import { DAY_MS } from '../domain/duration';
import type { NotificationPermission } from '../services/push/PushGateway';
import { createFakePush } from '../testing/fakePushGateway';
import { setAlertEnabled, toggleEventCategory } from './alertPreferencesStore';
import { usePushRegistrationStore } from './pushRegistrationStore';
import { createTopicSync } from './topicSync';

function setUpSync(permission: NotificationPermission = 'granted') {
  const push = createFakePush({ permission });
  return { ...push, syncTopics: createTopicSync(push.pushGateway) };
}

async function setUpQuakeSubscriber() {
  const sync = setUpSync();
  setAlertEnabled('quakes', true);
  await sync.syncTopics();
  return sync;
}

afterEach(() => jest.useRealTimers());

test('no token is requested before an alert is turned on', async () => {
  const { pushGateway, syncTopics } = setUpSync();
  const register = jest.spyOn(pushGateway, 'register');

  await syncTopics();

  expect(register).not.toHaveBeenCalled();
});

test.each(['undetermined', 'denied'] as const)(
  'no token is requested while the permission is %s',
  async (permission) => {
    const { pushGateway, syncTopics } = setUpSync(permission);
    const register = jest.spyOn(pushGateway, 'register');
    setAlertEnabled('quakes', true);

    await syncTopics();

    expect(register).not.toHaveBeenCalled();
  },
);

test('the selected topics are sent in one request', async () => {
  const { server, syncTopics } = setUpSync();
  setAlertEnabled('topBeach', true);
  toggleEventCategory('theatre');

  await syncTopics();

  expect(server).toMatchObject({
    topicsByToken: { 'token-1': ['events-theatre', 'topbeach'] },
    requestCount: 1,
  });
});

test('turning every alert off deletes the token', async () => {
  const { server, syncTopics } = await setUpQuakeSubscriber();
  setAlertEnabled('quakes', false);

  await syncTopics();

  expect(server.topicsByToken).toEqual({});
  expect(usePushRegistrationStore.getState().pushToken).toBeNull();
});

test.each([
  [13, 1],
  [14, 2],
])('after %i days of unchanged topics the request count is %i', async (dayCount, expectedCount) => {
  jest.useFakeTimers({ now: new Date('2027-06-01T10:00:00Z') });
  const { server, syncTopics } = await setUpQuakeSubscriber();
  jest.advanceTimersByTime(dayCount * DAY_MS);

  await syncTopics();

  expect(server.requestCount).toBe(expectedCount);
});

test('toggling during a slow request ends in the last state', async () => {
  const { server, syncTopics } = setUpSync();
  setAlertEnabled('quakes', true);
  const firstSync = syncTopics();
  const finishFirstRequest = await new Promise<() => void>((resolve) => {
    server.delayRequest = jest.fn().mockImplementationOnce(() => new Promise<void>(resolve));
  });

  setAlertEnabled('quakes', false);
  const secondSync = syncTopics();
  setAlertEnabled('cruise', true);
  const thirdSync = syncTopics();
  setTimeout(finishFirstRequest);
  await Promise.all([firstSync, secondSync, thirdSync]);

  expect(server.topicsByToken).toEqual({ 'token-1': ['cruise'] });
});

test('a token whose registration response was lost is still deleted', async () => {
  const { server, syncTopics } = setUpSync();
  server.fault = 'lost-response';
  setAlertEnabled('quakes', true);
  await syncTopics();
  server.fault = 'none';

  setAlertEnabled('quakes', false);
  await syncTopics();

  expect(server.topicsByToken).toEqual({});
});

test('undoing a change whose response was lost is sent to the server', async () => {
  const { server, syncTopics } = await setUpQuakeSubscriber();
  server.fault = 'lost-response';
  setAlertEnabled('quakes', false);
  await syncTopics();
  server.fault = 'none';

  setAlertEnabled('quakes', true);
  await syncTopics();

  expect(server.topicsByToken).toEqual({ 'token-1': ['quakes'] });
});

test('a registered token stays in sync after the permission is revoked', async () => {
  const { server, notificationCenter, syncTopics } = await setUpQuakeSubscriber();
  notificationCenter.setPermission('denied');
  setAlertEnabled('breaking', true);

  await syncTopics();

  expect(server.topicsByToken).toEqual({ 'token-1': ['breaking', 'quakes'] });
});

test('a device without remote push records a failed sync', async () => {
  const { pushGateway, syncTopics } = setUpSync();
  jest.spyOn(pushGateway, 'register').mockRejectedValue(new Error('E_REGISTRATION_FAILED'));
  setAlertEnabled('quakes', true);

  await syncTopics();

  expect(usePushRegistrationStore.getState().hasSyncFailed).toBe(true);
});
