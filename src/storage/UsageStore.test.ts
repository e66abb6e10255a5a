import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { openTestStores } from '../../test/support/stores';

let entries, stores, sink;

const setDay = (day) => jest.setSystemTime(new Date(2027, 0, day, 12));
const listSentDates = () => sink.sendReport.mock.calls.map(([report]) => report.date);
const countStoredDays = () => [...entries.keys()].filter((key) => key.startsWith('usage:')).length;

async function recordOnDays(...days) {
  for (const day of days) {
    setDay(day);
    await stores.usage.recordEvent('app_opened');
  }
}

async function sendOnDay(day) {
  setDay(day);
  await stores.usage.sendDueReports(sink);
}

beforeEach(async () => {
  jest.useFakeTimers();
  entries = new Map();
  stores = await openTestStores(createMemoryStore(entries));
  sink = { sendReport: jest.fn(async () => {}) };
});

test('sends one report of only a date and counts for each finished day', async () => {
  await recordOnDays(1, 1, 2, 3);
  await sendOnDay(3);
  expect(sink.sendReport.mock.calls).toEqual([
    [{ date: '2027-01-01', counts: { app_opened: 2 } }],
    [{ date: '2027-01-02', counts: { app_opened: 1 } }],
  ]);
});

test('does not send an accepted report again', async () => {
  await recordOnDays(1);
  await sendOnDay(2);
  await sendOnDay(3);
  expect(listSentDates()).toEqual(['2027-01-01']);
});

describe('after a refusal', () => {
  beforeEach(async () => {
    await recordOnDays(1);
    sink.sendReport.mockRejectedValueOnce(new Error('Status 503'));
    await sendOnDay(2);
  });

  test('does not retry on the same day, even after a restart', async () => {
    stores = await openTestStores(createMemoryStore(entries));
    await sendOnDay(2);
    expect(listSentDates()).toEqual(['2027-01-01']);
  });

  test('retries on the next day', async () => {
    await sendOnDay(3);
    expect(listSentDates()).toEqual(['2027-01-01', '2027-01-01']);
  });
});

test('keeps at most seven days', async () => {
  await recordOnDays(1, 2, 3, 4, 5, 6, 7, 8, 9, 10);
  expect(countStoredDays()).toBe(7);
});

test('does not send a day that is more than seven days old', async () => {
  await recordOnDays(1, 2);
  await sendOnDay(9);
  expect(listSentDates()).toEqual(['2027-01-02']);
});

test('switching it off deletes the unsent counts', async () => {
  await recordOnDays(1, 2);
  await stores.settings.updateSettings({ analyticsOn: false });
  await jest.runAllTimersAsync();
  expect(countStoredDays()).toBe(0);
});

test('counts nothing while it is off', async () => {
  await stores.settings.updateSettings({ analyticsOn: false });
  await recordOnDays(1);
  expect(countStoredDays()).toBe(0);
});
