import { fireEvent, screen } from '@testing-library/react-native';

import type { DocumentPicker } from '@/adapters/documentPicker';
import { FakeDocumentPicker } from '@/test/FakeDocumentPicker';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { ImportScreen } from './ImportScreen';

jest.mock('expo-router', () => ({}));

async function chooseFile(documentPicker: DocumentPicker) {
  const { services, server } = await createSignedInServices({ adapters: { documentPicker } });
  server.on('GET /imports', () => []);
  await renderWithProviders(<ImportScreen displayUnit="kg" />, services);
  await fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

test('an oversized file is refused on the phone', async () => {
  const picker = new FakeDocumentPicker();
  const formPart = { uri: 'file:///video.mov', name: 'video.mov', type: 'video/quicktime' };
  picker.document = { name: formPart.name, sizeBytes: 25 * 1024 * 1024 + 1, formPart };

  await chooseFile(picker);

  expect(await screen.findByText(/over the 25 MB limit/)).toBeOnTheScreen();
});

test('cancelling the picker stays on the first step', async () => {
  await chooseFile(new FakeDocumentPicker());

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('a picker failure says what to do', async () => {
  const picker = new FakeDocumentPicker();
  jest.spyOn(picker, 'pickDocument').mockRejectedValue(new Error('Provider unavailable'));

  await chooseFile(picker);

  expect(await screen.findByText(/couldn’t open that file/)).toBeOnTheScreen();
});
