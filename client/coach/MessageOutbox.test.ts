import { waitFor } from '@testing-library/react-native';

import type { SendMessageRequest } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { createExchange } from '@/test/coachFactories';
import { createUser } from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { FakeHttpError, type FakeServer } from '@/test/FakeServer';
import { restartApp, setUpOutbox } from '@/test/outboxSetup';
import { requireAccount } from '@/test/signedInServices';

import type { ThreadData } from './thread';

const ROUTE = 'POST /coach/messages';

async function setUpOffline() {
  const connectivity = new FakeConnectivity(false);
  const context = await setUpOutbox({ adapters: { connectivity } });
  context.server.on(ROUTE, createExchange);
  return { ...context, connectivity, messageOutbox: context.account.messageOutbox };
}

function listSentMessages(server: FakeServer) {
  return server.getRequests<SendMessageRequest>(ROUTE).map(({ body }) => body);
}

function listCachedBodies({ queryClient }: Account) {
  const thread = queryClient.getQueryData<ThreadData>(queryKeys.coachMessages);
  return thread?.pages[0]?.messages.map(({ body }) => body);
}

it('sends offline messages once each and in order on reconnect', async () => {
  const { connectivity, messageOutbox, server } = await setUpOffline();
  await messageOutbox.addMessage('first');
  await messageOutbox.addMessage('second');

  connectivity.setOnline(true);

  await waitFor(() => expect(messageOutbox.queue.getState()).toEqual([]));
  expect(listSentMessages(server)).toMatchObject([{ body: 'first' }, { body: 'second' }]);
});

it('keeps a queued message through a restart', async () => {
  const { messageOutbox, services } = await setUpOffline();
  await messageOutbox.addMessage('first');
  // A killed app sends nothing, but this one would when the restarted app comes online.
  messageOutbox.stop();

  const { account } = await restartApp(services);

  expect(account.messageOutbox.queue.getState()).toMatchObject([{ body: 'first' }]);
});

it('syncs the logged sets before it sends a message', async () => {
  const { messageOutbox, outbox, server, set } = await setUpOffline();
  let syncCountAtSend = 0;
  server.on<SendMessageRequest>(ROUTE, (request) => {
    syncCountAtSend = server.getRequests('POST /sync').length;
    return createExchange(request);
  });
  await messageOutbox.addMessage('How did I do?');
  await outbox.saveSet(set);

  await messageOutbox.flush();

  expect(syncCountAtSend).toBe(1);
});

it('repeats the id after a lost response, so the server answers once', async () => {
  const { messageOutbox, server } = await setUpOffline();
  await messageOutbox.addMessage('first');
  server.disconnect(ROUTE);
  await messageOutbox.flush();

  server.on(ROUTE, createExchange);
  await messageOutbox.flush();

  const [firstAttempt, secondAttempt] = listSentMessages(server);
  expect(secondAttempt).toEqual(firstAttempt);
});

it('holds later messages back while an earlier one can still succeed', async () => {
  const { messageOutbox, server } = await setUpOffline();
  server.refuse(ROUTE, 503);
  await messageOutbox.addMessage('first');
  await messageOutbox.addMessage('second');

  await messageOutbox.flush();

  expect(listSentMessages(server)).toMatchObject([{ body: 'first' }]);
});

it('keeps a refused message with its reason and sends the next', async () => {
  const { messageOutbox, server } = await setUpOffline();
  server.on<SendMessageRequest>(ROUTE, (request) => {
    if (request.body === 'second') return createExchange(request);
    throw new FakeHttpError(422, { field_errors: { body: 'Try typing it again.' } });
  });
  await messageOutbox.addMessage('first');
  await messageOutbox.addMessage('second');

  await messageOutbox.flush();

  expect(messageOutbox.queue.getState()).toMatchObject([
    { body: 'first', refusal: 'Try typing it again.' },
  ]);
});

it('stores the exchange in the cache that a restart reads', async () => {
  const { messageOutbox, services } = await setUpOffline();
  await messageOutbox.addMessage('first');
  await messageOutbox.flush();

  const { account } = await restartApp(services);

  expect(listCachedBodies(account)).toEqual(['Reply to first', 'first']);
});

it('does not give a queued message to another account', async () => {
  const { messageOutbox, services } = await setUpOffline();
  await messageOutbox.addMessage('first');

  await services.auth.signIn({ token: 'other-token', user: createUser() });

  expect(requireAccount(services).messageOutbox.queue.getState()).toEqual([]);
});
