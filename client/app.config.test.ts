import createConfig from './app.config';
import devManifest from './dev/phone/app.json';

// Jest already compiles TypeScript imports.
jest.mock('tsx/cjs', () => ({}));

function setEnvironment(variables: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, 'http://api.example.com', 'https://'])(
  'a store build is refused when API_URL is %s',
  (apiUrl) => {
    setEnvironment({ APP_VARIANT: 'store', API_URL: apiUrl });

    expect(createConfig).toThrow('https URL in API_URL');
  },
);

test('a store build embeds API_URL', () => {
  setEnvironment({ APP_VARIANT: 'store', API_URL: 'https://api.example.com' });

  expect(createConfig().extra?.apiUrl).toBe('https://api.example.com');
});

// adapters/healthConnect.ts recognises the app's own records by this value.
test('the manifest that Metro serves has the development build’s package', () => {
  setEnvironment({ APP_VARIANT: 'development' });

  expect(devManifest.expo.android.package).toBe(createConfig().android?.package);
});

test('an unknown APP_VARIANT is refused', () => {
  setEnvironment({ APP_VARIANT: 'production' });

  expect(createConfig).toThrow('APP_VARIANT');
});

test.each([
  [undefined, false],
  ['./service-file', true],
])('with service files at %s, Crashlytics is configured: %s', (filePath, expected) => {
  setEnvironment({ GOOGLE_SERVICES_JSON: filePath, GOOGLE_SERVICES_PLIST: filePath });

  expect(createConfig().plugins?.includes('@react-native-firebase/crashlytics')).toBe(expected);
});

test('one service file without the other is refused', () => {
  setEnvironment({ GOOGLE_SERVICES_JSON: './service-file', GOOGLE_SERVICES_PLIST: undefined });

  expect(createConfig).toThrow('GOOGLE_SERVICES_PLIST');
});
