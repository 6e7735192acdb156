/** Poses and limb settings that several movement patterns share. */
import { BENCH_HEIGHT } from '../equipment/supports';
import type { Arm, Leg, Point, Pose, Tempo } from '../pose/types';

/** `thumb` directions. */
export const OVERHAND: Point = [-1, 0, 0];
export const UNDERHAND: Point = [1, 0, 0];
export const THUMB_UP: Point = [0, 1, 0];
export const THUMB_FORWARD: Point = [0, 0, 1];

const ANKLE_HEIGHT = 0.08;

export const HOLD_TEMPO: Tempo = { startPause: 0, forward: 1.25, endPause: 0, backward: 1.25 };
export const SHORT_TEMPO: Tempo = { startPause: 0.25, forward: 0.8, endPause: 0.35, backward: 0.8 };
export const LONG_TEMPO: Tempo = { startPause: 0.2, forward: 1.6, endPause: 0.2, backward: 1.6 };

const RELAXED_ARM: Arm = { spread: 9, bend: 10 };
/** Far enough from the thigh to hold a dumbbell. */
export const LOADED_ARM: Arm = { spread: 10, bend: 4 };
export const HAND_ON_HIP: Arm = {
  hand: [0.18, -0.39, 0.04],
  space: 'chest',
  elbow: [1, 0, -0.5],
  pronation: 60,
};
export const HANDS_AT_CHEST: Arm = {
  hand: [0.075, -0.07, 0.24],
  space: 'chest',
  elbow: [0.35, -1, 0],
};
/** Both hands on the horns of a kettlebell. */
export const HORNS_AT_CHEST: Arm = { ...HANDS_AT_CHEST, hand: [0.085, -0.05, 0.27] };
/** Both hands on the handle of a hanging kettlebell. */
export const HANDS_TOGETHER: Arm = { flex: 19, spread: -13.5, thumb: OVERHAND };
export const CROSSED_ARMS = {
  arm: { hand: [-0.1, -0.03, 0.15], space: 'chest', elbow: [0.3, -1, 0.7] },
  rightArm: { hand: [-0.1, -0.07, 0.2], space: 'chest', elbow: [0.3, -1, 0.7] },
} satisfies Partial<Pose>;
export const HANDS_BEHIND_EARS: Arm = {
  hand: [0.11, 0.21, 0],
  space: 'chest',
  elbow: [1, 0.3, 0.6],
};
export const BAR_ON_BACK: Arm = {
  hand: [0.41, 0.05, -0.092],
  space: 'chest',
  elbow: [0.1, -1, -0.15],
  thumb: OVERHAND,
};
export const FRONT_RACK: Arm = {
  hand: [0.26, 0.08, 0.075],
  space: 'chest',
  elbow: [0.3, -0.5, 1],
  thumb: OVERHAND,
  fingers: [0, -0.5, -0.85],
};
export const SHOULDER_PAD_GRIP: Arm = {
  hand: [0.2, 0.02, 0.26],
  space: 'chest',
  elbow: [0.3, -1, 0],
};
export const BAND_AT_SHOULDER: Arm = {
  hand: [0.3, 0.03, 0.15],
  space: 'chest',
  elbow: [0.2, -1, 0.3],
  thumb: OVERHAND,
};
/** Holds a handle beside the seat. */
export const SEAT_GRIP: Arm = { hand: [0.29, -0.56, 0.1], space: 'chest', elbow: [0.5, 0, -1] };

/** A palm flat on a horizontal surface, with the wrist at `hand`. */
export const plantHand = (hand: Point, elbow: Point = [0.7, -0.7, -0.8]): Arm => ({
  hand,
  elbow,
  isOpen: true,
  fingers: [0.08, 0, 1],
  thumb: OVERHAND,
});

/** A palm flat on a wall in front, with the wrist at `hand`. */
export const placeHandOnWall = (hand: Point): Arm => ({
  ...plantHand(hand, [0.2, -1, -0.2]),
  fingers: [0, 1, 0],
});

export const plantFoot = (x: number, z: number, toeOut = 8): Leg => ({
  ankle: [x, ANKLE_HEIGHT, z],
  toeOut,
});

export const STANDING: Pose = {
  position: [0, 0.947, 0],
  pitch: 2,
  curl: -2,
  arm: RELAXED_ARM,
  leg: plantFoot(0.125, -0.02),
};

export const STAGGERED: Pose = {
  ...STANDING,
  position: [0, 0.9, 0.02],
  pitch: 12,
  nod: -6,
  leg: { ...plantFoot(0.12, -0.38), heelLift: 22 },
  rightLeg: plantFoot(0.12, 0.24),
};

/** Hips back with soft knees and a flat back. */
export const HINGED: Pose = {
  ...STANDING,
  position: [0, 0.865, -0.25],
  pitch: 62,
  curl: -4,
  nod: -12,
};

export const SEATED: Pose = {
  position: [0, 0.545, 0],
  pitch: 0,
  curl: -3,
  arm: RELAXED_ARM,
  leg: plantFoot(0.2, 0.45, 14),
};
export const RECLINED: Pose = { ...SEATED, pitch: -8, nod: 8 };
export const ON_INCLINE_BENCH: Pose = {
  ...SEATED,
  pitch: -52,
  curl: -6,
  nod: 8,
  leg: plantFoot(0.24, 0.5, 16),
};

export const ON_FLAT_BENCH: Pose = {
  position: [0, BENCH_HEIGHT + 0.115, 0],
  pitch: -85,
  curl: -8,
  nod: 2,
  arm: RELAXED_ARM,
  leg: plantFoot(0.27, 0.4, 18),
};

/** On the floor with the knees bent and the head toward -z. */
export const SUPINE: Pose = {
  position: [0, 0.12, 0],
  pitch: -90,
  arm: { flex: -7, spread: 14, pronation: 90, isOpen: true },
  leg: plantFoot(0.13, 0.48),
};

/** On the floor with the head toward +z. */
export const PRONE: Pose = {
  position: [0, 0.115, 0],
  pitch: 88,
  nod: -5,
  arm: RELAXED_ARM,
  leg: { flex: 1, footPitch: 65 },
};

/** With a lean of `pitch`, the shins stay on the floor if the knees bend by 90 - `pitch`. */
export const KNEELING: Pose = {
  anchor: 'knees',
  position: [0, 0.055, 0],
  arm: RELAXED_ARM,
  leg: { bend: 90, footPitch: 72 },
};

const KNEE_UNDER_HIP: Leg = { flex: 80, bend: 90, footPitch: 72 };
export const ON_ALL_FOURS = {
  position: [0, 0.495, 0],
  pitch: 80,
  arm: plantHand([0.19, 0.03, 0.5]),
  rightArm: plantHand([0.19, 0.03, 0.5]),
  leg: KNEE_UNDER_HIP,
  rightLeg: KNEE_UNDER_HIP,
} satisfies Pose;

/** A straight body that pivots on its toes at z = 0, on a surface at `height`. */
export const pivotOnToes = (
  height = 0,
  heelLift = 70,
): Pick<Pose, 'anchor' | 'position' | 'leg'> => {
  const angle = (heelLift * Math.PI) / 180;
  const ankleY = height + 0.02 + 0.06 * Math.cos(angle) + 0.13 * Math.sin(angle);
  const ankleZ = 0.06 * Math.sin(angle) - 0.13 * Math.cos(angle);
  return {
    anchor: 'ankles',
    position: [0, ankleY, ankleZ],
    leg: { ankle: [0.085, height + ANKLE_HEIGHT, -0.13], heelLift },
  };
};

/** A full hang from a bar at `barHeight`, with the hands `gripX` from the midline. */
export const hangFromBar = (barHeight: number, gripX: number, thumb = OVERHAND): Pose => ({
  anchor: 'shoulders',
  position: [0, barHeight - 0.035 - Math.sqrt(0.633 ** 2 - (gripX - 0.173) ** 2), -0.01],
  arm: { hand: [gripX, barHeight, 0], elbow: [1, -0.6, 0.5], thumb },
  leg: { flex: 4, spread: -1, bend: 8, footPitch: 30 },
});
