import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { ManualClock } from '@tests/support/ManualClock';
import { createQueryClient } from './createQueryClient';

const READ_MILLIS = 10;

/** Observes a query on `reps` that reads the commit count and resolves `READ_MILLIS` later. */
function observeCommitCount() {
  const clock = new ManualClock();
  const subscribe = jest.fn();
  let commitCount = 0;
  const queryFn = jest.fn(() => {
    const snapshot = commitCount;
    return new Promise((resolve) => clock.setTimeout(() => resolve(snapshot), READ_MILLIS));
  });
  const observer = new QueryObserver(createQueryClient({ subscribe }), {
    queryKey: ['commitCount'],
    queryFn,
    meta: { tables: ['reps'] },
  });
  observer.subscribe(jest.fn());
  function commitWrite(tableName) {
    commitCount += 1;
    subscribe.mock.calls[0][0](new Set([tableName]));
  }
  return { clock, queryFn, commitWrite, getData: () => observer.getCurrentResult().data };
}

afterEach(() => onlineManager.setOnline(true));

it.each([
  ['reps', 1],
  ['athletes', 0],
])('after a commit to %s, a query on reps has seen %d commits', async (tableName, expected) => {
  const { clock, commitWrite, getData } = observeCommitCount();
  await clock.advanceTime(READ_MILLIS);
  commitWrite(tableName);
  await clock.advanceTime(READ_MILLIS);
  expect(getData()).toBe(expected);
});

it('repeats a first fetch that was in flight during a commit', async () => {
  const { clock, commitWrite, getData } = observeCommitCount();
  await clock.advanceTime(1);
  commitWrite('reps');
  await clock.advanceTime(2 * READ_MILLIS);
  expect(getData()).toBe(1);
});

it('answers a burst of commits with one more fetch', async () => {
  const { clock, commitWrite, queryFn } = observeCommitCount();
  for (let index = 0; index < 2000; index += 1) commitWrite('reps');
  await clock.advanceTime(10 * READ_MILLIS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('delivers results while commits arrive faster than reads finish', async () => {
  const { clock, commitWrite, getData } = observeCommitCount();
  for (let index = 0; index < 100; index += 1) {
    commitWrite('reps');
    await clock.advanceTime(1);
  }
  expect(getData()).toBeGreaterThanOrEqual(100 - 2 * READ_MILLIS);
});

it('fetches while the device is offline', async () => {
  onlineManager.setOnline(false);
  const { clock, getData } = observeCommitCount();
  await clock.advanceTime(READ_MILLIS);
  expect(getData()).toBe(0);
});
