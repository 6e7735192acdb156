import { createPermissionSource } from './permission';

// Android's response after one refusal, and also after "Only this time" has expired.
const ASKABLE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { ...ASKABLE, canAskAgain: false };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function createSource(currentResponse: typeof ASKABLE) {
  return createPermissionSource(
    async () => currentResponse,
    async () => ASKABLE,
  );
}

it('can prompt again after a one-time grant has expired', async () => {
  expect(await createSource(ASKABLE).getPermission()).toBe('undetermined');
});

it('is denied when the system shows no more prompts', async () => {
  expect(await createSource(BLOCKED).getPermission()).toBe('denied');
});

it('stays denied after a refusal', async () => {
  const source = createSource(ASKABLE);

  await source.requestPermission();

  expect(await source.getPermission()).toBe('denied');
});

it('is granted in the settings after a refusal', async () => {
  const getResponse = jest.fn(async () => ASKABLE);
  const source = createPermissionSource(getResponse, async () => ASKABLE);
  await source.requestPermission();

  getResponse.mockResolvedValue(GRANTED);

  expect(await source.getPermission()).toBe('granted');
});

it('does not request a permission that is already granted', async () => {
  const requestResponse = jest.fn(async () => GRANTED);
  const source = createPermissionSource(async () => GRANTED, requestResponse);

  await source.requestPermission();

  expect(requestResponse).not.toHaveBeenCalled();
});
