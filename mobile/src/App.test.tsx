import { renderAsync, screen } from '@testing-library/react-native';

import { App } from './App';
import { buildArticle } from './testing/builders';
import { createFakeServices } from './testing/createFakeServices';
import { createFakeApi } from './testing/fakeApi';

jest.mock('./theme/global.css', () => ({}));
jest.useFakeTimers();

test('a cold start draws Home from the cache while its request is unanswered', async () => {
  const api = createFakeApi({ '/articles': [buildArticle({ title: 'Waterfront reopens' })] });
  const services = createFakeServices({ apiClient: api.apiClient });
  await renderAsync(<App services={services} />);
  await screen.findByText('Waterfront reopens');
  await screen.unmountAsync();
  api.hang('/articles');

  await renderAsync(<App services={services} />);

  expect(await screen.findByText('Waterfront reopens')).toBeOnTheScreen();
});
