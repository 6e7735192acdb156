import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderWithProviders';

import { Button } from './Button';

async function countPresses(props: { loading?: boolean; disabled?: boolean }) {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" onPress={onPress} {...props} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onPress.mock.calls.length;
}

test('a press calls onPress', async () => {
  expect(await countPresses({})).toBe(1);
});

test('a loading button ignores presses', async () => {
  expect(await countPresses({ loading: true })).toBe(0);
});

test('a disabled button ignores presses', async () => {
  expect(await countPresses({ disabled: true })).toBe(0);
});
