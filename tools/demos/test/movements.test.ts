import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readCatalogue } from '../catalogue';
import { getLoopProgresses } from '../clip';
import { MOVEMENTS } from '../movements';
import { FRAMES_PER_SECOND } from '../pose/timeline';
import { findProblems } from '../problems';

test('the movements match the catalogue', () => {
  const catalogueKeys = readCatalogue().map(({ key }) => key);

  assert.deepEqual(Object.keys(MOVEMENTS).sort(), catalogueKeys.sort());
});

test('every loop lasts from 2 to 4 seconds', () => {
  for (const [key, movement] of Object.entries(MOVEMENTS)) {
    const seconds = getLoopProgresses(movement).length / FRAMES_PER_SECOND;

    assert.ok(seconds >= 2 && seconds <= 4, `${key} lasts ${seconds} s.`);
  }
});

test('every loop ends one small step from its first frame', () => {
  for (const [key, movement] of Object.entries(MOVEMENTS)) {
    const progresses = getLoopProgresses(movement);
    const step = Math.abs(progresses.at(0)! - progresses.at(-1)!);

    assert.ok(step < 0.02, `${key} jumps by ${step} of its range.`);
  }
});

test('no movement has a geometric problem', () => {
  const problems = Object.entries(MOVEMENTS).flatMap(([key, movement]) =>
    findProblems(movement).map((problem) => `${key}: ${problem}`),
  );

  assert.deepEqual(problems, []);
});
