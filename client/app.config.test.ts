import createConfig from './app.config';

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

test('an unknown APP_VARIANT is refused', () => {
  setEnvironment({ APP_VARIANT: 'production' });

  expect(createConfig).toThrow('APP_VARIANT');
});
