import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { DataEffects } from '../components/effects/DataEffects';
import { MIDNIGHT_DELAY_MS } from '../hooks/useRefetchTriggers';
import { buildDailyInfo, buildWeather } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

function renderToday(bodiesByPath: Record<string, object>) {
  return renderApp({ path: '/today', api: createFakeApi(bodiesByPath) });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T07:14:00Z') });
});

test('a forecast row is announced with its day, condition and range', async () => {
  const forecast = [{ date: '2027-06-30', minC: 22, maxC: 31, icon: 'rain' }];

  await renderToday({ '/weather': buildWeather({ forecast }) });

  expect(await screen.findByLabelText('Wednesday: Rain, from 22° to 31°')).toBeOnTheScreen();
});

test('an unknown weather icon has a neutral description', async () => {
  await renderToday({ '/weather': buildWeather({ icon: 'sandstorm' }) });

  expect(await screen.findByText('Weather')).toBeOnTheScreen();
});

test.each([
  ['05:59', 'Clear'],
  ['06:00', 'Sunny'],
  ['20:59', 'Sunny'],
  ['21:00', 'Clear'],
])('a clear sky at %s island time reads %s', async (time, expectedText) => {
  jest.setSystemTime(new Date(`2027-06-29T${time}:00+03:00`));

  await renderToday({ '/weather': buildWeather({ icon: 'clear' }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('weather from an earlier day shows its date', async () => {
  await renderToday({ '/weather': buildWeather({ date: '2027-06-28' }) });

  expect(await screen.findByText('As of 28 Jun')).toBeOnTheScreen();
});

test('name days from an earlier day show their date', async () => {
  await renderToday({ '/daily': buildDailyInfo({ date: '2027-06-28' }) });

  expect(await screen.findByText('NAME DAYS · 28 JUN')).toBeOnTheScreen();
});

test('a day without a word has no word section', async () => {
  await renderToday({ '/daily': buildDailyInfo({ nameDays: ['Petros'], word: '' }) });
  await screen.findByText('Petros');

  expect(screen.queryByText('WORD OF THE DAY')).not.toBeOnTheScreen();
});

test('the word is shared with its meaning and example', async () => {
  const dailyInfo = buildDailyInfo({
    word: 'νόνα',
    meaning: 'Grandmother',
    example: 'Ήρθε η νόνα.',
  });
  const { services } = await renderToday({ '/daily': dailyInfo });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Share this word' }));

  expect(services.shareSheet.share).toHaveBeenCalledWith({
    message: 'νόνα: Grandmother\nΉρθε η νόνα.',
  });
});

test('the day changes at island midnight while the screen is open', async () => {
  jest.setSystemTime(new Date('2027-06-29T20:59:50Z'));
  const api = createFakeApi({ '/daily': buildDailyInfo({ date: '2027-06-29', word: 'αμόντε' }) });
  await renderApp({ path: '/today', api, effects: <DataEffects /> });
  await screen.findByText('αμόντε');
  api.respond('/daily', buildDailyInfo({ date: '2027-06-30', word: 'νόνα' }));

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await act(() => jest.advanceTimersByTimeAsync(MIDNIGHT_DELAY_MS));

  expect(screen.getByRole('heading', { name: 'Wednesday, 30 June' })).toBeOnTheScreen();
  expect(await screen.findByText('νόνα')).toBeOnTheScreen();
});
