import { createBodyField, getBodySpheres } from './body/field';
import { createStill, type Still } from './clip';
import { getShapeSpheres } from './equipment/shapes';
import type { Movement } from './movements/types';
import { solveSkeleton } from './pose/skeleton';

const STEPS_PER_KEY = 4;

/** Tolerances in metres. Pads and muscles compress, so a shallow intersection is contact. */
const TOLERANCES = {
  'hand misses its target': 0.012,
  'foot misses its target': 0.012,
  'body is below the floor': 0.015,
  'equipment is below the floor': 0.015,
  'equipment intersects the body': 0.04,
};

interface Measurement {
  problem: keyof typeof TOLERANCES;
  distance: number;
  detail?: string;
}

function measureStill({ pose, shapes }: Still): Measurement[] {
  const skeleton = solveSkeleton(pose);
  const field = createBodyField(skeleton);
  const measurements = skeleton.sides.flatMap((side): Measurement[] => [
    { problem: 'hand misses its target', distance: side.armError },
    { problem: 'foot misses its target', distance: side.legError },
  ]);
  for (const { center, radius } of getBodySpheres(skeleton)) {
    measurements.push({ problem: 'body is below the floor', distance: radius - center.y });
  }
  for (const shape of shapes.filter(({ isWorn }) => !isWorn)) {
    for (const { center, radius } of getShapeSpheres(shape)) {
      const detail = `${shape.material} ${shape.kind} at ${center.toArray().map((value) => value.toFixed(2))}`;
      const primitives = field.primitives.filter((primitive) => primitive.isNear(center, radius));
      const depth = radius - field.getDistance(center.x, center.y, center.z, primitives);
      measurements.push(
        { problem: 'equipment is below the floor', distance: radius - center.y, detail },
        { problem: 'equipment intersects the body', distance: depth, detail },
      );
    }
  }
  return measurements;
}

/** Describes the worst instance of each kind of geometric problem in `movement`. */
export function findProblems(movement: Movement): string[] {
  const stepCount = STEPS_PER_KEY * movement.keys.length;
  const progresses = Array.from({ length: stepCount + 1 }, (_, step) => step / stepCount);
  const violations = progresses
    .flatMap((progress) =>
      measureStill(createStill(movement, progress))
        .filter(({ problem, distance }) => !(distance <= TOLERANCES[problem]))
        .map((measurement) => ({ ...measurement, progress })),
    )
    .sort((first, second) => second.distance - first.distance);

  return Object.keys(TOLERANCES).flatMap((problem) => {
    const worst = violations.find((violation) => violation.problem === problem);
    if (!worst) return [];
    const suffix = worst.detail ? ` (${worst.detail})` : '';
    return [
      `${problem} by ${worst.distance.toFixed(3)} m at progress ${worst.progress.toFixed(2)}${suffix}`,
    ];
  });
}
