import { getApiUrl } from './apiUrl.web';

globalThis.window = { location: { origin: 'https://app.example.com' } };

test.each([
  ['', 'https://app.example.com'],
  ['https://api.example.com', 'https://api.example.com'],
])('with EXPO_PUBLIC_API_URL=%j a browser uses %s', (configuredUrl, expectedUrl) => {
  process.env.EXPO_PUBLIC_API_URL = configuredUrl;
  expect(getApiUrl()).toBe(expectedUrl);
});
