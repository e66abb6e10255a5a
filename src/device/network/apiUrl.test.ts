import { getApiUrl as getPhoneApiUrl } from './apiUrl';
import { getApiUrl as getWebApiUrl } from './apiUrl.web';

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  globalThis.window = { location: { origin: 'https://app.example.com' } };
});

test('both platforms use EXPO_PUBLIC_API_URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  expect(getPhoneApiUrl()).toBe('https://api.example.com');
  expect(getWebApiUrl()).toBe('https://api.example.com');
});

test('a phone has no default URL', () => {
  expect(getPhoneApiUrl()).toBeUndefined();
});

test('a browser uses its own origin if the variable is empty', () => {
  process.env.EXPO_PUBLIC_API_URL = '';
  expect(getWebApiUrl()).toBe('https://app.example.com');
});
