import { createFood, OAT_BAR } from '@/test/foodFactories';

import {
  correctItem,
  createFoodItem,
  createMealContent,
  EMPTY_ENTRY,
  replaceItem,
} from './mealInput';

const egg = createFoodItem(createFood());
const bar = createFoodItem(OAT_BAR);
const parsedEgg = { ...egg, entry: { ...egg.entry, source_text: 'egg' } };

test('removing a parsed item keeps the others and clears the text', () => {
  const input = replaceItem({ items: [], text: 'egg, bar' }, [egg, bar], 0, null);

  expect(input).toEqual({ items: [bar], text: '' });
});

test('changing an earlier item keeps the text', () => {
  const input = replaceItem({ items: [egg], text: 'bar' }, [bar], 0, bar);

  expect(input).toEqual({ items: [bar], text: 'bar' });
});

test('a correction is recorded against the typed words', () => {
  expect(correctItem(parsedEgg, bar).entry).toMatchObject({
    name: 'Oat bar',
    source_text: 'egg',
    is_corrected: true,
  });
});

test('a corrected item offers its previous match', () => {
  expect(correctItem(parsedEgg, bar).alternatives).toMatchObject([{ food: { name: 'Egg' } }]);
});

test('a replacement food keeps a weight that was entered in grams', () => {
  const replacedEntry = { ...egg.entry, grams: 85, portion_label: null };

  expect(createFoodItem(OAT_BAR, replacedEntry).entry.grams).toBe(85);
});

test('a replacement food keeps the count of an unmatched entry', () => {
  const replacedEntry = { ...EMPTY_ENTRY, name: 'zorblats', quantity: 2 };

  expect(createFoodItem(OAT_BAR, replacedEntry).entry.grams).toBe(60);
});

test('a product’s entry is named with its brand', () => {
  const cola = createFood({ name: 'Cherry', brand: 'Coca-Cola' });

  expect(createFoodItem(cola).entry.name).toBe('Coca-Cola Cherry');
});

test('unparsed text is saved as pending beside the items', () => {
  expect(createMealContent({ items: [egg], text: 'toast ' }, null)).toEqual({
    entries: [egg.entry],
    text: 'toast',
    is_parse_pending: true,
  });
});
