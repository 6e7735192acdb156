import { MathUtils, Matrix4, Vector3 } from 'three';

import {
  createBoneFrame,
  type Frame,
  getDirection,
  getPoint,
  rotate,
  toVector,
  translate,
} from './frames';
import type { Arm, JointAngles, Leg, Point, Pose } from './types';

export const LENGTH = { thigh: 0.44, shin: 0.43, upperArm: 0.3, forearm: 0.26, grip: 0.075 };
/** The point between the shoulders, in chest space. */
export const SHOULDER_CENTER: Point = [0, 0.5, -0.01];
const SHOULDER_HALF_WIDTH = 0.188;
const HIP: Point = [0.088, 0, 0];
const BALL_OF_FOOT: Point = [0, -0.06, 0.13];
const FLIP_Y = new Matrix4().makeScale(1, -1, 1);

interface Chain {
  upper: Frame;
  lower: Frame;
  /** The distance by which the limb misses its target. */
  error: number;
}

interface Bones {
  upperLength: number;
  lowerLength: number;
  /** 1 if the lower bone flexes forward (elbow), -1 if backward (knee). */
  bendSign: 1 | -1;
}

function solveAngles(root: Frame, angles: JointAngles, bones: Bones): Chain {
  const { flex = 0, spread = 0, turn = 0, bend = 0 } = angles;
  const upper = rotate(root, { x: -flex, z: spread, y: -turn }).multiply(FLIP_Y);
  const lower = rotate(translate(upper, [0, bones.upperLength, 0]), { x: bend * bones.bendSign });
  return { upper, lower, error: 0 };
}

/** Two-bone inverse kinematics. The middle joint points toward `pole`. */
function solveTarget(root: Vector3, target: Vector3, pole: Vector3, bones: Bones): Chain {
  const { upperLength, lowerLength, bendSign } = bones;
  const axis = target.clone().sub(root).normalize();
  const distance = MathUtils.clamp(
    root.distanceTo(target),
    Math.abs(upperLength - lowerLength) + 1e-4,
    upperLength + lowerLength - 1e-4,
  );
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const bendDirection = pole.clone().projectOnPlane(axis).normalize();
  const joint = root
    .clone()
    .addScaledVector(axis, axialOffset)
    .addScaledVector(bendDirection, Math.sqrt(upperLength ** 2 - axialOffset ** 2));
  const end = root.clone().addScaledVector(axis, distance);
  const hinge = axis.clone().cross(bendDirection).multiplyScalar(bendSign);
  return {
    upper: createBoneFrame(root, joint.clone().sub(root), hinge),
    lower: createBoneFrame(joint, end.clone().sub(joint), hinge),
    error: end.distanceTo(target),
  };
}

/** From the end of the chain to the hand's origin. Only a fist on a bent wrist has an offset. */
const getGripOffset = ({ fingers, isOpen }: Arm): Vector3 =>
  fingers && !isOpen ? toVector(fingers).setLength(LENGTH.grip) : new Vector3();

function getHandTarget(chest: Frame, hand: Point, space: Arm['space']): Vector3 {
  if (space === 'chest') return getPoint(translate(chest, SHOULDER_CENTER), hand);
  if (space === 'shoulders') return getPoint(chest, SHOULDER_CENTER).add(toVector(hand));
  return toVector(hand);
}

/** The hand's origin is the grip, or an open hand's wrist. x is dorsal and z is the thumb side. */
function getHandFrame(forearm: Frame, arm: Arm, lowerLength: number): Frame {
  const frame = rotate(translate(forearm, [0, lowerLength, 0]), { y: -(arm.pronation ?? 0) });
  if (!arm.thumb) return frame;
  const thumb = toVector(arm.thumb).normalize();
  const distal = arm.fingers
    ? toVector(arm.fingers)
    : getDirection(frame, [0, 1, 0]).projectOnPlane(thumb);
  return createBoneFrame(getPoint(frame).add(getGripOffset(arm)), distal, thumb.cross(distal));
}

export function solveArm(chest: Frame, arm: Arm, { shrug = 0, protraction = 0 }: Pose) {
  const lowerLength = LENGTH.forearm + (arm.isOpen || arm.fingers ? 0 : LENGTH.grip);
  const bones: Bones = { upperLength: LENGTH.upperArm, lowerLength, bendSign: 1 };
  const solveChain = (elevation: number): Chain => {
    const shoulder = translate(translate(chest, SHOULDER_CENTER), [
      SHOULDER_HALF_WIDTH - 0.015 * elevation,
      shrug + 0.035 * elevation,
      protraction,
    ]);
    if (!arm.hand) return solveAngles(shoulder, arm, bones);
    const pole = getDirection(chest, arm.elbow ?? [0.3, -0.5, -1]);
    const target = getHandTarget(chest, arm.hand, arm.space).sub(getGripOffset(arm));
    return solveTarget(getPoint(shoulder), target, pole, bones);
  };

  // The shoulder girdle rises as the upper arm goes overhead, so the arm is solved twice.
  const upwardness = getDirection(solveChain(0).upper, [0, 1, 0]).dot(
    getDirection(chest, [0, 1, 0]),
  );
  const { upper, lower, error } = solveChain(MathUtils.smoothstep(upwardness, -0.4, 1));
  const hand = getHandFrame(lower, arm, lowerLength);
  return { frames: { upperArm: upper, forearm: lower, hand }, error };
}

export function solveLeg(pelvis: Frame, leg: Leg) {
  const { ankle, toeOut = 0, footPitch = 0, heelLift = 0 } = leg;
  const bones: Bones = { upperLength: LENGTH.thigh, lowerLength: LENGTH.shin, bendSign: -1 };
  const hip = translate(pelvis, HIP);

  if (!ankle) {
    const { upper, lower } = solveAngles(hip, leg, bones);
    const foot = rotate(translate(lower, [0, LENGTH.shin, 0]).multiply(FLIP_Y), { x: footPitch });
    const toes = rotate(translate(foot, BALL_OF_FOOT), { x: -heelLift });
    return { frames: { thigh: upper, shin: lower, foot, toes }, error: 0 };
  }

  const flatFoot = rotate(new Matrix4().makeTranslation(...ankle), { x: footPitch, y: toeOut });
  const toes = translate(flatFoot, BALL_OF_FOOT);
  const foot = translate(rotate(toes, { x: heelLift }), [0, -BALL_OF_FOOT[1], -BALL_OF_FOOT[2]]);
  const pole = getPoint(foot)
    .sub(getPoint(hip))
    .cross(new Vector3(1, 0, 0))
    .normalize()
    .setX(Math.tan(MathUtils.degToRad(toeOut)));
  const { upper, lower, error } = solveTarget(getPoint(hip), getPoint(foot), pole, bones);
  return { frames: { thigh: upper, shin: lower, foot, toes }, error };
}
