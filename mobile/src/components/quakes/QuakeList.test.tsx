import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { DEFAULT_QUAKE_FILTER } from '../../domain/quakes';
import { renderWithProviders } from '../../testing/render';
import { QuakeList } from './QuakeList';

test('a drag on the map cannot start a refresh', async () => {
  await renderWithProviders(
    <QuakeList
      quakes={[]}
      isStale={false}
      filter={DEFAULT_QUAKE_FILTER}
      onFilterChange={jest.fn()}
      onRefresh={jest.fn()}
    />,
  );

  fireEvent(screen.getByTestId('web-view'), 'touchStart');

  expect(screen.UNSAFE_getByType(RefreshControl).props.enabled).toBe(false);
});
