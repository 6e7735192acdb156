import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderWithProviders';

import { NumberField } from './NumberField';

test.each([
  ['62,5', 62.5],
  ['', null],
])('typing %j reports %s', async (text, expected) => {
  const onChange = jest.fn();
  await renderWithProviders(<NumberField label="Weight" value={80} onChange={onChange} />);

  await fireEvent.changeText(screen.getByLabelText('Weight'), text);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('an error is shown as an alert', async () => {
  await renderWithProviders(
    <NumberField label="Weight" value={900} onChange={jest.fn()} error="Enter 30 to 300 kg" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 30 to 300 kg');
});

test('text that is not a number gets an error', async () => {
  await renderWithProviders(<NumberField label="Weight" value={null} onChange={jest.fn()} />);

  await fireEvent.changeText(screen.getByLabelText('Weight'), '1.2.3');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
});

test('the number pad has a Done button', async () => {
  await renderWithProviders(<NumberField label="Weight" value={80} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Weight')).toHaveProp('returnKeyType', 'done');
});
