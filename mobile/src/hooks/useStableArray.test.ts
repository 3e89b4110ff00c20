import { renderHook } from '@testing-library/react-native';

import { useStableArray } from './useStableArray';

const INITIAL_ITEMS = ['first', 'second'];

test('useStableArray keeps its array when the elements are the same', () => {
  const { result, rerender } = renderHook(useStableArray, { initialProps: INITIAL_ITEMS });

  rerender([...INITIAL_ITEMS]);

  expect(result.current).toBe(INITIAL_ITEMS);
});

test.each([[['first']], [['second', 'first']]])(
  'useStableArray follows a change to %j',
  (items) => {
    const { result, rerender } = renderHook(useStableArray, { initialProps: INITIAL_ITEMS });

    rerender(items);

    expect(result.current).toBe(items);
  },
);
