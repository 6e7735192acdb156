import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Vector3 } from 'three';

import { STANDING } from '../movements/stances';
import { getPoint, toVector } from '../pose/frames';
import { LENGTH } from '../pose/limbs';
import { solveSkeleton } from '../pose/skeleton';
import { interpolatePose, resolveKeyPoses } from '../pose/timeline';
import type { Point } from '../pose/types';

function assertNear(actual: Vector3, expected: Point | Vector3): void {
  assert.ok(
    actual.distanceTo(toVector(expected)) < 0.001,
    `${[...actual]} is not ${[...expected]}.`,
  );
}

test('the feet stay planted while the hips drop', () => {
  const { left } = solveSkeleton({
    ...STANDING,
    position: [0, 0.45, -0.2],
    leg: { ankle: [0.2, 0.08, 0] },
  });

  assertNear(getPoint(left.shin, [0, LENGTH.shin, 0]), [0.2, 0.08, 0]);
});

test('a heel lift keeps the toes in place', () => {
  const flat = solveSkeleton(STANDING);
  const raised = solveSkeleton({ ...STANDING, leg: { ...STANDING.leg, heelLift: 40 } });

  assertNear(getPoint(raised.left.toes), getPoint(flat.left.toes));
});

test('the right hand reaches the mirror image of the target', () => {
  const { right } = solveSkeleton({ ...STANDING, arm: { hand: [0.3, 1.3, 0.3] } });

  assertNear(getPoint(right.hand), [-0.3, 1.3, 0.3]);
});

test('a fist on a bent wrist reaches its target', () => {
  const { left } = solveSkeleton({
    ...STANDING,
    arm: { hand: [0.3, 1.3, 0.3], thumb: [-1, 0, 0], fingers: [0, 1, 0] },
  });

  assertNear(getPoint(left.hand), [0.3, 1.3, 0.3]);
});

test('a key pose keeps the limb fields that it does not name', () => {
  const [, end] = resolveKeyPoses({ ...STANDING, arm: { flex: 10, bend: 5 } }, [
    { arm: { bend: 90 } },
  ]);

  assert.deepEqual(end?.arm, { flex: 10, bend: 90 });
});

test('a value that adjacent key poses share does not overshoot between them', () => {
  const keyPoses = resolveKeyPoses({ ...STANDING, pitch: 0 }, [{ pitch: 40 }, { pitch: 40 }]);

  assert.equal(interpolatePose(keyPoses, 0.75).pitch, 40);
});

test('an angle that the start pose omits is interpolated from 0', () => {
  const keyPoses = resolveKeyPoses(STANDING, [{ twist: 30 }]);

  assert.equal(interpolatePose(keyPoses, 0.5).twist, 15);
});
