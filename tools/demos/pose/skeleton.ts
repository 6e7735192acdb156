import { Matrix4, type Vector3 } from 'three';

import { type Frame, getPoint, MIRROR, rotate, toVector, translate } from './frames';
import { LENGTH, SHOULDER_CENTER, solveArm, solveLeg } from './limbs';
import type { Arm, Leg, Pose } from './types';

type TorsoBone = 'pelvis' | 'chest' | 'head';
export type Bone = TorsoBone | 'upperArm' | 'forearm' | 'hand' | 'thigh' | 'shin' | 'foot' | 'toes';

/** One side's frames, the torso's included. In each of them +x is outward. */
export interface Side extends Record<Bone, Frame> {
  isHandOpen: boolean;
  /** The distances by which the limbs miss their targets. */
  armError: number;
  legError: number;
}

export interface Skeleton extends Record<TorsoBone, Frame> {
  left: Side;
  right: Side;
  sides: [left: Side, right: Side];
}

const SPINE_PIVOT_HEIGHT = 0.2;

function solveTorso(pose: Pose): Record<TorsoBone, Frame> {
  const pelvis = rotate(new Matrix4(), { y: pose.yaw, z: pose.roll, x: pose.pitch });
  const spine = rotate(translate(pelvis, [0, SPINE_PIVOT_HEIGHT, 0]), {
    x: pose.curl,
    z: pose.sideBend,
    y: pose.twist,
  });
  const chest = translate(spine, [0, -SPINE_PIVOT_HEIGHT, 0]);
  const head = rotate(translate(chest, [0, 0.61, -0.01]), { x: pose.nod });

  const anchors: Record<NonNullable<Pose['anchor']>, Vector3> = {
    hips: getPoint(pelvis),
    shoulders: getPoint(chest, SHOULDER_CENTER),
    knees: getPoint(pelvis, [0, -LENGTH.thigh, 0]),
    ankles: getPoint(pelvis, [0, -LENGTH.thigh - LENGTH.shin, 0]),
  };
  const offset = toVector(pose.position).sub(anchors[pose.anchor ?? 'hips']);
  return mapFrames({ pelvis, chest, head }, (frame) =>
    new Matrix4().makeTranslation(offset).multiply(frame),
  );
}

function mapFrames<Name extends Bone>(
  frames: Record<Name, Frame>,
  transform: (frame: Frame) => Frame,
): Record<Name, Frame> {
  const entries = Object.entries<Frame>(frames).map(([name, frame]) => [name, transform(frame)]);
  return Object.fromEntries(entries);
}

/** Solves a left side in the space that `reflection` maps to, and maps the result back. */
function solveSide(pose: Pose, arm: Arm, leg: Leg, reflection: Frame): Side {
  const reflect = (frame: Frame) => reflection.clone().multiply(frame);
  const torso = mapFrames(solveTorso(pose), (frame) => reflect(frame).multiply(reflection));
  const solvedArm = solveArm(torso.chest, arm, pose);
  const solvedLeg = solveLeg(torso.pelvis, leg);
  return {
    ...mapFrames({ ...torso, ...solvedArm.frames, ...solvedLeg.frames }, reflect),
    isHandOpen: arm.isOpen ?? false,
    armError: solvedArm.error,
    legError: solvedLeg.error,
  };
}

export function solveSkeleton(pose: Pose): Skeleton {
  const left = solveSide(pose, pose.arm, pose.leg, new Matrix4());
  const right = solveSide(pose, pose.rightArm ?? pose.arm, pose.rightLeg ?? pose.leg, MIRROR);
  const { pelvis, chest, head } = left;
  return { pelvis, chest, head, left, right, sides: [left, right] };
}
