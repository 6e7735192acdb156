import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/test/factories';
import { FakeClock } from '@/test/fakeAdapters';
import { renderWithProviders } from '@/test/renderWithProviders';
import { startServices } from '@/test/signedInServices';

import { SignInScreen } from './SignInScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function submitEmail(email: string) {
  const clock = new FakeClock();
  const { services, server } = await startServices({ clock });
  server.on('POST /auth/code', () => undefined);
  await renderWithProviders(<SignInScreen />, services);
  await fireEvent.changeText(screen.getByLabelText('Email'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return { services, server, clock };
}

async function enterCode(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);
}

test('an invalid address is reported without a request', async () => {
  const { server } = await submitEmail('sam@');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('a pasted code signs in without a press', async () => {
  const { services, server } = await submitEmail(' Sam@Example.com ');
  server.on('POST /auth/token', () => ({ token: 'token', user: createUser() }));

  await enterCode('123 456');

  await waitFor(() => expect(services.auth.getState().status).toBe('signedIn'));
  expect(server.getRequests('POST /auth/token')).toMatchObject([
    { body: { email: 'sam@example.com', code: '123456' } },
  ]);
});

test('a wrong code is reported and cleared', async () => {
  const { server } = await submitEmail('sam@example.com');
  server.refuse('POST /auth/token', 422, { field_errors: { code: 'That code isn’t right.' } });

  await enterCode('111111');

  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a network error keeps the code', async () => {
  await submitEmail('sam@example.com');

  await enterCode('123456');

  expect(await screen.findByText(/can’t reach Loadstar/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

test('a locked address shows when to try again', async () => {
  const { server } = await submitEmail('sam@example.com');
  const message = 'Too many wrong codes. Try again in 15 minutes.';
  server.refuse('POST /auth/token', 429, { code: 'address_locked', message });

  await enterCode('111111');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { server, clock } = await submitEmail('sam@example.com');
  expect(await screen.findByText('You can ask for a new code in 30 s')).toBeOnTheScreen();

  clock.advanceBy(30_000);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

test('going back keeps the address for correction', async () => {
  await submitEmail('sam@example.com');

  await fireEvent.press(await screen.findByRole('button', { name: 'Use a different email' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});
