import { fireEvent, screen } from '@testing-library/react-native';

import type { ProfileResponse, ProposalRequest } from '@/api/generated';
import { createExercise, createProfile } from '@/test/factories';
import { createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';
import { KG_PER_LB } from '@/utils/weight';

import { LoadStepSheet } from './LoadStepSheet';

const EXERCISE_ID = createExercise().id;

async function renderSheet(profile: Partial<ProfileResponse>) {
  const { services, server } = await createSignedInServices({ profile: createProfile(profile) });
  server.on('POST /proposals', () => createProposal({ scope: 'template' }));
  await renderWithProviders(
    <LoadStepSheet exerciseId={EXERCISE_ID} visible onClose={jest.fn()} />,
    services,
  );
  return server;
}

test.each([
  ['10 lb', 10 * KG_PER_LB],
  ['Default', null],
])('"%s" proposes a step_kg of %s', async (name, stepKg) => {
  const server = await renderSheet({
    weight_unit: 'lb',
    step_kg_by_exercise: { [EXERCISE_ID]: KG_PER_LB },
  });

  await fireEvent.press(screen.getByRole('radio', { name }));
  await screen.findByText('Your call');

  expect(server.getRequests<ProposalRequest>('POST /proposals')[0]?.body.operations).toEqual([
    { kind: 'change_load_step', exercise_id: EXERCISE_ID, step_kg: stepKg },
  ]);
});

test('an uncommon current step is offered and selected', async () => {
  await renderSheet({ step_kg_by_exercise: { [EXERCISE_ID]: 7.5 } });

  expect(screen.getByRole('radio', { name: '7.5 kg' })).toBeChecked();
});
