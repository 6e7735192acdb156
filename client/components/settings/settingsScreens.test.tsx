import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ComponentType } from 'react';

import type { ProfileResponse, ProposalRequest } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createLoggedSet, createPlan, createProfile } from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { BodyScreen } from './BodyScreen';
import { DietScreen } from './DietScreen';
import { EquipmentScreen } from './EquipmentScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-router', () => {
  const mockRouter = { back: jest.fn(), canGoBack: () => true, push: jest.fn() };
  return { router: mockRouter, useRouter: () => mockRouter, useNavigation: jest.fn() };
});
jest.mock('expo-router/react-navigation', () => ({
  ...jest.requireActual<object>('expo-router/react-navigation'),
  usePreventRemove: jest.fn(),
}));

const PROPOSAL = createProposal({ scope: 'template' });

beforeEach(() => {
  jest.mocked(router.back).mockClear();
});

async function renderScreen(
  SettingScreen: ComponentType<{ profile: ProfileResponse }>,
  profile = createProfile(),
) {
  const connectivity = new FakeConnectivity();
  const context = await createSignedInServices({ profile, adapters: { connectivity } });
  const { server, services } = context;
  server.on('POST /proposals', () => PROPOSAL);
  server.on(`POST /proposals/${PROPOSAL.id}/approve`, () => ({ ...PROPOSAL, status: 'approved' }));
  server.on('GET /plan', () => createPlan());
  server.on('GET /profile', () => profile);
  await renderWithProviders(<SettingScreen profile={profile} />, services);

  async function findProposedOperations() {
    await screen.findByText('Your call');
    return server.getRequests<ProposalRequest>('POST /proposals')[0]?.body.operations;
  }
  return { ...context, connectivity, findProposedOperations };
}

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

function isLeavingPrevented() {
  return jest.mocked(usePreventRemove).mock.lastCall?.[0];
}

describe('ScheduleScreen', () => {
  test('proposes the edited schedule', async () => {
    const { findProposedOperations } = await renderScreen(ScheduleScreen);
    await pressControl('checkbox', 'Tuesday');

    await pressControl('button', 'Review changes');

    expect(await findProposedOperations()).toEqual([
      { kind: 'change_schedule', weekdays: [0, 1, 2, 4], session_minutes: 45 },
    ]);
  });

  test('prevents leaving only while the edits differ from the profile', async () => {
    await renderScreen(ScheduleScreen);

    await pressControl('checkbox', 'Monday');
    expect(isLeavingPrevented()).toBe(true);

    await pressControl('checkbox', 'Monday');
    expect(isLeavingPrevented()).toBe(false);
  });

  test('returns to Settings without asking once the change is approved', async () => {
    await renderScreen(ScheduleScreen);
    await pressControl('radio', '4');
    await pressControl('button', 'Review changes');

    await pressControl('button', 'Approve');

    await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
    expect(isLeavingPrevented()).toBe(false);
  });

  test('says why it cannot save offline, and keeps the edits', async () => {
    const { connectivity } = await renderScreen(ScheduleScreen);
    await pressControl('radio', '4');

    await act(() => connectivity.setOnline(false));

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
  });
});

describe('EquipmentScreen', () => {
  test('an unedited bar keeps its exact weight', async () => {
    const profile = createProfile({ weight_unit: 'lb', bar_kg: 20 });
    const { findProposedOperations } = await renderScreen(EquipmentScreen, profile);
    await pressControl('checkbox', 'Bands');

    await pressControl('button', 'Review changes');

    expect(await findProposedOperations()).toMatchObject([{ bar_kg: 20 }]);
  });

  test('an out-of-range bar gets a message in the user’s unit', async () => {
    await renderScreen(EquipmentScreen, createProfile({ weight_unit: 'lb' }));
    await fireEvent.changeText(screen.getByLabelText('Bar weight'), '200');

    await pressControl('button', 'Review changes');

    expect(await screen.findByText('Enter a weight from 10 to 77 lb.')).toBeOnTheScreen();
  });
});

describe('BodyScreen', () => {
  test('the protein hint gives the current and the suggested target', async () => {
    const { account } = await renderScreen(BodyScreen);
    const maintenance = { kcal: 2600, protein_g: 228, carbs_g: 250, fat_g: 76 };
    const targets = { maintenance, periods: [], suggested_max_protein_g: 180 };

    await act(() => account.queryClient.setQueryData(queryKeys.nutritionTargets, targets));

    expect(await screen.findByText(/^Your target is 228 g\. 180 g is plenty/)).toBeOnTheScreen();
  });
});

describe('DietScreen', () => {
  test('saving returns to the screen that opened it', async () => {
    const { server } = await renderScreen(DietScreen);
    server.on('PATCH /profile', () => createProfile({ diet_type: 'vegan' }));
    await pressControl('radio', 'Vegan');

    await pressControl('button', 'Save');

    await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
  });
});

describe('SettingsScreen', () => {
  test('the weight unit changes through a proposal', async () => {
    const { findProposedOperations } = await renderScreen(SettingsScreen);

    await pressControl('radio', 'lb');

    expect(await findProposedOperations()).toEqual([{ kind: 'change_units', weight_unit: 'lb' }]);
  });

  test('the review of GLP-1 mode names its effect on protein', async () => {
    await renderScreen(SettingsScreen);

    await fireEvent.press(screen.getByRole('switch', { name: 'GLP-1 mode' }));

    await screen.findByText('Your call');
    expect(screen.getByText('Protein: 2 → 2.2 g per kg')).toBeOnTheScreen();
  });

  test('a height unit that fails to save says why and reverts', async () => {
    await renderScreen(SettingsScreen);

    await pressControl('radio', 'ft, in');

    expect(await screen.findByText(/can’t reach Loadstar/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: 'cm', checked: true })).toBeOnTheScreen();
  });

  test('signing out warns about unsynced changes', async () => {
    const { account } = await renderScreen(SettingsScreen);
    await act(() => account.outbox.saveSet(createLoggedSet()));

    await pressControl('button', /Sign out/);

    expect(screen.getByText(/1 training change hasn’t synced yet/)).toBeOnTheScreen();
  });
});
