/**
 * Lengths are in metres and angles in degrees. y is up, the figure faces +z and its left is +x.
 * Limbs are described as left limbs: x is negated for the right side, so +x is always outward.
 */
export type Point = readonly [x: number, y: number, z: number];

/** Forward kinematics, relative to the torso. At 0 the limb is straight and points down. */
export interface JointAngles {
  /** Flexion at the shoulder or hip: 90 points forward and 180 overhead. */
  flex?: number;
  /** Angle out of the sagittal plane. */
  spread?: number;
  /** Internal rotation about the upper bone. */
  turn?: number;
  /** Flexion at the elbow or knee. */
  bend?: number;
}

export interface Arm extends JointAngles {
  /** Inverse kinematics target, which replaces the joint angles: the grip, or an open wrist. */
  hand?: Point;
  /**
   * The coordinate space of `hand`. Default: `world`. The other two have their origin between the
   * shoulders: `shoulders` has the world's axes, and `chest` rotates with the chest.
   */
  space?: 'world' | 'shoulders' | 'chest';
  /** The direction of the elbow in chest space, with `hand`. */
  elbow?: Point;
  /** Forearm rotation: 0 is neutral, 90 overhand and -90 underhand. */
  pronation?: number;
  /** The world direction of the handle from little finger to thumb. Replaces `pronation`. */
  thumb?: Point;
  isOpen?: boolean;
  /** The world direction from wrist to knuckles, with `thumb`. Default: along the forearm. */
  fingers?: Point;
}

export interface Leg extends JointAngles {
  /** Inverse kinematics target in world space, which replaces the joint angles. */
  ankle?: Point;
  /** Outward rotation of the foot and the knee, with `ankle`. */
  toeOut?: number;
  /** Toes-down rotation of the foot: from the floor with `ankle`, otherwise from the shin. */
  footPitch?: number;
  /** Rotation about the ball of the foot, which moves the ankle away from `ankle`. */
  heelLift?: number;
}

export interface Pose {
  /** The point that `position` locates. `knees` and `ankles` assume no hip flexion. */
  anchor?: 'hips' | 'shoulders' | 'knees' | 'ankles';
  position: Point;
  /** Forward lean of the pelvis: 90 is prone and -90 supine. */
  pitch?: number;
  /** Lean of the pelvis to the figure's right. */
  roll?: number;
  /** Rotation of the pelvis about the vertical axis, to the figure's left. */
  yaw?: number;
  /** Spinal flexion. A negative value arches the back. */
  curl?: number;
  /** Spinal flexion to the figure's right. */
  sideBend?: number;
  /** Spinal rotation to the figure's left. */
  twist?: number;
  /** Neck flexion. */
  nod?: number;
  /** Shoulder elevation in metres. */
  shrug?: number;
  /** Forward shift of the shoulders in metres. */
  protraction?: number;
  /** Both arms, or the left arm if `rightArm` is set. */
  arm: Arm;
  rightArm?: Arm;
  /** Both legs, or the left leg if `rightLeg` is set. */
  leg: Leg;
  rightLeg?: Leg;
}

/**
 * Durations in seconds. The pauses are at the first and last key poses. `backward` is 0 for a
 * movement whose last key pose equals its first, which then plays without pauses or easing.
 */
export interface Tempo {
  startPause: number;
  forward: number;
  endPause: number;
  backward: number;
}
