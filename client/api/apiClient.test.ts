import { createFakeAdapters } from '@/test/fakeAdapters';
import { FakeServer } from '@/test/FakeServer';

import { createApiClient } from './apiClient';
import { getUser } from './generated';

function setUpClient() {
  const server = new FakeServer();
  const adapters = createFakeAdapters({ httpTransport: server.transport });
  return { server, client: createApiClient(adapters, { token: 'abc', onUnauthorized: jest.fn() }) };
}

test('a refusal rejects with the code, message and field errors of its body', async () => {
  const { server, client } = setUpClient();
  server.refuse('GET /me', 422, { code: 'bad', message: 'No.', field_errors: { kg: 'Too heavy' } });

  await expect(getUser({ client })).rejects.toMatchObject({
    status: 422,
    code: 'bad',
    message: 'No.',
    fieldErrors: { kg: 'Too heavy' },
    isNetworkError: false,
  });
});

test('an unreachable server rejects with a network error', async () => {
  const { client } = setUpClient();

  await expect(getUser({ client })).rejects.toMatchObject({ status: null, isNetworkError: true });
});
