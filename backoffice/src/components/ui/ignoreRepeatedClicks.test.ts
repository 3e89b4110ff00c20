import { expect, test, vi } from 'vitest';

import { ignoreRepeatedClicks } from './ignoreRepeatedClicks';

test.each([
  ['accepts a key press', 0, 1],
  ['accepts a single click', 1, 1],
  ['ignores the second click of a double click', 2, 0],
])('ignoreRepeatedClicks %s', (_description, clickCount, expectedCallCount) => {
  const onClick = vi.fn();

  ignoreRepeatedClicks(onClick)({ detail: clickCount });

  expect(onClick).toHaveBeenCalledTimes(expectedCallCount);
});
