import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { recordUsage } from '../src/usage/recordUsage';
import { startGlossaryServer } from './support/glossaryServer';
import { formatUtcDate, postUsage, readError } from './support/requests';

test('accepts a report with status 204 and sets no cookie', async (context) => {
  const server = await startGlossaryServer(context);
  const report = { date: formatUtcDate(-1), counts: { app_opened: 1000, items_added_by_file: 1 } };
  const response = await postUsage(server, report);
  assert.equal(response.status, 204);
  assert.equal(response.headers.get('set-cookie'), null);
  assert.deepEqual(server.reports, [report]);
});

const INVALID_FIELDS = {
  'an unknown event': { counts: { app_opened: 1, typed_word: 1 } },
  'a count over the limit': { counts: { app_opened: 1001 } },
  'a negative count': { counts: { app_opened: -1 } },
  'a fractional count': { counts: { app_opened: 1.5 } },
  'a count in a string': { counts: { app_opened: '1' } },
  'a date that does not exist': { date: '2027-02-30' },
  'a date in the far past': { date: '1970-01-01' },
  'a date in the far future': { date: '9999-12-31' },
  'an identifier': { deviceId: 'abc' },
};

for (const [name, fields] of Object.entries(INVALID_FIELDS)) {
  test(`refuses a report with ${name}`, async (context) => {
    const server = await startGlossaryServer(context);
    assert.equal(await readError(await postUsage(server, fields)), '400 invalidRequest');
    assert.deepEqual(server.reports, []);
  });
}

const DATE_CASES = [
  ['stores a 7-day-old report from UTC-12', '2027-03-02', '2027-03-10T11:59:00Z', 1],
  ['refuses a report one day older', '2027-03-01', '2027-03-10T00:00:00Z', 0],
  ["stores today's report from UTC+14", '2027-03-11', '2027-03-10T10:00:00Z', 1],
  ['refuses a report one day later', '2027-03-12', '2027-03-10T23:59:00Z', 0],
];

for (const [name, date, now, expectedReportCount] of DATE_CASES) {
  test(name, async () => {
    const addReport = mock.fn();
    await Promise.allSettled([recordUsage({ addReport }, { date, counts: {} }, new Date(now))]);
    assert.equal(addReport.mock.callCount(), expectedReportCount);
  });
}
