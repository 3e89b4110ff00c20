import { fireEventAsync, screen } from '@testing-library/react-native';

import { addDays } from '../domain/islandTime';
import { buildDailyInfo } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

const PAGE_SIZE = 100;
const ECCENTRIC = buildDailyInfo({ date: '2026-06-28', word: 'κουρλός', meaning: 'Eccentric' });
const GRANDMOTHER = buildDailyInfo({ date: '2026-06-27', word: 'νόνα', meaning: 'Grandmother' });

async function searchArchive(query: string, bodiesByPath: Record<string, object>) {
  await renderApp({ path: '/words', api: createFakeApi(bodiesByPath) });
  await fireEventAsync.changeText(screen.getByRole('searchbox'), query);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T07:14:00Z') });
});

test.each(['ΚΟΥΡΛΟΣ', 'eccentric'])(
  'searching for %s keeps only the matching word',
  async (query) => {
    await searchArchive(query, { '/daily/archive': [ECCENTRIC, GRANDMOTHER] });

    expect(await screen.findByText('κουρλός')).toBeOnTheScreen();
    expect(screen.queryByText('νόνα')).not.toBeOnTheScreen();
  },
);

test('a search finds a word on a page that was not loaded', async () => {
  const firstPage = Array.from({ length: PAGE_SIZE }, (_, index) =>
    buildDailyInfo({ date: addDays('2027-06-28', -index), word: `word ${index}` }),
  );

  await searchArchive('νονα', {
    '/daily/archive': ({ page }: { page: number }) => (page === 1 ? firstPage : [GRANDMOTHER]),
  });

  expect(await screen.findByText('Grandmother')).toBeOnTheScreen();
});

test('a search finds the word of the day', async () => {
  await searchArchive('νονα', { '/daily': { ...GRANDMOTHER, date: '2027-06-29' } });

  expect(await screen.findByText('Grandmother')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await searchArchive('ferry', { '/daily/archive': [ECCENTRIC] });

  expect(await screen.findByText('No words match')).toBeOnTheScreen();
});
