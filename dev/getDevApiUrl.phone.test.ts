import { getDevApiUrl } from './getDevApiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.10:8081' } }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("the dev client defaults to Metro's host", () => {
  expect(getDevApiUrl()).toBe('http://192.0.2.10:8081');
});

test('EXPO_PUBLIC_API_URL takes precedence', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  expect(getDevApiUrl()).toBe('https://api.example.com');
});
