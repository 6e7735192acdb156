import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LoggedSetResponse } from '@/api/generated';
import { createLoggedSet, createProfile } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { SetEditorSheet } from './SetEditorSheet';

async function renderSheet(set: LoggedSetResponse, profile = createProfile()) {
  const { services, account } = await createSignedInServices({ profile });
  const onClose = jest.fn();
  await renderWithProviders(<SetEditorSheet set={set} onClose={onClose} />, services);
  return { services, onClose, getQueuedSet: () => account.outbox.getState().items[0]?.data };
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

it('keeps the exact weight when only the reps are corrected in lb', async () => {
  const profile = createProfile({ weight_unit: 'lb' });
  const { getQueuedSet } = await renderSheet(createLoggedSet({ kg: 102.5 }), profile);

  await pressButton('Increase Reps');
  await pressButton('Save set');

  await waitFor(() => expect(getQueuedSet()).toMatchObject({ kg: 102.5, reps: 6 }));
});

it('turns a failed attempt into a set with the target reps', async () => {
  const { getQueuedSet } = await renderSheet(createLoggedSet({ reps: 0, is_failed_attempt: true }));

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Couldn’t lift it' }));
  await pressButton('Save set');

  await waitFor(() => expect(getQueuedSet()).toMatchObject({ reps: 5, is_failed_attempt: false }));
});

it('restores a deleted set on undo', async () => {
  const { getQueuedSet } = await renderSheet(createLoggedSet());
  await pressButton('Delete set');
  await waitFor(() => expect(getQueuedSet()).toMatchObject({ is_deleted: true }));

  await pressButton('Undo');

  await waitFor(() => expect(getQueuedSet()).toMatchObject({ is_deleted: false }));
});

it('stays open with a message when the save fails', async () => {
  const { services, onClose } = await renderSheet(createLoggedSet());
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save set');

  expect(await screen.findByText(/Your phone couldn’t save that/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
