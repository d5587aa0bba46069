import extendConfig from '../../app.config';

function getPlugins(environment) {
  jest.replaceProperty(process, 'env', environment);
  return extendConfig({ config: { plugins: ['expo-camera'] } }).plugins;
}

afterEach(() => jest.restoreAllMocks());

test("a build without SENTRY_ORG omits Sentry's upload plugin", () => {
  expect(getPlugins({})).toEqual(['expo-camera']);
});

test("SENTRY_ORG and SENTRY_PROJECT add Sentry's upload plugin", () => {
  expect(getPlugins({ SENTRY_ORG: 'western-air', SENTRY_PROJECT: 'plenum' })).toEqual([
    'expo-camera',
    ['@sentry/react-native/expo', { organization: 'western-air', project: 'plenum' }],
  ]);
});

test('SENTRY_ORG without SENTRY_PROJECT is rejected', () => {
  expect(() => getPlugins({ SENTRY_ORG: 'western-air' })).toThrow('SENTRY_PROJECT is not set');
});
