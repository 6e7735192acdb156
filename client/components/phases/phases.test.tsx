import { fireEvent, screen } from '@testing-library/react-native';

import type { PhaseSummary, SetupRequest, SetupResponse } from '@/api/generated';
import { getTargetsOn } from '@/api/nutritionTargets';
import { queryKeys } from '@/api/queryKeys';
import { createWeighIn } from '@/api/weighIns';
import { createProfile } from '@/test/factories';
import {
  createDailyTargets,
  createNutritionTargets,
  createPhaseSummary,
} from '@/test/phaseFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { PhaseBadge } from './PhaseBadge';
import { PhaseCard } from './PhaseCard';
import { getReportWeekNumber } from './phaseText';
import { PhaseSetupScreen } from './setup/PhaseSetupScreen';

jest.mock('expo-router', () => ({ useRouter: () => ({}) }));

const SETUP: SetupResponse = {
  required_weigh_in_count: 3,
  missing_weigh_in_count: 2,
  has_weighed_in_today: false,
  estimated_band: 'moderate',
  band_photo_id: null,
  band_bounds: { moderate_percent: 15, high_percent: 22 },
  recommendation: null,
};

async function createServicesWithPhase(overrides: Partial<PhaseSummary>) {
  const { server, services } = await createSignedInServices();
  const targets = createNutritionTargets({ phase: createPhaseSummary(overrides) });
  server.on('GET /nutrition/targets', () => targets);
  return services;
}

it.each([
  ['2026-03-01', 2600],
  ['2026-03-02', 2100],
  ['2026-03-08', 2100],
  ['2026-03-09', 2250],
])('gives %s a target of %i kcal', (date, expected) => {
  const periods = [
    { start_date: '2026-03-02', targets: createDailyTargets({ kcal: 2100 }) },
    { start_date: '2026-03-09', targets: createDailyTargets({ kcal: 2250 }) },
  ];

  expect(getTargetsOn(createNutritionTargets({ periods }), date).kcal).toBe(expected);
});

it('labels a rate from sparse weigh-ins as an early estimate', async () => {
  await renderWithProviders(
    <PhaseCard />,
    await createServicesWithPhase({ is_early_estimate: true }),
  );

  expect(await screen.findByText('Early estimate')).toBeOnTheScreen();
});

it('replaces the pace in the badge when the phase should end', async () => {
  const advice = { title: 'Time to end this cut', text: '', should_end: true };

  await renderWithProviders(<PhaseBadge />, await createServicesWithPhase({ advice }));

  expect(await screen.findByRole('link', { name: 'Cut · time to review' })).toBeOnTheScreen();
});

it('sends a waist in inches as centimetres', async () => {
  const profile = createProfile({ height_unit: 'ft_in' });
  const { server, services } = await createSignedInServices({ profile });
  server.on('POST /phases/preview', (body: SetupRequest) => ({
    ...SETUP,
    estimated_band: body.waist_cm === 101.6 ? 'high' : 'moderate',
  }));
  await renderWithProviders(<PhaseSetupScreen />, services);

  await fireEvent.changeText(await screen.findByLabelText('Waist (optional)'), '40');

  expect(await screen.findByRole('radio', { name: /^Higher/, checked: true })).toBeOnTheScreen();
});

it.each([
  ['2026-03-03', '2026-03-08', 1],
  ['2026-03-08', '2026-03-15', 1],
  ['2026-03-02', '2026-03-15', 2],
])('numbers the report of a phase from %s on %s as week %i', (startDate, date, expected) => {
  expect(getReportWeekNumber(startDate, date)).toBe(expected);
});

it('opens the weigh-in sheet on yesterday once today has a weigh-in', async () => {
  const { account, server, services } = await createSignedInServices();
  const weighIn = createWeighIn({ kg: 82 }, services.clock.now());
  account.queryClient.setQueryData(queryKeys.weighIns, [weighIn]);
  server.on('POST /phases/preview', () => ({ ...SETUP, has_weighed_in_today: true }));
  await renderWithProviders(<PhaseSetupScreen />, services);

  await fireEvent.press(await screen.findByRole('button', { name: 'Add an earlier weigh-in' }));

  expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
});
