import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/render';
import { RemoteImage } from './RemoteImage';

function failImage() {
  fireEvent(screen.getByLabelText('Harbour'), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

test('a missing url shows the fallback', async () => {
  await renderWithProviders(<RemoteImage url={null} />);

  expect(screen.getByTestId('image-fallback')).toBeOnTheScreen();
});

test('a failed image shows the fallback', async () => {
  await renderWithProviders(<RemoteImage url="https://example.com/1.webp" aria-label="Harbour" />);

  failImage();

  expect(screen.getByTestId('image-fallback')).toBeOnTheScreen();
});

test('a recycled row does not inherit the failure of its previous url', async () => {
  await renderWithProviders(<RemoteImage url="https://example.com/1.webp" aria-label="Harbour" />);
  failImage();

  await screen.rerenderAsync(<RemoteImage url="https://example.com/2.webp" aria-label="Harbour" />);

  expect(screen.getByLabelText('Harbour')).toBeOnTheScreen();
});

test('an image that failed offline is requested again on reconnect', async () => {
  onlineManager.setOnline(false);
  await renderWithProviders(<RemoteImage url="https://example.com/1.webp" aria-label="Harbour" />);
  failImage();

  act(() => onlineManager.setOnline(true));

  expect(screen.getByLabelText('Harbour')).toBeOnTheScreen();
});
