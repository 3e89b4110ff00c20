import { screen } from '@testing-library/react-native';

import type { Yacht } from '../../api/generated/models';
import { buildYacht } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { renderWithProviders } from '../../testing/render';
import { YachtsPanel } from './YachtsPanel';

async function renderYacht(overrides: Partial<Yacht>) {
  jest.useFakeTimers({ now: new Date('2027-06-29T10:00:00Z') });
  const api = createFakeApi({ '/yachts': [buildYacht(overrides)] });
  await renderWithProviders(<YachtsPanel />, { api });
}

test('a card gives the length, area, flag and last sighting', async () => {
  await renderYacht({ lengthM: 88, area: 'Assos', flag: 'Malta', seenAt: '2027-06-29T09:40:00Z' });

  expect(await screen.findByText('88 m')).toBeOnTheScreen();
  expect(screen.getByText('Assos · Malta')).toBeOnTheScreen();
  expect(screen.getByText('Seen 20 min ago')).toBeOnTheScreen();
});

test('a yacht seen exactly 24 hours ago is listed', async () => {
  await renderYacht({ name: 'Meltemi', seenAt: '2027-06-28T10:00:00Z' });

  expect(await screen.findByText('Meltemi')).toBeOnTheScreen();
});

test('a yacht seen more than 24 hours ago is not listed', async () => {
  await renderYacht({ seenAt: '2027-06-28T09:59:59Z' });

  expect(await screen.findByText('No superyachts right now')).toBeOnTheScreen();
});
