const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.dinfa.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};
const RELEASE = { APP_VARIANT: 'release', ...RELEASE_SETTINGS };

function loadConfig(variables: object, command = 'prebuild') {
  jest.replaceProperty(process, 'env', variables);
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  // Babel binds EXPO_PUBLIC_ variables to the `process.env` object at import time.
  jest.resetModules();
  return jest.requireActual('../app.config').default();
}

afterEach(() => jest.restoreAllMocks());

it('gives a build without settings the development identifier', () => {
  expect(loadConfig({}, 'run:android').android.package).toBe('app.dinfa.dev');
});

it("gives a release the store's identifier", () => {
  expect(loadConfig(RELEASE).android.package).toBe('app.dinfa');
});

it.each(Object.keys(RELEASE_SETTINGS))('names %s when a release lacks it', (name) => {
  expect(() => loadConfig({ ...RELEASE, [name]: '' })).toThrow(`A release requires ${name}.`);
});

it("checks a native release build's bundle without APP_VARIANT", () => {
  expect(() => loadConfig({ NODE_ENV: 'production' }, 'export:embed')).toThrow(
    'EXPO_PUBLIC_API_URL',
  );
});

it('exports bundles without settings', () => {
  expect(() => loadConfig({ NODE_ENV: 'production' }, 'export')).not.toThrow();
});

it('refuses to export bundles with an http API address', () => {
  const variables = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://api.dinfa.example' };

  expect(() => loadConfig(variables, 'export')).toThrow('EXPO_PUBLIC_API_URL must be an https://');
});

it.each([
  ['APP_VARIANT', 'production'],
  ['BUILD_NUMBER', '1.2'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => loadConfig({ ...RELEASE, [name]: value })).toThrow(name);
});
