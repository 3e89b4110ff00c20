/** @jest-environment ./src/testing/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/render';
import { IslandTimeNote } from './IslandTimeNote';

declare function setProcessTimeZone(timeZone: string): void;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T07:14:00Z') });
});

test('a device in Melbourne is told the time on the island', async () => {
  setProcessTimeZone('Australia/Melbourne');

  await renderWithProviders(<IslandTimeNote />);

  expect(screen.getByText('Times are island time, now 10:14')).toBeOnTheScreen();
});

test.each(['Europe/Athens', 'Europe/Helsinki'])('a device in %s has no note', async (timeZone) => {
  setProcessTimeZone(timeZone);

  await renderWithProviders(<IslandTimeNote />);

  expect(screen.queryByText(/island time/)).not.toBeOnTheScreen();
});
