import { resolveApiUrl } from '../../src/native/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.test:8081' } }));

function configureBuild({ isDevelopment, url }) {
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
  process.env.EXPO_PUBLIC_API_URL = url;
}

afterEach(() => jest.restoreAllMocks());

test("a development build defaults to Metro's host", () => {
  configureBuild({ isDevelopment: true, url: '' });

  expect(resolveApiUrl()).toBe('http://laptop.test:8000');
});

test('a release build uses the configured HTTPS URL', () => {
  configureBuild({ isDevelopment: false, url: 'https://api.plenum.test' });

  expect(resolveApiUrl()).toBe('https://api.plenum.test');
});

test.each(['', 'http://api.plenum.test'])('a release build rejects %j', (url) => {
  configureBuild({ isDevelopment: false, url });

  expect(resolveApiUrl).toThrow('requires an https:// URL');
});
