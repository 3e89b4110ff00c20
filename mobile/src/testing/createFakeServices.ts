import type { Services } from '../services/Services';
import { createFakeApi } from './fakeApi';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { FakeCameraPlayer } from './FakeCameraPlayer';
import { createFakeChangeFeed } from './fakeChangeFeed';
import { createFakeImageStore } from './fakeImageStore';
import { createFakePush } from './fakePushGateway';
import { FakeWebView } from './FakeWebView';

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiClient: createFakeApi().apiClient,
    changeFeed: createFakeChangeFeed(),
    imageStore: createFakeImageStore(),
    WebView: FakeWebView,
    CameraPlayer: FakeCameraPlayer,
    audioPlayer: createFakeAudioPlayer(),
    shareSheet: { share: jest.fn().mockResolvedValue(undefined) },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    pushGateway: createFakePush().pushGateway,
    ...overrides,
  };
}
