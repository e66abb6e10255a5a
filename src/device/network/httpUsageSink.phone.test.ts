import { createHttpUsageSink } from './httpUsageSink';

const REPORT = { date: '2027-01-07', counts: { app_opened: 2 } };
const sink = createHttpUsageSink('https://api.example.com');

function mockStatus(status) {
  globalThis.fetch = jest.fn().mockResolvedValue({ status, text: async () => '' });
}

test('posts only the date and the counts, with no credentials', async () => {
  mockStatus(204);
  await sink.sendReport({ ...REPORT, id: 'local-record-id' });
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.com/v1/usage',
    expect.objectContaining({ body: JSON.stringify(REPORT), credentials: 'omit' }),
  );
});

test.each([200, 400, 429, 503])('status %d is not an acceptance', async (status) => {
  mockStatus(status);
  await expect(sink.sendReport(REPORT)).rejects.toThrow(`returned status ${status}`);
});

test('with no API URL it rejects', async () => {
  await expect(createHttpUsageSink(undefined).sendReport(REPORT)).rejects.toThrow(
    'EXPO_PUBLIC_API_URL is not set',
  );
});
