import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '@/test/renderWithProviders';

import { Stepper } from './Stepper';

function WeightStepper({ initialValue, step = 2.5 }: { initialValue: number; step?: number }) {
  const [value, setValue] = useState<number | null>(initialValue);
  return (
    <Stepper
      label="weight"
      unit="kg"
      value={value}
      onChange={setValue}
      step={step}
      min={0}
      max={500}
    />
  );
}

const getInput = () => screen.getByLabelText('weight');
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('the increase button adds one step', async () => {
  await renderWithProviders(<WeightStepper initialValue={100} />);

  await pressButton('Increase weight');

  expect(getInput()).toHaveDisplayValue('102.5');
});

test('a step leaves no floating-point error', async () => {
  await renderWithProviders(<WeightStepper initialValue={0.2} step={0.1} />);

  await pressButton('Increase weight');

  expect(getInput()).toHaveDisplayValue('0.3');
});

test('the decrease button stops at min', async () => {
  await renderWithProviders(<WeightStepper initialValue={1} />);

  await pressButton('Decrease weight');

  expect(getInput()).toHaveDisplayValue('0');
});

test('a step continues from a value typed with a decimal comma', async () => {
  await renderWithProviders(<WeightStepper initialValue={100} />);

  await fireEvent.changeText(getInput(), '62,5');
  await pressButton('Increase weight');

  expect(getInput()).toHaveDisplayValue('65');
});

test.each(['62.', '62,50', '900', '6..2', ''])('typed text %j stays as typed', async (text) => {
  await renderWithProviders(<WeightStepper initialValue={100} />);

  await fireEvent.changeText(getInput(), text);

  expect(getInput()).toHaveDisplayValue(text);
});
