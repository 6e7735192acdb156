import { fireEvent, screen } from '@testing-library/react-native';

import type { UpkeepChange } from '@/api/generated';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { UpkeepReportCard } from './UpkeepReportCard';

const CHANGE: UpkeepChange = {
  kind: 'sets_added',
  title: 'Chest',
  details: ['Bench press in Full body A: 3 → 5 sets'],
  reason: 'It had 6 sets last week.',
  set_count_change: 2,
  muscle: 'chest',
  exercise_id: null,
};

async function renderReport(changes: UpkeepChange[]) {
  const { services } = await createSignedInServices();
  const report = {
    week_start: '2027-01-18',
    block_number: 1,
    week_in_block: 2,
    changes,
    notes: [],
  };
  await renderWithProviders(<UpkeepReportCard report={report} />, services);
}

it('lists a change with its reason', async () => {
  await renderReport([CHANGE]);

  expect(screen.getByText('+2 sets')).toBeOnTheScreen();
  expect(screen.getByText(CHANGE.reason)).toBeOnTheScreen();
});

it('expands a long report to every change', async () => {
  await renderReport(Array.from({ length: 6 }, () => CHANGE));

  await fireEvent.press(screen.getByRole('button', { name: 'See all 6 changes' }));

  expect(screen.getAllByText(CHANGE.title)).toHaveLength(6);
});

it('gives a reason that consecutive changes share once', async () => {
  await renderReport([CHANGE, { ...CHANGE, title: 'Back' }]);

  expect(screen.getAllByText(CHANGE.reason)).toHaveLength(1);
});
