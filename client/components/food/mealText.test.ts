import { EMPTY_ENTRY } from './editor/mealInput';
import { isNamedDifferently } from './mealText';

test.each([
  ['Potato chips', 'crisps', true],
  ['Egg', '2 eggs', false],
  ['Greek yogurt', 'yoghurt', false],
  ['Egg', null, false],
])('isNamedDifferently for %s from "%s" returns %s', (name, sourceText, expected) => {
  expect(isNamedDifferently({ ...EMPTY_ENTRY, name, source_text: sourceText })).toBe(expected);
});
