import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import { createExercise, createPlan, createProfile, createSession } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';
import { KG_PER_LB } from '@/utils/weight';

import { OnboardingScreen } from './OnboardingScreen';

async function renderOnboarding(options: Parameters<typeof createSignedInServices>[0] = {}) {
  const context = await createSignedInServices({ profile: null, ...options });
  context.account.queryClient.removeQueries({ queryKey: queryKeys.plan });
  context.server.on('POST /onboarding/preview', () => ({
    sessions: [createSession()],
    notices: ['Nothing to row with.'],
  }));
  context.server.on('POST /onboarding', () => createProfile());
  context.server.on('GET /plan', () => createPlan());
  await renderWithProviders(<OnboardingScreen />, context.services);
  return context;
}

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function advanceToBodyStep() {
  await pressControl('radio', 'Female');
  await fillField('Birth year', '1994');
  await pressControl('button', 'Continue');
  await pressControl('radio', 'cm');
  await pressControl('radio', 'lb');
}

async function advanceToScheduleStep() {
  await advanceToBodyStep();
  await fillField('Your height', '170');
  await fillField('Your weight', '150,5');
  await pressControl('button', 'Continue');
  await pressControl('radio', /Intermediate/);
  await pressControl('button', 'Continue');
}

async function advanceToAvoidStep() {
  await advanceToScheduleStep();
  await pressControl('button', 'Continue');
  await pressControl('radio', 'Home dumbbells');
  await pressControl('button', 'Continue');
}

async function advanceToPreview() {
  await advanceToAvoidStep();
  await pressControl('button', 'Continue');
  await pressControl('button', 'Build my week');
  await screen.findByText('Full body A');
}

test('an invalid answer stays in its field with a message', async () => {
  await renderOnboarding();
  await fillField('Birth year', '2020');

  await pressControl('button', 'Continue');

  expect(await screen.findByText('Loadstar is for ages 13 and up.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('2020');
});

test('switching the weight unit converts what was typed', async () => {
  await renderOnboarding();
  await advanceToBodyStep();
  await fillField('Your weight', '233');

  await pressControl('radio', 'kg');
  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('105.69');

  await pressControl('radio', 'lb');
  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('233');
});

test('switching the height unit converts what was typed', async () => {
  await renderOnboarding();
  await advanceToBodyStep();
  await fillField('Your height', '178');

  await pressControl('radio', 'ft, in');

  expect(screen.getByLabelText('Feet')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('Inches')).toHaveDisplayValue('10');
});

test('a range message follows the selected unit', async () => {
  await renderOnboarding();
  await advanceToBodyStep();
  await pressControl('button', 'Continue');
  await screen.findByText('Enter a weight from 67 to 661 lb.');

  await pressControl('radio', 'kg');

  expect(await screen.findByText('Enter a weight from 30 to 300 kg.')).toBeOnTheScreen();
});

test.each([
  ['2', 'Mon Thu'],
  ['4', 'Mon Tue Thu Fri'],
  ['5', 'Mon Tue Thu Fri Sat'],
  ['6', 'Mon Tue Wed Thu Fri Sat'],
])('%s days a week selects %s', async (dayCount, expectedDays) => {
  await renderOnboarding();
  await advanceToScheduleStep();

  await pressControl('radio', dayCount);

  const days = screen.getAllByRole('checkbox', { checked: true });
  const labels = days.map((day) => String(day.props.accessibilityLabel).slice(0, 3));
  expect(labels.join(' ')).toBe(expectedDays);
});

test('going back keeps the earlier answers', async () => {
  await renderOnboarding();
  await advanceToBodyStep();

  await pressControl('button', 'Back');

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1994');
});

test('a restart resumes at the same step with what was typed', async () => {
  const { services } = await renderOnboarding();
  await advanceToBodyStep();
  await fillField('Your height', '17');
  await screen.unmount();

  await renderOnboarding({
    adapters: { storage: services.storage, secureStore: services.secureStore },
  });

  expect(await screen.findByLabelText('Your height')).toHaveDisplayValue('17');
});

test('no more than 30 movements can be left out', async () => {
  const exercises = Array.from({ length: 31 }, (_, index) =>
    createExercise({ id: `curl_${index}`, name: `Curl ${index + 10}` }),
  );
  await renderOnboarding({ exercises });
  await advanceToAvoidStep();

  for (const { name } of exercises.slice(0, 30)) {
    await fillField('Search exercises', name);
    await pressControl('checkbox', new RegExp(name));
  }
  await fillField('Search exercises', 'Curl 40');

  expect(screen.getByRole('checkbox', { name: /Curl 40/ })).toBeDisabled();
});

test('the preview shows what the equipment cannot train', async () => {
  await renderOnboarding();

  await advanceToPreview();

  expect(screen.getByText('Nothing to row with.')).toBeOnTheScreen();
});

test('the preview tells an adult about GLP-1 mode', async () => {
  await renderOnboarding();

  await advanceToPreview();

  expect(screen.getByText(/turn on GLP-1 mode in Settings/)).toBeOnTheScreen();
});

test('"Start training" sends the answers in metric units', async () => {
  const { server } = await renderOnboarding();
  await advanceToPreview();

  await pressControl('button', 'Start training');

  await waitFor(() => expect(server.getRequests('GET /plan')).toHaveLength(1));
  expect(server.getRequests('POST /onboarding')[0]?.body).toMatchObject({
    bodyweight_kg: 150.5 * KG_PER_LB,
    weight_unit: 'lb',
    weekdays: [0, 2, 4],
    equipment: ['dumbbells'],
  });
});

test('already_onboarded completes onboarding with the plan cached', async () => {
  const { account, server } = await renderOnboarding();
  server.refuse('POST /onboarding', 409, { code: 'already_onboarded' });
  server.on('GET /profile', () => createProfile());
  await advanceToPreview();

  await pressControl('button', 'Start training');

  const { queryClient } = account;
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.profile)).toEqual(createProfile()));
  expect(queryClient.getQueryData(queryKeys.plan)).toBeDefined();
});

test('a failed start says why and can be retried', async () => {
  const { server } = await renderOnboarding();
  server.disconnect('POST /onboarding');
  await advanceToPreview();

  await pressControl('button', 'Start training');

  expect(await screen.findByText(/can’t reach Loadstar/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start training' })).toBeEnabled();
});
