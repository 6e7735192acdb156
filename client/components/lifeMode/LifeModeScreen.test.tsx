import { fireEvent, screen } from '@testing-library/react-native';

import type { LifeModeResponse, ProposalRequest } from '@/api/generated';
import { createLifeMode, createPlan } from '@/test/factories';
import { createComparison, createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { LifeModeScreen } from './LifeModeScreen';

jest.mock('expo-router', () => ({ useRouter: () => ({}), useNavigation: jest.fn() }));
jest.mock('expo-router/react-navigation', () => ({
  ...jest.requireActual<object>('expo-router/react-navigation'),
  usePreventRemove: jest.fn(),
}));

async function renderScreen(lifeModes: LifeModeResponse[] = [], proposal = createProposal()) {
  const plan = createPlan({ life_modes: lifeModes });
  const { server, services } = await createSignedInServices({ plan });
  server.on('POST /proposals', () => proposal);
  await renderWithProviders(<LifeModeScreen />, services);

  return async function findProposedOperation() {
    await screen.findByText('Your call');
    return server.getRequests<ProposalRequest>('POST /proposals')[0]?.body.operations[0];
  };
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

it('proposes travel with its dates and equipment', async () => {
  const findProposedOperation = await renderScreen();
  await pressControl('radio', 'Tomorrow');
  await pressControl('radio', '1 week');
  await pressControl('radio', 'Home dumbbells');

  await pressControl('button', 'See my week');

  expect(await findProposedOperation()).toEqual({
    kind: 'start_life_mode',
    mode: 'travel',
    start_date: '2027-01-14',
    end_date: '2027-01-21',
    equipment: ['dumbbells'],
    is_full_rest: false,
  });
});

it('defaults illness to full rest', async () => {
  const findProposedOperation = await renderScreen();
  await pressControl('radio', 'Unwell');
  await pressControl('radio', '3 days');

  await pressControl('button', 'See my week');

  expect(await findProposedOperation()).toMatchObject({ is_full_rest: true, equipment: null });
});

it('shows a rest in place of each session under full rest', async () => {
  const { before } = createComparison();
  const after = { ...before, sessions: [], working_set_count: 0 };
  const comparison = createComparison({ after, changes: [] });
  await renderScreen([], createProposal({ scope: 'template', comparison }));
  await pressControl('radio', 'Unwell');
  await pressControl('radio', '3 days');

  await pressControl('button', 'See my week');

  expect(
    await screen.findByLabelText('Full body A: 13 sets · 44 min before, Rest after'),
  ).toBeOnTheScreen();
});

it('asks for a missing return date', async () => {
  await renderScreen();

  await pressControl('button', 'See my week');

  expect(await screen.findByText('Pick the day your usual plan comes back.')).toBeOnTheScreen();
});

it('asks which equipment a trip has', async () => {
  await renderScreen();
  await pressControl('radio', '3 days');

  await pressControl('button', 'See my week');

  expect(await screen.findByText('Choose the equipment you’ll have there.')).toBeOnTheScreen();
});

it.each([
  ['2027-01-12', 'Pick a return date after today.'],
  ['2027-01-13', 'Pick a return date after today.'],
  ['2027-01-14', 'Pick a return date after the day it starts.'],
  ['2027-04-14', 'Pick a return date within 90 days. You can extend it later.'],
])('refuses the return date %s for a start tomorrow', async (date, message) => {
  await renderScreen();
  await pressControl('radio', 'Tomorrow');
  await pressControl('button', /^Usual plan returns:/);
  await fireEvent.changeText(screen.getByLabelText('Usual plan returns calendar'), date);

  await pressControl('button', 'See my week');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('extends a running life mode from its return date', async () => {
  const findProposedOperation = await renderScreen([createLifeMode()]);
  await pressControl('radio', '+1 week');

  await pressControl('button', 'Review changes');

  expect(await findProposedOperation()).toMatchObject({ end_date: '2027-01-22' });
});

it('calls off a planned life mode', async () => {
  const findProposedOperation = await renderScreen([createLifeMode({ start_date: '2027-01-14' })]);

  await pressControl('button', 'Call it off');

  expect(await findProposedOperation()).toEqual({
    kind: 'end_life_mode',
    start_date: '2027-01-14',
  });
});

it('plans another life mode from the end of the last one', async () => {
  const findProposedOperation = await renderScreen([createLifeMode()]);
  await pressControl('button', 'Plan another');
  await pressControl('radio', 'Busy');
  await pressControl('radio', '1 week');

  await pressControl('button', 'See my week');

  expect(await findProposedOperation()).toEqual({
    kind: 'start_life_mode',
    mode: 'busy',
    start_date: '2027-01-15',
    end_date: '2027-01-22',
    equipment: null,
    is_full_rest: false,
  });
});

it('replaces the planned life mode that it edits', async () => {
  const planned = createLifeMode({ start_date: '2027-02-01', end_date: '2027-02-03' });
  const findProposedOperation = await renderScreen([createLifeMode(), planned]);
  await pressControl('button', 'Edit');
  await pressControl('radio', '1 week');

  await pressControl('button', 'Review changes');

  expect(await findProposedOperation()).toMatchObject({ replaced_start_date: '2027-02-01' });
});
