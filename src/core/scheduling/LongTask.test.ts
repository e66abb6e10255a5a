import { LongTask, TaskCancelledError } from './LongTask';

const VALUES = [1, 2, 3, 4];
let nowMs;

/** Two calls use up one time slice. */
function simulateWork() {
  nowMs += 20;
}

beforeEach(() => {
  nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

test('map returns the results in order', async () => {
  expect(await new LongTask().map(VALUES, (value, index) => value * index)).toEqual([0, 2, 6, 12]);
});

test('a pending timer runs between two time slices', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);
  await new LongTask().forEach(VALUES, (value) => {
    simulateWork();
    events.push(value);
  });
  expect(events).toEqual([1, 2, 'timer', 3, 4]);
});

test('work that fits in one time slice does not yield', async () => {
  const onProgress = jest.fn();
  await new LongTask({ onProgress }).forEach(VALUES, () => {});
  expect(onProgress).not.toHaveBeenCalled();
});

test("a subtask scales its progress to its range of the parent's", async () => {
  const onProgress = jest.fn();
  await new LongTask({ onProgress }).createSubtask(0.5, 1).forEach(VALUES, simulateWork);
  expect(onProgress.mock.calls).toEqual([[0.75]]);
});

test("a subtask continues its parent's time slice", async () => {
  const onProgress = jest.fn();
  const task = new LongTask({ onProgress });
  await task.forEach([1, 2], simulateWork);
  await task.createSubtask(0.5, 1).yieldIfDue(0);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('an aborted signal stops the work at the end of the time slice', async () => {
  const controller = new AbortController();
  const visit = jest.fn(simulateWork);
  setTimeout(() => controller.abort(), 0);
  const result = new LongTask({ signal: controller.signal }).forEach(VALUES, visit);
  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(visit).toHaveBeenCalledTimes(2);
});
