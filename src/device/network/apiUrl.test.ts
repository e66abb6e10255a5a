import { getApiUrl } from './apiUrl';

test('returns EXPO_PUBLIC_API_URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  expect(getApiUrl()).toBe('https://api.example.com');
});

test('a phone has no default URL', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(getApiUrl()).toBeUndefined();
});
