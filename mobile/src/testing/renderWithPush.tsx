import { act, fireEvent, screen } from '@testing-library/react-native';

import { DataEffects } from '../components/effects/DataEffects';
import { NotificationEffects } from '../components/effects/NotificationEffects';
import type { Services } from '../services/Services';
import { mockAppState } from './appState';
import type { FakeApi } from './fakeApi';
import { createFakePush, type FakePush } from './fakePushGateway';
import { renderApp } from './render';

interface RenderWithPushOptions {
  path: string;
  api?: FakeApi;
  push?: FakePush;
}

interface AppWithPush extends FakePush {
  services: Services;
  /** Sends the app to the background, runs `whileAway`, and brings the app back. */
  leaveAndReturn: (whileAway?: () => void) => Promise<void>;
}

/** Advances the fake clock in steps, so that effects which start one another all finish. */
export async function flushEffects(): Promise<void> {
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
}

/** Renders the app with both syncs running, on a fake clock at 10:00 on Tuesday, 29 June 2027. */
export async function renderWithPush({
  path,
  api,
  push = createFakePush(),
}: RenderWithPushOptions): Promise<AppWithPush> {
  jest.useFakeTimers({ now: new Date('2027-06-29T10:00:00+03:00') });
  const setAppState = mockAppState();
  const { services } = await renderApp({
    path,
    api,
    services: { pushGateway: push.pushGateway },
    effects: (
      <>
        <DataEffects />
        <NotificationEffects />
      </>
    ),
  });
  await flushEffects();

  return {
    ...push,
    services,
    async leaveAndReturn(whileAway) {
      await setAppState('background');
      await flushEffects();
      whileAway?.();
      await setAppState('active');
      await flushEffects();
    },
  };
}

export async function pressAndFlush(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}
