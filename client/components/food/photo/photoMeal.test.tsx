import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Adapters } from '@/adapters/types';
import type { MealEstimateResponse } from '@/api/generated';
import { getMergedMeals } from '@/api/meals';
import { createFakeEntitlements, createMemorySettings } from '@/dev/fakeEntitlements';
import { FakeCamera } from '@/test/FakeCamera';
import { FakePhotos, PICTURE } from '@/test/FakePhotos';
import { cacheNutrition, createFood, createFoodMeal, OAT_BAR } from '@/test/foodFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { DraftMealCard } from '../DraftMealCard';
import { EditMealScreen } from '../editor/EditMealScreen';
import { MealEntryScreen } from '../entry/MealEntryScreen';

jest.mock('expo-router', () => ({
  router: { replace: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useIsFocused: () => true,
  useNavigation: () => ({ isFocused: () => true }),
}));
jest.mock('@/components/settings/UnsavedChangesDialog', () => ({
  UnsavedChangesDialog: () => null,
}));

const STORAGE_KEY = '7d1e4b52-90c3-4f6a-8b27-c5a1e0d94f33';
const ESTIMATE_ROUTE = `GET /media/${STORAGE_KEY}/meal-estimate`;
const PIZZA = createFood({ id: 'pizza', name: 'Pizza' });
const QUICHE = createFood({ id: 'quiche', name: 'Quiche' });
const ESTIMATE: MealEstimateResponse = {
  is_food: true,
  candidates: [PIZZA, QUICHE],
  is_confident: true,
  is_sample: false,
};

function createDraft(storageKey: string) {
  return createFoodMeal(PIZZA, {
    method: 'photo',
    status: 'draft',
    entries: [],
    photo_storage_key: storageKey,
  });
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

describe('capture', () => {
  async function renderEntry(adapters: Partial<Adapters>, initialMode?: string) {
    const context = await createSignedInServices({ adapters });
    cacheNutrition(context.account, [createFoodMeal(OAT_BAR)]);
    await renderWithProviders(<MealEntryScreen initialMode={initialMode} />, context.services);
    return context;
  }

  function createLapsedEntitlements() {
    return createFakeEntitlements(createMemorySettings({ entitlementStatus: 'inactive' }));
  }

  it('stores a draft with the photo, and opens it', async () => {
    const { account } = await renderEntry({});

    await pressButton('Choose from library');

    await waitFor(() => expect(router.replace).toHaveBeenCalled());
    expect(getMergedMeals(account).find(({ method }) => method === 'photo')).toMatchObject({
      status: 'draft',
      photo_storage_key: account.photoOutbox.queue.getState()[0]?.id,
    });
  });

  it('says so when the photo cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const photos = new FakePhotos();
    jest.spyOn(photos, 'savePhoto').mockRejectedValue(new Error('The disk is full.'));
    await renderEntry({ photos });

    await pressButton('Choose from library');

    expect(await screen.findByText('We couldn’t save that photo. Try again.')).toBeOnTheScreen();
  });

  it('looks up a barcode with no change of mode', async () => {
    const camera = new FakeCamera();
    await renderEntry({ camera });
    await waitFor(() => expect(camera.previewProps).not.toBeNull());

    await act(async () => camera.emitBarcode('042563008123'));

    expect(await screen.findByRole('heading', { name: 'Oat bar' })).toBeOnTheScreen();
  });

  it('does not scan when the user asked for Photo', async () => {
    const camera = new FakeCamera();
    await renderEntry({ camera }, 'photo');

    await waitFor(() => expect(camera.previewProps).not.toBeNull());

    expect(camera.previewProps?.onBarcode).toBeUndefined();
  });

  it('falls back to text when the camera is denied', async () => {
    await renderEntry({ camera: new FakeCamera('denied') }, 'photo');

    expect(await screen.findByLabelText('What did you eat?')).toBeOnTheScreen();
  });

  it('is locked without a subscription', async () => {
    await renderEntry({ entitlements: createLapsedEntitlements() }, 'photo');

    expect(await screen.findByText('Log a meal from a photo')).toBeOnTheScreen();
  });

  it('opens on Barcode without a subscription', async () => {
    await renderEntry({ entitlements: createLapsedEntitlements() });

    expect(await screen.findByRole('radio', { name: 'Barcode', checked: true })).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  /** A null `estimate` is a server without models. */
  async function renderDraft(estimate: Partial<MealEstimateResponse> | null) {
    const { account, server, services } = await createSignedInServices();
    const draft = createDraft(STORAGE_KEY);
    cacheNutrition(account, [draft]);
    if (estimate) server.on(ESTIMATE_ROUTE, () => ({ ...ESTIMATE, ...estimate }));
    else server.refuse(ESTIMATE_ROUTE, 503, { code: 'photo_models_unavailable' });
    await renderWithProviders(<EditMealScreen mealId={draft.id} />, services);
    return account;
  }

  it('preselects a confident estimate', async () => {
    await renderDraft({});

    expect(await screen.findByRole('radio', { name: 'Pizza' })).toBeChecked();
  });

  it('preselects nothing otherwise', async () => {
    await renderDraft({ is_confident: false });

    expect(await screen.findByRole('radio', { name: 'Pizza' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('replaces the dish with the picked candidate', async () => {
    const account = await renderDraft({});

    await fireEvent.press(await screen.findByRole('radio', { name: 'Quiche' }));
    await pressButton('Confirm');

    await waitFor(() =>
      expect(getMergedMeals(account)).toMatchObject([
        { status: 'saved', photo_storage_key: STORAGE_KEY, entries: [{ name: 'Quiche' }] },
      ]),
    );
  });

  it('does not offer Retake, which deletes the draft, once a meal is typed', async () => {
    await renderDraft(null);

    await fireEvent.changeText(await screen.findByLabelText('What did you eat?'), 'rice');

    expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
  });

  it.each([
    [false, 'Estimate'],
    [true, 'Sample'],
  ])('labels a result whose is_sample is %s as %s', async (isSample, label) => {
    await renderDraft({ is_sample: isSample });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('keeps the photo and opens text entry when the server has no models', async () => {
    await renderDraft(null);

    expect(await screen.findByLabelText('What did you eat?')).toHaveProp('autoFocus', true);
    expect(screen.getByRole('heading', { name: 'No photo estimates' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Your meal' })).toBeOnTheScreen();
  });
});

describe('the draft card', () => {
  it('restores a discarded draft without the unconfirmed estimate', async () => {
    const { account, server, services } = await createSignedInServices();
    const draft = createDraft(STORAGE_KEY);
    cacheNutrition(account, [draft]);
    server.on(ESTIMATE_ROUTE, () => ESTIMATE);
    await renderWithProviders(<DraftMealCard meal={draft} />, services);
    await screen.findByText('Pizza');

    await pressButton('Discard draft');
    await pressButton('Undo');

    await waitFor(() => expect(getMergedMeals(account)).toMatchObject([{ entries: [] }]));
  });
});

describe('a refused photo', () => {
  async function renderRefusedDraft() {
    const { account, server, services } = await createSignedInServices();
    server.refuse('POST /media', 422, { message: 'That photo is damaged.' });
    const photo = await account.photoOutbox.addPhoto(PICTURE, {
      purpose: 'meal',
      date: '2027-01-13',
    });
    await account.photoOutbox.flush();
    const draft = createDraft(photo.id);
    cacheNutrition(account, [draft]);
    await renderWithProviders(<EditMealScreen mealId={draft.id} />, services);
    return account;
  }

  it('shows the server’s reason', async () => {
    await renderRefusedDraft();

    expect(await screen.findByText('That photo is damaged.')).toBeOnTheScreen();
  });

  it('leaves the queue with its draft', async () => {
    const account = await renderRefusedDraft();

    await pressButton('Delete meal');

    await screen.findByText('Meal deleted');
    expect(account.photoOutbox.queue.getState()).toEqual([]);
  });
});
