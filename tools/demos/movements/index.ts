import { BACK_EXTENSION } from './backExtension';
import { CALF_RAISE } from './calfRaise';
import { CHEST_FLY } from './chestFly';
import { DEADLIFT } from './deadlift';
import { DIP } from './dip';
import { ELBOW_EXTENSION } from './elbowExtension';
import { ELBOW_FLEXION } from './elbowFlexion';
import { FRONT_RAISE } from './frontRaise';
import { HINGE } from './hinge';
import { HIP_ISOLATION } from './hipIsolation';
import { HIP_THRUST } from './hipThrust';
import { HORIZONTAL_PULL } from './horizontalPull';
import { HORIZONTAL_PUSH } from './horizontalPush';
import { INCLINE_PUSH } from './inclinePush';
import { KNEE_EXTENSION } from './kneeExtension';
import { KNEE_FLEXION } from './kneeFlexion';
import { LATERAL_RAISE } from './lateralRaise';
import { LUNGE } from './lunge';
import { OLYMPIC_LIFT } from './olympicLift';
import { PULLOVER } from './pullover';
import { REAR_DELT } from './rearDelt';
import { SHRUG } from './shrug';
import { SQUAT } from './squat';
import { TRUNK_FLEXION } from './trunkFlexion';
import { TRUNK_STABILITY } from './trunkStability';
import type { Movement, Movements } from './types';
import { VERTICAL_PULL } from './verticalPull';
import { VERTICAL_PUSH } from './verticalPush';

export const MOVEMENTS: Movements = {
  ...BACK_EXTENSION,
  ...CALF_RAISE,
  ...CHEST_FLY,
  ...DEADLIFT,
  ...DIP,
  ...ELBOW_EXTENSION,
  ...ELBOW_FLEXION,
  ...FRONT_RAISE,
  ...HINGE,
  ...HIP_ISOLATION,
  ...HIP_THRUST,
  ...HORIZONTAL_PULL,
  ...HORIZONTAL_PUSH,
  ...INCLINE_PUSH,
  ...KNEE_EXTENSION,
  ...KNEE_FLEXION,
  ...LATERAL_RAISE,
  ...LUNGE,
  ...OLYMPIC_LIFT,
  ...PULLOVER,
  ...REAR_DELT,
  ...SHRUG,
  ...SQUAT,
  ...TRUNK_FLEXION,
  ...TRUNK_STABILITY,
  ...VERTICAL_PULL,
  ...VERTICAL_PUSH,
};

export function getMovement(key: string): Movement {
  const movement = MOVEMENTS[key];
  if (!movement) throw new Error(`No movement in tools/demos/movements has the key "${key}".`);
  return movement;
}
