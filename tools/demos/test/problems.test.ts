import assert from 'node:assert/strict';
import { test } from 'node:test';

import { crossbar } from '../equipment/shapes';
import { STANDING } from '../movements/stances';
import type { Movement } from '../movements/types';
import { findProblems } from '../problems';

const describeProblems = (overrides: Partial<Movement>) =>
  findProblems({ start: STANDING, keys: [{}], view: [0, 0], ...overrides }).join('\n');

test('reports a hand that cannot reach its target', () => {
  const start = { ...STANDING, arm: { hand: [0.2, 1.4, 1] } } as const;

  assert.match(describeProblems({ start }), /^hand misses its target/);
});

test('reports a foot that cannot reach the floor at a later key pose', () => {
  assert.match(
    describeProblems({ keys: [{ position: [0, 1.2, 0] }] }),
    /^foot misses its target .* at progress 1.00$/,
  );
});

test('reports a body below the floor', () => {
  const start = { ...STANDING, position: [0, 0.8, 0], leg: {} } as const;

  assert.match(describeProblems({ start }), /^body is below the floor/);
});

test('reports equipment below the floor', () => {
  const equipment = [() => [crossbar([0, -0.1, 1], 1, 0.014)]];

  assert.match(describeProblems({ equipment }), /^equipment is below the floor/);
});

test('reports a bar through the chest', () => {
  const equipment = [() => [crossbar([0, 1.3, 0.02], 1, 0.014)]];

  assert.match(describeProblems({ equipment }), /^equipment intersects the body/);
});
