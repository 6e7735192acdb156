import { createExercise, createPausedExercise, createSession } from '@/test/factories';

import {
  listDateChoices,
  listEnergyChoices,
  listEquipmentChoices,
  listTimeChoices,
  type AdjustChoice,
} from './adjustChoices';

const TODAY = '2027-01-13';
const SQUAT = createExercise();
const CATALOGUE = new Map([[SQUAT.id, SQUAT]]);

function getLabels(choices: AdjustChoice[]): string[] {
  return choices.map(({ label }) => label);
}

test('offers only times below the estimate', () => {
  const choices = listTimeChoices(createSession({ estimated_minutes: 30 }));

  expect(getLabels(choices)).toEqual(['15 min', '20 min']);
});

test('each piece of equipment in use can be taken out of the available equipment', () => {
  const choices = listEquipmentChoices(createSession(), CATALOGUE, ['barbell', 'rack', 'bands']);

  expect(choices.map(({ operation }) => operation)).toEqual([
    { kind: 'limit_equipment', equipment: ['rack', 'bands'] },
    { kind: 'limit_equipment', equipment: ['barbell', 'bands'] },
  ]);
});

test('ignores the equipment of paused exercises', () => {
  const session = createSession({ exercises: [createPausedExercise()] });

  expect(listEquipmentChoices(session, CATALOGUE, ['barbell', 'rack'])).toEqual([]);
});

test('does not offer to lighten a session twice', () => {
  const choices = listEnergyChoices(createSession({ adjustments: ['low_energy'] }));

  expect(getLabels(choices)).toEqual(['Lighter week']);
});

test('offers the coming days that have no session, and skipping', () => {
  const session = createSession({ date: TODAY });
  const sessions = [
    session,
    ...['2027-01-15', '2027-01-18'].map((date) => createSession({ date })),
  ];

  const choices = listDateChoices(session, sessions, TODAY);

  expect(getLabels(choices)).toEqual(['Tomorrow', 'Sat', 'Sun', 'Tue', 'Skip it']);
});

test('a running session cannot be moved or skipped', () => {
  const session = createSession({ status: 'in_progress' });

  expect(listDateChoices(session, [session], TODAY)).toEqual([]);
});
