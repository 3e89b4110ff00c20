import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/render';
import { EarthquakeSafetyScreen } from './EarthquakeSafetyScreen';

test('the call button dials 112', async () => {
  const { services } = await renderWithProviders(<EarthquakeSafetyScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Call 112' }));

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith('tel:112');
});

test('the screen says that alerts are no early warning', async () => {
  await renderWithProviders(<EarthquakeSafetyScreen />);

  expect(screen.getByText('Alerts are not an early warning')).toBeOnTheScreen();
});
