import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBodySpheres } from '../body/field';
import { readCatalogue } from '../catalogue';
import { createStill, getLoopProgresses } from '../clip';
import { MOVEMENTS } from '../movements';
import type { Movement } from '../movements/types';
import { solveSkeleton } from '../pose/skeleton';
import { FRAMES_PER_SECOND } from '../pose/timeline';
import { findProblems } from '../problems';

function getLargestDisplacement(movement: Movement, from: number, to: number): number {
  const getSpheres = (progress: number) =>
    getBodySpheres(solveSkeleton(createStill(movement, progress).pose));
  const targets = getSpheres(to);
  return Math.max(
    ...getSpheres(from).map(({ center }, index) => center.distanceTo(targets[index]!.center)),
  );
}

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
    const distance = getLargestDisplacement(movement, progresses.at(0)!, progresses.at(-1)!);

    assert.ok(distance < 0.03, `${key} jumps by ${distance} m.`);
  }
});

test('no movement has a geometric problem', () => {
  const problems = Object.entries(MOVEMENTS).flatMap(([key, movement]) =>
    findProblems(movement).map((problem) => `${key}: ${problem}`),
  );

  assert.deepEqual(problems, []);
});
