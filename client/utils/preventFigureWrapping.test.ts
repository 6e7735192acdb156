import { preventFigureWrapping } from './preventFigureWrapping';

test.each([
  ['your first set, 57.5 kg × 5', 'your first set, 57.5\u00A0kg\u00A0×\u00A05'],
  ['Bench press: 3 → 5 sets', 'Bench press: 3\u00A0→\u00A05 sets'],
  ['Back squat → Front squat', 'Back squat → Front squat'],
])('joins only the figures of "%s"', (text, expected) => {
  expect(preventFigureWrapping(text)).toBe(expected);
});
