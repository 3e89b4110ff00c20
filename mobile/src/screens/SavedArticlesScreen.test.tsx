import { fireEvent, screen } from '@testing-library/react-native';

import { saveArticle } from '../store/savedArticlesStore';
import { buildSavedArticle } from '../testing/builders';
import { renderApp } from '../testing/render';

async function openTwoSavedArticles() {
  await saveArticle(buildSavedArticle({ title: 'Older story', savedAt: '2027-06-27T07:00:00Z' }));
  await saveArticle(buildSavedArticle({ title: 'Newer story', savedAt: '2027-06-28T07:00:00Z' }));
  await renderApp({ path: '/saved' });
}

function deleteRow(title: string) {
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

function listTitles() {
  return screen.getAllByText(/er story$/).map((element) => element.props.children);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T07:12:00Z') }));
afterEach(() => jest.useRealTimers());

test('the empty state leads to the news', async () => {
  await renderApp({ path: '/saved' });

  fireEvent.press(await screen.findByRole('button', { name: 'Browse the news' }));

  expect(await screen.findByRole('heading', { name: 'News' })).toBeOnTheScreen();
});

test('the most recently saved article is first', async () => {
  await openTwoSavedArticles();

  expect(listTitles()).toEqual(['Newer story', 'Older story']);
});

test('a deleted article leaves the list', async () => {
  await openTwoSavedArticles();

  deleteRow('Older story');

  await screen.findByText('Article removed');
  expect(listTitles()).toEqual(['Newer story']);
});

test('Undo restores the article at its position', async () => {
  await openTwoSavedArticles();
  deleteRow('Older story');

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await screen.findByText('Older story');
  expect(listTitles()).toEqual(['Newer story', 'Older story']);
});
