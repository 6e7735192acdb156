import { band } from '../equipment/bands';
import { barbell, createDumbbell, createKettlebell } from '../equipment/freeWeights';
import { getGrip } from '../equipment/landmarks';
import { rotaryLever } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import { crossBench } from '../equipment/supports';
import { getDirection, getPoint, toVector } from '../pose/frames';
import type { Arm, Leg, Pose } from '../pose/types';
import { OVERHAND, plantFoot, SUPINE } from './stances';
import type { Movement, Movements } from './types';

const HANDS_ON_BAR: Arm = {
  hand: [0.32, -0.445, 0.145],
  space: 'chest',
  elbow: [1, 0, -0.6],
  thumb: OVERHAND,
};
const RAISED_KNEE: Leg = { flex: 88, bend: 95, footPitch: 15 };
const bench = crossBench(-0.15);

const createHipThrust = (
  pose: Pick<Pose, 'arm' | 'rightLeg'>,
  equipment: Equipment[],
): Movement => ({
  start: {
    anchor: 'shoulders',
    position: [0, 0.58, 0],
    pitch: -48,
    nod: 12,
    leg: plantFoot(0.17, 0.84, 12),
    ...pose,
  },
  keys: [{ position: [0, 0.545, -0.08], pitch: -90, nod: 32 }],
  equipment: [bench, ...equipment],
  view: [66, 14],
});

export const BRIDGE_TOP = { position: [0, 0.125, 0], pitch: -116, nod: 32 } satisfies Partial<Pose>;
export const BRIDGE_ARM: Arm = { ...SUPINE.arm, flex: -35 };

const createBridge = (pose: Partial<Pose>, equipment: Equipment[]): Movement => ({
  start: {
    ...SUPINE,
    anchor: 'shoulders',
    position: [0, 0.11, 0],
    leg: plantFoot(0.14, 0.88),
    ...pose,
  },
  keys: [{ ...BRIDGE_TOP, arm: pose.arm ?? BRIDGE_ARM }],
  equipment,
  view: [74, 9],
});

const dumbbellOnHips: Equipment = ({ body }) =>
  createDumbbell(getPoint(body.pelvis, [0, 0.04, 0.155]), [1, 0, 0]);
const kettlebellOnHips: Equipment = ({ body }) =>
  createKettlebell(
    getPoint(body.pelvis, [0, 0.17, 0.27]),
    getDirection(body.pelvis, [0, -0.8, -0.55]),
  );
const bandOverHips = band(({ left, right }) => {
  const getHalf = (side: typeof left) => [
    getGrip(side),
    getPoint(side.pelvis, [0.15, 0.02, 0.06]),
    getPoint(side.pelvis, [0.07, 0.02, 0.105]),
  ];
  return [...getHalf(left), ...getHalf(right).reverse()];
});
const hipRoller = rotaryLever(
  () => toVector([0, 0.5, 1.05]),
  (body) => getPoint(body.pelvis, [0, 0.1, 0.155]),
  'roller',
);

export const HIP_THRUST: Movements = {
  hip_thrust: { ...createHipThrust({ arm: HANDS_ON_BAR }, [barbell]), view: [42, 16] },
  machine_hip_thrust: createHipThrust({ arm: { ...HANDS_ON_BAR, hand: [0.26, -0.4, 0.165] } }, [
    hipRoller,
  ]),
  dumbbell_glute_bridge: createBridge(
    { arm: { ...HANDS_ON_BAR, hand: [0.165, -0.45, 0.17], elbow: [1, 0, -0.3] } },
    [dumbbellOnHips],
  ),
  barbell_glute_bridge: {
    ...createBridge({ arm: { ...HANDS_ON_BAR, hand: [0.36, -0.5, 0.135], elbow: [1, 0, -0.2] } }, [
      barbell,
    ]),
    view: [44, 20],
  },
  kettlebell_glute_bridge: createBridge(
    { arm: { hand: [0.085, -0.35, 0.265], space: 'chest', elbow: [1, 0, -0.5] } },
    [kettlebellOnHips],
  ),
  band_glute_bridge: createBridge(
    { arm: { hand: [0.3, 0.035, 0.6], elbow: [1, 0, 0.2], pronation: 90 } },
    [bandOverHips],
  ),
  glute_bridge: createBridge({}, []),
  single_leg_glute_bridge: createBridge({ rightLeg: RAISED_KNEE }, []),
  single_leg_hip_thrust: createHipThrust(
    {
      arm: { hand: [0.05, -0.2, 0.17], space: 'chest', elbow: [1, -0.3, 0] },
      rightLeg: RAISED_KNEE,
    },
    [],
  ),
};
