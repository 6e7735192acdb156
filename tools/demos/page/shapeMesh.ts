import {
  type BufferGeometry,
  CylinderGeometry,
  LatheGeometry,
  type Material,
  Mesh,
  SphereGeometry,
  Vector2,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import { getShapeFrame, getShapeLength, type Shape } from '../equipment/shapes';

/** One face of a plate from hub to rim, as fractions of the diameter and of the thickness. */
const PLATE_PROFILE = [
  [0.02, 0.5],
  [0.135, 0.5],
  [0.15, 0.28],
  [0.39, 0.28],
  [0.415, 0.5],
  [0.485, 0.5],
  [0.5, 0.35],
] as const;

function createPlateGeometry(): BufferGeometry {
  const bottom = PLATE_PROFILE.map(([radius, height]) => new Vector2(radius, -height));
  const top = PLATE_PROFILE.map(([radius, height]) => new Vector2(radius, height)).reverse();
  // Each point is doubled to keep the edges sharp.
  return new LatheGeometry(
    [...bottom, ...top].flatMap((point) => [point, point]),
    48,
  );
}

const UNIT_GEOMETRIES = {
  rod: new CylinderGeometry(0.5, 0.5, 1, 24),
  ball: new SphereGeometry(0.5, 20, 12),
  plate: createPlateGeometry(),
};

/** Beams are cached by size, because scaling one geometry would distort its rounded edges. */
const beamGeometries = new Map<string, BufferGeometry>();

function getBeamGeometry(shape: Shape): BufferGeometry {
  const size = [shape.width, getShapeLength(shape), shape.depth] as const;
  const radius = shape.material === 'padding' ? 0.025 : 0.008;
  const key = [...size, radius].map((length) => length.toFixed(3)).join();
  const geometry = beamGeometries.get(key) ?? new RoundedBoxGeometry(...size, 1, radius);
  beamGeometries.set(key, geometry);
  return geometry;
}

export function createShapeMesh(shape: Shape, material: Material): Mesh {
  const geometry = shape.kind === 'beam' ? getBeamGeometry(shape) : UNIT_GEOMETRIES[shape.kind];
  const mesh = new Mesh(geometry, material);
  mesh.applyMatrix4(getShapeFrame(shape));
  if (shape.kind !== 'beam') mesh.scale.set(shape.width, getShapeLength(shape), shape.depth);
  return mesh;
}
