/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { MUSCLE_LABELS } from '@/constants/labels';

import { createBodyViews, findMuscleAt, positionViews } from './bodyFigure';

describe.each(['male', 'female'] as const)('the %s figure', (figure) => {
  const createViews = () => positionViews(createBodyViews(figure), 300, 240);

  it('draws every muscle', () => {
    const muscles = createViews().flatMap(({ parts }) => parts.map(({ muscle }) => muscle));

    expect(muscles).toEqual(expect.arrayContaining(Object.keys(MUSCLE_LABELS)));
  });

  it.each([
    { x: 68, y: 58, expected: 'chest' },
    { x: 62, y: 140, expected: 'quads' },
    { x: 215, y: 120, expected: 'glutes' },
    { x: 240, y: 195, expected: 'calves' },
    { x: 150, y: 10, expected: null },
  ])('finds $expected at $x, $y', ({ x, y, expected }) => {
    expect(findMuscleAt(createViews(), x, y)).toBe(expected);
  });
});
