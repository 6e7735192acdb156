import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DownloadError } from '@/adapters/fileSharing';
import { createUser } from '@/test/factories';
import { setUpOutbox } from '@/test/outboxSetup';
import { renderWithProviders } from '@/test/renderWithProviders';

import { ExportScreen } from './ExportScreen';

async function setUp() {
  const context = await setUpOutbox();
  context.server.on('GET /me', () => createUser());
  const { downloadFile, shareFile } = jest.mocked(context.services.fileSharing);
  const renderScreen = () => renderWithProviders(<ExportScreen />, context.services);
  return { ...context, downloadFile, shareFile, renderScreen };
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('the token is sent in a header, not in the URL', async () => {
  const { downloadFile, renderScreen } = await setUp();
  await renderScreen();

  await pressButton('Export');

  await screen.findByText('Your export is ready.');
  expect(downloadFile.mock.calls[0]?.[0]).toMatchObject({
    url: 'https://api.loadstar.test/me/export',
    headers: { Authorization: 'Bearer first-token' },
  });
});

test('sharing again reuses the download', async () => {
  const { downloadFile, shareFile, renderScreen } = await setUp();
  await renderScreen();
  await pressButton('Export');

  await pressButton('Share again');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(2));
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test.each([
  [null, /^Check your connection/],
  [429, /Try again in 15 minutes/],
  [500, /on our side/],
])('a download that fails with status %s shows its cause', async (status, expected) => {
  const { downloadFile, renderScreen } = await setUp();
  downloadFile.mockRejectedValue(new DownloadError(status));
  await renderScreen();

  await pressButton('Export');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('cancelling aborts the download', async () => {
  const { downloadFile, renderScreen } = await setUp();
  downloadFile.mockReturnValue(new Promise(() => {}));
  await renderScreen();
  await pressButton('Export');
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Export' });
  expect(downloadFile.mock.calls[0]?.[0].signal.aborted).toBe(true);
});

test('the screen names what has not synced', async () => {
  const { outbox, set, renderScreen } = await setUp();
  await outbox.saveSet(set);

  await renderScreen();

  expect(await screen.findByText(/^1 training change hasn’t synced yet/)).toBeOnTheScreen();
});
