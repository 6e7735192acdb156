import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderWithProviders';

import { ConfirmDialog } from './ConfirmDialog';

async function renderDialog({ loading = false } = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithProviders(
    <ConfirmDialog
      visible
      title="Delete set?"
      message="It leaves your history."
      confirmLabel="Delete"
      loading={loading}
      {...handlers}
    />,
  );
  return handlers;
}

function pressBackButton() {
  const [modal] = screen.container.queryAll((element) => element.type === 'Modal');
  if (!modal) throw new Error('No Modal is rendered.');
  return fireEvent(modal, 'requestClose');
}

test('the confirm button calls onConfirm', async () => {
  const { onConfirm } = await renderDialog();

  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('the Android back button cancels', async () => {
  const { onCancel } = await renderDialog();

  await pressBackButton();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the Android back button is ignored while loading', async () => {
  const { onCancel } = await renderDialog({ loading: true });

  await pressBackButton();

  expect(onCancel).not.toHaveBeenCalled();
});
