import type { Pose, Tempo } from './types';

export const FRAMES_PER_SECOND = 24;

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object';

/** Applies each change to the pose before it. A change to a limb keeps the limb's other fields. */
export function resolveKeyPoses(start: Pose, changes: Partial<Pose>[]): Pose[] {
  let pose = start;
  const laterPoses = changes.map((change) => {
    pose = {
      ...pose,
      ...change,
      arm: { ...pose.arm, ...change.arm },
      leg: { ...pose.leg, ...change.leg },
      rightArm: pose.rightArm && { ...pose.rightArm, ...change.rightArm },
      rightLeg: pose.rightLeg && { ...pose.rightLeg, ...change.rightLeg },
    };
    return pose;
  });
  return [start, ...laterPoses];
}

/** Monotone cubic interpolation: a value that two adjacent keys share stays constant. */
function interpolateNumbers(values: number[], progress: number): number {
  const position = progress * (values.length - 1);
  const index = Math.min(Math.floor(position), values.length - 2);
  const [from = 0, to = 0] = values.slice(index);
  const slope = to - from;
  const getTangent = (adjacentSlope: number) =>
    slope * adjacentSlope > 0 ? (2 * slope * adjacentSlope) / (slope + adjacentSlope) : 0;
  const startTangent = getTangent(from - (values[index - 1] ?? from - slope));
  const endTangent = getTangent((values[index + 2] ?? to + slope) - to);
  const t = position - index;
  return (
    from + slope * t * t * (3 - 2 * t) + t * (1 - t) * (startTangent * (1 - t) - endTangent * t)
  );
}

/** Interpolates every number in nested `values`. A missing number counts as 0. */
function interpolateValues(values: unknown[], progress: number): unknown {
  const sample = values.find((value) => value !== undefined);
  if (typeof sample === 'number') {
    return interpolateNumbers(
      values.map((value) => Number(value ?? 0)),
      progress,
    );
  }
  if (!isObject(sample)) return sample;

  const objects = values.map((value) => (isObject(value) ? value : sample));
  const interpolateField = (name: string | number) =>
    interpolateValues(
      objects.map((object) => object[name]),
      progress,
    );
  if (Array.isArray(sample)) return sample.map((_, index) => interpolateField(index));
  const names = [...new Set(objects.flatMap(Object.keys))];
  return Object.fromEntries(names.map((name) => [name, interpolateField(name)]));
}

/** `progress` is 0 at the first of the evenly spaced `keyPoses` and 1 at the last. */
export const interpolatePose = (keyPoses: Pose[], progress: number): Pose =>
  interpolateValues(keyPoses, progress) as Pose;

/** Returns the progress of each video frame. Equal durations give both directions equal values. */
export function getFrameProgresses(tempo: Tempo): number[] {
  const createFrames = (seconds: number, getProgress: (index: number, count: number) => number) => {
    const count = Math.round(seconds * FRAMES_PER_SECOND);
    return Array.from({ length: count }, (_, index) => getProgress(index, count));
  };
  if (tempo.backward === 0) return createFrames(tempo.forward, (index, count) => index / count);

  const ease = (fraction: number) => (1 - Math.cos(Math.PI * fraction)) / 2;
  return [
    ...createFrames(tempo.startPause, () => 0),
    ...createFrames(tempo.forward, (index, count) => ease(index / count)),
    ...createFrames(tempo.endPause, () => 1),
    ...createFrames(tempo.backward, (index, count) => ease((count - index) / count)),
  ];
}
