import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderWithProviders';

import { SegmentedControl } from './SegmentedControl';

function renderUnitControl(onChange = jest.fn()) {
  const options = [
    { value: 'kg', label: 'Kilograms' },
    { value: 'lb', label: 'Pounds' },
  ];
  return renderWithProviders(
    <SegmentedControl label="Units" options={options} value="kg" onChange={onChange} />,
  );
}

test('only the current value is checked', async () => {
  await renderUnitControl();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Kilograms');
});

test('pressing a segment reports its value', async () => {
  const onChange = jest.fn();
  await renderUnitControl(onChange);

  await fireEvent.press(screen.getByRole('radio', { name: 'Pounds' }));

  expect(onChange).toHaveBeenCalledWith('lb');
});
