import { Box2, Box3, MathUtils, PerspectiveCamera, Vector2, Vector3 } from 'three';

import type { View } from '../movements/types';
import type { Occluder } from './floor';

const DISTANCE = 6;
const NEAR = 1;
const FAR = 20;
/** The empty border on each side, as a fraction of the subject's size. */
const MARGIN = 0.065;

/** Returns a camera whose square frustum just contains every sphere of `subject`. */
export function createCamera([azimuth, elevation]: View, subject: Occluder[]) {
  const target = new Box3()
    .setFromPoints(subject.map(({ center }) => center))
    .getCenter(new Vector3());
  const viewDirection = new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevation),
    MathUtils.degToRad(azimuth),
  );
  const camera = new PerspectiveCamera();
  camera.position.copy(target).addScaledVector(viewDirection, DISTANCE);
  camera.lookAt(target);
  camera.updateMatrixWorld();

  const bounds = new Box2();
  for (const { center, radius } of subject) {
    const { x, y, z } = center.clone().applyMatrix4(camera.matrixWorldInverse);
    for (const offset of [-radius, radius]) {
      bounds.expandByPoint(new Vector2(x + offset, y + offset).multiplyScalar(NEAR / -z));
    }
  }
  const { x, y } = bounds.getCenter(new Vector2());
  const half = Math.max(...bounds.getSize(new Vector2())) * (0.5 + MARGIN);
  camera.projectionMatrix.makePerspective(x - half, x + half, y + half, y - half, NEAR, FAR);
  return { camera, target, viewDirection };
}
