import { createAnswersResolver, createDefaultAnswers, type Answers } from './answers';

const CURRENT_YEAR = 2027;

const VALID_ANSWERS: Answers = {
  ...createDefaultAnswers('de-DE'),
  sex: 'female',
  birth_year: 1994,
  height_cm: 170,
  bodyweight_kg: 65,
  experience: 'new',
  equipment: ['dumbbells'],
};

async function validateAnswers(overrides: Partial<Answers>) {
  const resolve = createAnswersResolver(CURRENT_YEAR);
  const options = { fields: {}, shouldUseNativeValidation: false };
  return resolve({ ...VALID_ANSWERS, ...overrides }, undefined, options);
}

test.each([
  ['en-US', 'lb', 'ft_in'],
  ['en-GB', 'kg', 'ft_in'],
  ['de-DE', 'kg', 'cm'],
  ['zh-Hant-US', 'lb', 'ft_in'],
  ['en', 'kg', 'cm'],
])('locale %s defaults to %s and %s', (locale, weight_unit, height_unit) => {
  expect(createDefaultAnswers(locale)).toMatchObject({ weight_unit, height_unit });
});

test.each<[Partial<Answers>, string]>([
  [{ sex: null }, 'Choose one to continue.'],
  [{ birth_year: 2015 }, 'Loadstar is for ages 13 and up.'],
  [{ birth_year: 94 }, 'Enter the year you were born, like 1995.'],
  [{ birth_year: 2040 }, 'Enter the year you were born, like 1995.'],
  [{ height_cm: 99 }, 'Enter a height from 100 to 250 cm.'],
  [{ height_cm: 251, height_unit: 'ft_in' }, 'Enter a height from 3 ft 4 in to 8 ft 2 in.'],
  [{ bodyweight_kg: 301 }, 'Enter a weight from 30 to 300 kg.'],
  [{ bodyweight_kg: null, weight_unit: 'lb' }, 'Enter a weight from 67 to 661 lb.'],
  [{ weekdays: [0] }, 'Pick 2 to 6 days.'],
  [{ weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Pick 2 to 6 days.'],
  [{ session_minutes: 121 }, 'Enter 20 to 120 whole minutes.'],
  [{ session_minutes: 45.5 }, 'Enter 20 to 120 whole minutes.'],
  [{ equipment: null }, 'Choose what you have, or “No equipment”.'],
  [{ max_dumbbell_kg: 101 }, 'Enter a weight from 1 to 100 kg.'],
])('%j is refused with "%s"', async (overrides, message) => {
  const { errors } = await validateAnswers(overrides);

  expect(Object.values(errors).map((error) => error.message)).toEqual([message]);
});

test.each<Partial<Answers>>([
  { birth_year: 2014 },
  { bodyweight_kg: 30 },
  { session_minutes: 20 },
  { equipment: [] },
])('%j is accepted', async (overrides) => {
  expect((await validateAnswers(overrides)).errors).toEqual({});
});

test('the heaviest dumbbell is dropped when there are no dumbbells', async () => {
  const { values } = await validateAnswers({ equipment: ['bands'], max_dumbbell_kg: 999 });

  expect(values).toMatchObject({ max_dumbbell_kg: null });
});
