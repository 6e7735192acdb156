import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/types';
import type { MealResponse, ParsedMealResponse, ParseMealRequest } from '@/api/generated';
import { getMergedMeals } from '@/api/meals';
import type { Account } from '@/auth/account';
import { createDeferred } from '@/test/createDeferred';
import { FakeCamera } from '@/test/FakeCamera';
import { FakeSpeechRecognition } from '@/test/FakeSpeechRecognition';
import { cacheNutrition, createFood, createFoodMeal, OAT_BAR } from '@/test/foodFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { createFoodItem, createItem, EMPTY_ENTRY, type MealItem } from '../editor/mealInput';
import { MealEntryScreen } from './MealEntryScreen';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useIsFocused: () => true,
  useNavigation: () => ({ isFocused: () => true }),
}));

const BARCODE = '042563008123';
const BAR_ALTERNATIVES = [{ entry: createFoodItem(OAT_BAR).entry, food: OAT_BAR }];
const ITEMS: Record<string, MealItem> = {
  egg: {
    ...createFoodItem(createFood()),
    alternatives: BAR_ALTERNATIVES,
  },
  bar: createFoodItem(OAT_BAR),
  flapjack: { ...createItem({ ...EMPTY_ENTRY, name: 'flapjack' }), alternatives: BAR_ALTERNATIVES },
  crate: createFoodItem({ ...OAT_BAR, portions: [{ label: 'crate', grams: 2000 }] }),
};

function parseWords({ text }: ParseMealRequest): ParsedMealResponse {
  const items = text.split(' ').map((name) => ITEMS[name] ?? createItem({ ...EMPTY_ENTRY, name }));
  return { items };
}

async function renderEntry(mode: string, adapters: Partial<Adapters> = {}, meals?: MealResponse[]) {
  const context = await createSignedInServices({ adapters });
  cacheNutrition(context.account, meals);
  context.server.on('POST /meals/parse', parseWords);
  await renderWithProviders(<MealEntryScreen initialMode={mode} />, context.services);
  return context;
}

async function typeMeal(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('What did you eat?'), text);
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function saveMeal(account: Account) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Undo' });
  return getMergedMeals(account).at(-1);
}

describe('text', () => {
  it('shows the total as the user types', async () => {
    await renderEntry('text');

    await typeMeal('egg bar');

    expect(await screen.findByLabelText(/^Total: 220 kcal/)).toBeOnTheScreen();
  });

  it('ignores the late response to an earlier text', async () => {
    const { server } = await renderEntry('text');
    const lateResponse = createDeferred<ParsedMealResponse>();
    server.on('POST /meals/parse', () => lateResponse.promise);
    await typeMeal('egg');
    await waitFor(() => expect(server.getRequests('POST /meals/parse')).toHaveLength(1));
    server.on('POST /meals/parse', parseWords);
    await typeMeal('bar');
    await screen.findByText('Oat bar');

    await act(async () => lateResponse.resolve(parseWords({ text: 'egg' })));

    expect(screen.getByLabelText(/^Total: 150 kcal/)).toBeOnTheScreen();
  });

  it('saves the latest text when Save comes before its parse', async () => {
    const { account } = await renderEntry('text');
    await typeMeal('egg');
    await screen.findByText('Egg');

    await typeMeal('egg bar');

    expect((await saveMeal(account))?.entries).toMatchObject([
      { name: 'Egg' },
      { name: 'Oat bar' },
    ]);
  });

  it('flags an unknown item and saves it uncounted', async () => {
    const { account } = await renderEntry('text');
    await typeMeal('egg zorblat');
    await screen.findByText('Not recognised. Tap to find it.');

    await saveMeal(account);

    expect(screen.getByText('Logged 70 kcal · 1 item not counted')).toBeOnTheScreen();
  });

  it('saves the alternative that the user picks', async () => {
    const { account } = await renderEntry('text');
    await typeMeal('egg');
    await pressButton(/^Egg/);

    await pressButton(/^Oat bar/);
    await pressButton('Done');

    expect((await saveMeal(account))?.entries).toMatchObject([{ name: 'Oat bar' }]);
  });

  it('offers the near matches of an unknown item', async () => {
    await renderEntry('text');
    await typeMeal('flapjack');
    await pressButton(/^flapjack/);

    await pressButton(/^Oat bar/);
    await pressButton('Done');

    expect(screen.getByLabelText(/^Total: 150 kcal/)).toBeOnTheScreen();
  });

  it('restores the text when a removal is undone', async () => {
    await renderEntry('text');
    await typeMeal('egg bar');
    await pressButton('Remove Egg');

    await pressButton('Undo');

    expect(await screen.findByLabelText(/^Total: 220 kcal/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('egg bar')).toBeOnTheScreen();
  });

  it('starts from a recent meal', async () => {
    await renderEntry('text', {}, [createFoodMeal(OAT_BAR)]);

    await pressButton(/^Oat bar/);

    expect(screen.getByLabelText(/^Total: 150 kcal/)).toBeOnTheScreen();
  });

  it('saves with macros pending when the server is unreachable', async () => {
    const { account, server } = await renderEntry('text');
    server.disconnect('POST /meals/parse');

    await typeMeal('egg');

    expect(await saveMeal(account)).toMatchObject({ text: 'egg', is_parse_pending: true });
  });

  it('parses the text once the server responds again', async () => {
    const { server } = await renderEntry('text');
    server.disconnect('POST /meals/parse');
    await typeMeal('egg');
    await screen.findByText('No connection');

    server.on('POST /meals/parse', parseWords);

    expect(await screen.findByText('Egg')).toBeOnTheScreen();
  });

  it('refuses an entry over 5,000 kcal and keeps the text', async () => {
    const { account } = await renderEntry('text');
    await typeMeal('crate');

    await pressButton('Save');

    expect(await screen.findByText(/over the 5,000 kcal limit/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('crate')).toBeOnTheScreen();
    expect(getMergedMeals(account)).toEqual([]);
  });

  it('restores the text after the screen was closed', async () => {
    await renderEntry('text');
    await typeMeal('egg');
    await screen.rerender(<></>);
    // The cached read is collected on a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve)));

    await screen.rerender(<MealEntryScreen initialMode="text" />);

    expect(await screen.findByDisplayValue('egg')).toBeOnTheScreen();
  });
});

describe('voice', () => {
  it('saves the live transcript as a voice meal', async () => {
    const speechRecognition = new FakeSpeechRecognition();
    const { account } = await renderEntry('voice', { speechRecognition });
    await screen.findByText('Listening…');

    await act(async () => speechRecognition.emitTranscript('egg bar'));

    expect(screen.getByText('egg bar')).toBeOnTheScreen();
    expect(await saveMeal(account)).toMatchObject({ method: 'voice', text: 'egg bar' });
  });

  it('is hidden when the microphone is denied', async () => {
    await renderEntry('voice', { speechRecognition: new FakeSpeechRecognition('denied') });

    await screen.findByLabelText('What did you eat?');

    expect(screen.queryByRole('radio', { name: 'Voice' })).toBeNull();
  });
});

describe('barcode', () => {
  async function scanBarcode(camera: FakeCamera) {
    await waitFor(() => expect(camera.previewProps).not.toBeNull());
    await act(async () => camera.emitBarcode(BARCODE));
  }

  it('falls back to text when the user denies the camera', async () => {
    const camera = new FakeCamera('undetermined');
    camera.promptResult = 'denied';

    await renderEntry('barcode', { camera });

    expect(await screen.findByLabelText('What did you eat?')).toBeOnTheScreen();
  });

  it('offers text after a miss', async () => {
    const camera = new FakeCamera();
    const { server } = await renderEntry('barcode', { camera });
    server.refuse(`GET /products/${BARCODE}`, 404);
    await scanBarcode(camera);

    await pressButton('Describe it');

    expect(screen.getByLabelText('What did you eat?')).toBeOnTheScreen();
  });

  it('keeps digits that have a bad check digit, and shows why', async () => {
    const { server } = await renderEntry('barcode');
    server.refuse('GET /products/042563008124', 422, { message: 'A digit is wrong.' });
    await pressButton('Type the digits');

    await fireEvent.changeText(screen.getByLabelText('Barcode digits'), '042563008124');
    await pressButton('Look it up');

    expect(await screen.findByText('A digit is wrong.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('042563008124')).toBeOnTheScreen();
  });

  it('finds a recently logged product when the server is unreachable', async () => {
    const camera = new FakeCamera();
    await renderEntry('barcode', { camera }, [createFoodMeal(OAT_BAR)]);

    await scanBarcode(camera);

    expect(await screen.findByRole('heading', { name: 'Oat bar' })).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const camera = new FakeCamera();
    await renderEntry('barcode', { camera });

    await pressButton('Turn the torch on');

    await waitFor(() => expect(camera.previewProps?.isTorchOn).toBe(true));
  });
});
