import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { WeighInResponse, WeightUnit } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createWeighIn, getMergedWeighIns } from '@/api/weighIns';
import { createProfile } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';
import { KG_PER_LB } from '@/utils/weight';

import { WeighInsScreen } from './WeighInsScreen';

jest.mock('expo-router', () => ({ useRouter: () => ({ push: jest.fn() }) }));

const MONDAY = new Date('2027-01-11T07:00:00Z');

async function renderScreen(weighIns: WeighInResponse[] = [], unit: WeightUnit = 'kg') {
  const profile = createProfile({ weight_unit: unit, bodyweight_kg: 82 });
  const { services, account } = await createSignedInServices({ profile });
  account.queryClient.setQueryData(queryKeys.weighIns, weighIns);
  await renderWithProviders(<WeighInsScreen />, services);
  return { account, listWeighIns: () => getMergedWeighIns(account) };
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function enterWeight(text: string) {
  await pressButton('Weigh in');
  await fireEvent.changeText(screen.getByLabelText('Weight'), text);
}

it('stores pounds as unrounded kilograms', async () => {
  const { listWeighIns } = await renderScreen([], 'lb');

  await enterWeight('180,4');
  await pressButton('Save');

  await waitFor(() => expect(listWeighIns()).toMatchObject([{ kg: 180.4 * KG_PER_LB }]));
});

it.each(['', '29.9', '301', 'abc'])('refuses the weight "%s"', async (text) => {
  const { listWeighIns } = await renderScreen();

  await enterWeight(text);
  await pressButton('Save');

  expect(screen.getByText('Enter a weight from 30 to 300 kg.')).toBeOnTheScreen();
  expect(listWeighIns()).toEqual([]);
});

it('asks before saving a weight far from the previous one', async () => {
  const { listWeighIns } = await renderScreen([createWeighIn({ kg: 85 }, MONDAY)]);

  await enterWeight('58');
  await pressButton('Save');

  expect(screen.getByText('Is 58 kg right?')).toBeOnTheScreen();
  expect(listWeighIns()).toHaveLength(1);
});

it('compares the first weigh-in with the weight from onboarding', async () => {
  const { listWeighIns } = await renderScreen();

  await enterWeight('182');
  await pressButton('Save');

  expect(screen.getByText(/^You weighed 82 kg when you joined/)).toBeOnTheScreen();
  expect(listWeighIns()).toEqual([]);
});

it('removes a new weigh-in on Undo', async () => {
  const { listWeighIns } = await renderScreen();
  await enterWeight('81');
  await pressButton('Save');

  await pressButton('Undo');

  await waitFor(() => expect(listWeighIns()).toEqual([]));
});

it('restores an edited weigh-in on Undo', async () => {
  const { listWeighIns } = await renderScreen([createWeighIn({ kg: 81 }, MONDAY)]);
  await pressButton(/Mon 11 Jan/);
  await fireEvent.changeText(screen.getByLabelText('Weight'), '80');
  await pressButton('Save');

  await pressButton('Undo');

  await waitFor(() => expect(listWeighIns()).toMatchObject([{ kg: 81 }]));
});

it('saves a distant weight once it is confirmed', async () => {
  const { listWeighIns } = await renderScreen([createWeighIn({ kg: 85 }, MONDAY)]);
  await enterWeight('58');
  await pressButton('Save');

  await pressButton('Yes, that’s right');

  await waitFor(() => expect(listWeighIns()).toMatchObject([{ kg: 58 }, { kg: 85 }]));
});

it('does not compare a correction with the weight that it replaces', async () => {
  const { listWeighIns } = await renderScreen([createWeighIn({ kg: 58 }, MONDAY)]);

  await pressButton(/Mon 11 Jan/);
  await fireEvent.changeText(screen.getByLabelText('Weight'), '85');
  await pressButton('Save');

  await waitFor(() => expect(listWeighIns()).toMatchObject([{ kg: 85 }]));
});

it('back-dates a weigh-in', async () => {
  const { listWeighIns } = await renderScreen();

  await enterWeight('81');
  await fireEvent.press(screen.getByRole('radio', { name: 'Yesterday' }));
  await pressButton('Save');

  await waitFor(() => expect(listWeighIns()).toMatchObject([{ date: '2027-01-12' }]));
});

it('steps from the previous weigh-in', async () => {
  await renderScreen([createWeighIn({ kg: 81.4 }, MONDAY)]);

  await pressButton('Weigh in');
  await pressButton('Decrease weight');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('81.3');
});

it('makes an edited health sample a manual weigh-in', async () => {
  const sample = createWeighIn({ kg: 81, source: 'health', health_sample_id: 'A1' }, MONDAY);
  const { listWeighIns } = await renderScreen([sample]);

  await pressButton(/Mon 11 Jan/);
  await fireEvent.changeText(screen.getByLabelText('Weight'), '80');
  await pressButton('Save');

  await waitFor(() =>
    expect(listWeighIns()).toMatchObject([{ id: sample.id, kg: 80, source: 'manual' }]),
  );
});

it('marks a weigh-in that does not count for its day', async () => {
  await renderScreen([createWeighIn({ kg: 81 }, MONDAY), createWeighIn({ kg: 82 }, MONDAY)]);

  expect(screen.getByRole('button', { name: /Another one counts.*82 kg/ })).toBeOnTheScreen();
});

it('keeps the typed weight when storing it fails', async () => {
  const { account } = await renderScreen();
  jest.spyOn(account.outbox, 'saveWeighIn').mockRejectedValue(new Error('The disk is full.'));

  await enterWeight('81');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('81');
});
