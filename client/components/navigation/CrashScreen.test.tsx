import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesProvider } from '@/context/ServicesContext';
import { startServices } from '@/test/signedInServices';

import { CrashScreen } from './CrashScreen';

async function renderScreen() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await startServices();
  const retry = jest.fn();
  await render(
    <ServicesProvider value={services}>
      <CrashScreen error={new Error('Could not draw porridge')} retry={retry} />
    </ServicesProvider>,
  );
  return { services, retry };
}

afterEach(() => jest.restoreAllMocks());

test('the error is reported without its message', async () => {
  const { services } = await renderScreen();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(
    new Error('Rendering failed: Error'),
  );
});

test('the button renders the app again', async () => {
  const { retry } = await renderScreen();

  await fireEvent.press(await screen.findByRole('button', { name: 'Reopen Loadstar' }));

  expect(retry).toHaveBeenCalled();
});
