import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { i18n } from '../i18n/i18n';
import { clockStore } from '../services/clock';
import { resetStores } from '../services/storage/persistedStore';
import { usePrefetchStore } from '../store/prefetchStore';
import { useToastStore } from '../store/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Jest has no layout engine, so FlashList is given the size of its viewport and rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

beforeEach(async () => {
  AppState.currentState = 'active';
  resetStores();
  useToastStore.setState(useToastStore.getInitialState());
  usePrefetchStore.setState(usePrefetchStore.getInitialState());
  clockStore.setState(clockStore.getInitialState());
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});
