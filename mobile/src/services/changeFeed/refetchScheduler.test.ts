import { createRefetchScheduler } from './refetchScheduler';

function createScheduler({ random = 0.5, refetchDurationMs = 0 } = {}) {
  jest.spyOn(Math, 'random').mockReturnValue(random);
  const refetchTimes: number[] = [];
  const scheduler = createRefetchScheduler(() => {
    refetchTimes.push(Date.now());
    return new Promise((resolve) => setTimeout(resolve, refetchDurationMs));
  });
  return { scheduler, refetchTimes };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test.each([
  [0, 2000],
  [1, 3500],
])('with random value %d, a change is refetched after %d ms', async (random, expectedTime) => {
  const { scheduler, refetchTimes } = createScheduler({ random });

  scheduler.schedule('quakes');
  await jest.runAllTimersAsync();

  expect(refetchTimes).toEqual([expectedTime]);
});

test('a burst neither postpones the first refetch nor misses its last change', async () => {
  const { scheduler, refetchTimes } = createScheduler();

  for (let time = 0; time <= 2700; time += 100) {
    setTimeout(() => scheduler.schedule('quakes'), time);
  }
  await jest.runAllTimersAsync();

  expect(refetchTimes).toEqual([2750, 4700]);
});

test('a slow refetch finishes before the next one starts', async () => {
  const { scheduler, refetchTimes } = createScheduler({ refetchDurationMs: 9000 });

  scheduler.schedule('quakes');
  setTimeout(() => scheduler.schedule('quakes'), 3500);
  await jest.advanceTimersByTimeAsync(11_749);

  expect(refetchTimes).toEqual([2750]);
});

test('cancelAll drops scheduled refetches', async () => {
  const { scheduler, refetchTimes } = createScheduler();
  scheduler.schedule('quakes');

  scheduler.cancelAll();
  await jest.runAllTimersAsync();

  expect(refetchTimes).toEqual([]);
});
