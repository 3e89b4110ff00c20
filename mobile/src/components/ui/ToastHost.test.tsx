import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast } from '../../store/toastStore';
import { renderWithProviders } from '../../testing/render';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderWithProviders(<></>);
});

test('a toast disappears after 6 s', () => {
  act(() => showToast({ message: 'Saved' }));

  act(() => jest.advanceTimersByTime(5999));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a second toast is shown after the first', () => {
  act(() => showToast({ message: 'First' }));
  act(() => showToast({ message: 'Second' }));

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('Undo belongs to the latest toast with an action', () => {
  const undoSecond = jest.fn();
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: undoSecond } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(undoSecond).toHaveBeenCalledTimes(1);
});

test('pressing the action dismisses the toast', () => {
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});
