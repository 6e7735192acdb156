import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/types';
import type { MessagePageResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createExchange, createMessage, createThread } from '@/test/coachFactories';
import { createDeferred } from '@/test/createDeferred';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { FakeNotifications } from '@/test/FakeNotifications';
import { FakeSpeechRecognition } from '@/test/FakeSpeechRecognition';
import { restartApp } from '@/test/outboxSetup';
import { createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { CoachScreen } from './CoachScreen';

jest.mock('expo-router', () => {
  const mockRouter = { push: jest.fn(), navigate: jest.fn() };
  return { useRouter: () => mockRouter, useIsFocused: () => true };
});

const SEND_ROUTE = 'POST /coach/messages';

const getField = () => screen.getByLabelText('Message your coach');
const getButton = (name: string) => screen.getByRole('button', { name });

async function renderScreen(page: Partial<MessagePageResponse>, adapters?: Partial<Adapters>) {
  const context = await createSignedInServices({ adapters });
  context.account.queryClient.setQueryData(queryKeys.coachMessages, createThread(page));
  context.server.on(SEND_ROUTE, createExchange);
  await renderWithProviders(<CoachScreen />, context.services);
  // GiftedChat renders nothing until it has a height.
  await fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 500 } },
  });
  return context;
}

async function sendMessage(body: string) {
  await fireEvent.changeText(getField(), body);
  await fireEvent.press(getButton('Send'));
}

it('sends a starter from the empty thread and shows the reply', async () => {
  await renderScreen({ starters: ['What’s today?'] });

  await fireEvent.press(screen.getByText('What’s today?'));

  expect(await screen.findByText('Reply to What’s today?')).toBeOnTheScreen();
});

it('sends a quick reply with the id of the message that offered it', async () => {
  const question = createMessage({ quick_replies: ['Knee', 'Shoulder'] });
  const { server } = await renderScreen({ messages: [question] });

  await fireEvent.press(getButton('Knee'));

  await screen.findByText('Reply to Knee');
  expect(server.getRequests(SEND_ROUTE)).toMatchObject([
    { body: { body: 'Knee', quick_reply_message_id: question.id } },
  ]);
});

it.each([
  ['pending', 1],
  ['approved', 0],
] as const)('a %s proposal shows %d quick replies', async (status, expectedCount) => {
  const proposal = createProposal({ status });

  await renderScreen({ messages: [createMessage({ proposal, quick_replies: ['Swap it'] })] });

  expect(screen.queryAllByRole('button', { name: 'Swap it' })).toHaveLength(expectedCount);
});

it('joins the parts of a prescription with no-break spaces', async () => {
  await renderScreen({ messages: [createMessage({ body: 'Do 4 × 5 at 215 lb.' })] });

  expect(screen.getByText(/^Do/).children).toEqual(['Do 4\u00A0×\u00A05 at 215\u00A0lb.']);
});

it('ignores a second tap on a quick reply that is being stored', async () => {
  const { account, services } = await renderScreen(
    { messages: [createMessage({ quick_replies: ['Knee'] })] },
    { connectivity: new FakeConnectivity(false) },
  );
  const write = createDeferred<void>();
  jest.spyOn(services.storage, 'setItem').mockReturnValue(write.promise);

  await fireEvent.press(getButton('Knee'));
  await fireEvent.press(getButton('Knee'));
  await act(async () => write.resolve());

  expect(account.messageOutbox.queue.getState()).toHaveLength(1);
});

it('ignores a second tap on a starter that is waiting to be sent', async () => {
  const { account } = await renderScreen(
    { messages: [createMessage()], starters: ['What’s today?'] },
    { connectivity: new FakeConnectivity(false) },
  );
  await fireEvent.press(getButton('What’s today?'));
  await screen.findByText(/^Offline/);

  await fireEvent.press(getButton('What’s today?'));

  expect(account.messageOutbox.queue.getState()).toHaveLength(1);
});

it('labels a message that is sent offline', async () => {
  await renderScreen({}, { connectivity: new FakeConnectivity(false) });

  await sendMessage('Drop lunges');

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

it('moves a refused message back to the composer for editing', async () => {
  const { account, server } = await renderScreen({});
  server.refuse(SEND_ROUTE, 422);
  await sendMessage('Drop lunges');

  await fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  await waitFor(() => expect(account.messageOutbox.queue.getState()).toEqual([]));
  expect(getField()).toHaveDisplayValue('Drop lunges');
});

it('sends the next message once a failing one is discarded', async () => {
  const { server } = await renderScreen({});
  server.refuse(SEND_ROUTE, 500);
  await sendMessage('first');
  await sendMessage('second');
  await fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  server.on(SEND_ROUTE, createExchange);

  const dialog = within(screen.getByLabelText('Discard this message?'));
  await fireEvent.press(dialog.getByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('Reply to second')).toBeOnTheScreen();
  expect(screen.queryByText('first')).toBeNull();
});

it('names the limit and disables Send above 2,000 characters', async () => {
  await renderScreen({});

  await fireEvent.changeText(getField(), 'a'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent(/2,000 characters/);
  expect(getButton('Send')).toBeDisabled();
});

it('keeps the draft through a restart', async () => {
  const { services } = await renderScreen({});
  await fireEvent.changeText(getField(), 'My knee');

  const { account } = await act(() => restartApp(services));

  expect(account.messageDraft.getState()).toBe('My knee');
});

it('keeps the text in the composer when the message cannot be stored', async () => {
  const { services } = await renderScreen({});
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await sendMessage('My knee');

  await screen.findByText(/couldn’t save/);
  expect(getField()).toHaveDisplayValue('My knee');
});

it('adds the live transcript to the typed text', async () => {
  const speechRecognition = new FakeSpeechRecognition();
  await renderScreen({}, { speechRecognition });
  await fireEvent.changeText(getField(), 'Today');
  await fireEvent.press(await screen.findByRole('button', { name: 'Dictate' }));
  await screen.findByText('Listening…');

  await act(() => speechRecognition.emitTranscript('only thirty'));
  await act(() => speechRecognition.emitTranscript('only 30 minutes'));

  expect(getField()).toHaveDisplayValue('Today only 30 minutes');
});

it('hides dictation once the microphone is denied', async () => {
  const speechRecognition = new FakeSpeechRecognition('undetermined');
  speechRecognition.promptResult = 'denied';
  await renderScreen({}, { speechRecognition });

  await fireEvent.press(await screen.findByRole('button', { name: 'Dictate' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull());
});

it('marks the thread read up to its newest message', async () => {
  const message = createMessage();
  const { server } = await renderScreen({ messages: [message], unread_count: 1 });

  await waitFor(() =>
    expect(server.getRequests('POST /coach/read')).toMatchObject([
      { body: { message_id: message.id } },
    ]),
  );
});

it('requests the notification permission only when the offer is accepted', async () => {
  const notifications = new FakeNotifications('undetermined');
  await renderScreen({ messages: [createMessage()] }, { notifications });
  const button = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(notifications.permission).toBe('undetermined');

  await fireEvent.press(button);

  await waitFor(() => expect(notifications.permission).toBe('granted'));
});
