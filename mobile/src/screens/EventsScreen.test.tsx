import { screen } from '@testing-library/react-native';

import { toggleEventCategory } from '../store/alertPreferencesStore';
import { buildEvent } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { pressAndFlush, renderWithPush } from '../testing/renderWithPush';

const EVENTS = [
  buildEvent({ title: 'Kantades', category: 'concert', startsAt: '2027-06-29T18:30:00Z' }),
  buildEvent({ title: 'Night run', category: 'sport', startsAt: '2027-06-29T21:30:00Z' }),
  buildEvent({ title: 'The Birds', category: 'theatre', startsAt: '2027-07-03T18:00:00Z' }),
];

function renderEvents(events = EVENTS) {
  return renderWithPush({ path: '/events', api: createFakeApi({ '/events': events }) });
}

function listVisibleTitles() {
  return EVENTS.map(({ title }) => title).filter((title) => screen.queryByText(title));
}

test('events are grouped by island day', async () => {
  await renderEvents();

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Events', 'TODAY', 'TOMORROW', 'SATURDAY, 3 JULY']);
});

test('a list whose events have all ended shows the empty state', async () => {
  await renderEvents([buildEvent({ startsAt: '2027-06-28T18:00:00Z' })]);

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

test('an all-day event shows no time', async () => {
  await renderEvents([
    buildEvent({ isAllDay: true, venue: 'Sami', startsAt: '2027-06-28T21:00:00Z' }),
  ]);

  expect(screen.getByText('All day · Sami')).toBeOnTheScreen();
});

test('a category chip filters the list', async () => {
  await renderEvents();

  await pressAndFlush('radio', 'Theatre');

  expect(listVisibleTitles()).toEqual(['The Birds']);
});

test('a category without events leads back to all events', async () => {
  await renderEvents();
  await pressAndFlush('radio', 'Festivals');

  await pressAndFlush('button', 'Show all events');

  expect(listVisibleTitles()).toHaveLength(3);
});

test('My categories shows the categories chosen in Settings', async () => {
  toggleEventCategory('sport');
  toggleEventCategory('theatre');
  await renderEvents();

  await pressAndFlush('switch', 'My categories');

  expect(listVisibleTitles()).toEqual(['Night run', 'The Birds']);
});

test('My categories replaces a selected chip that it excludes', async () => {
  toggleEventCategory('sport');
  await renderEvents();
  await pressAndFlush('radio', 'Concerts');

  await pressAndFlush('switch', 'My categories');

  expect(listVisibleTitles()).toEqual(['Night run']);
});

test('a category picked in the chooser filters the list and turns on its alerts', async () => {
  const { server } = await renderEvents();
  await pressAndFlush('switch', 'My categories');
  await pressAndFlush('button', 'Choose categories');

  await pressAndFlush('checkbox', 'Concerts');
  await pressAndFlush('button', 'Done');

  expect(listVisibleTitles()).toEqual(['Kantades']);
  expect(server.topicsByToken).toEqual({ 'token-1': ['events-concert'] });
});
