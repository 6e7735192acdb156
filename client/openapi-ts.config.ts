import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: 'api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Without a default client, a call cannot omit the client that carries the account's token.
    { name: '@hey-api/sdk', client: false, validator: { response: true } },
    { name: 'zod', dates: { offset: true }, requests: false },
  ],
});
