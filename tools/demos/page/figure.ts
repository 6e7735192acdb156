import {
  BufferAttribute,
  BufferGeometry,
  Color,
  type Material,
  MathUtils,
  Mesh,
  Object3D,
  Vector3,
} from 'three';

import { createBodyField, createHandField, type Field } from '../body/field';
import { FIST, OPEN_HAND } from '../body/hands';
import { createSurfaceMesh, type SurfaceMesh } from '../body/mesher';
import { Group, type Primitive } from '../body/primitive';
import type { Highlight } from '../clip';
import type { Skeleton } from '../pose/skeleton';
import { PALETTE } from './palette';

const BODY_CELL_SIZE = 0.0095;
const HAND_CELL_SIZE = 0.007;
/** The distances along the normal at which occlusion is sampled. */
const CREASE_STEP = 0.015;
const OCCLUSION_STEP = 0.05;
const OCCLUDER_RANGE = 0.1;
const WAISTBAND_HEIGHT = 0.1;
const SHORTS_LEG_LENGTH = 0.2;

const SKIN = new Color(PALETTE.skin);
const SHORTS = new Color(PALETTE.shorts);
const PRIMARY = new Color(PALETTE.primaryMuscle);
const SECONDARY = new Color(PALETTE.secondaryMuscle);

type Painter = (point: Vector3, primitives: Primitive[], color: Color) => void;

/** Returns a function that sets the colour of a surface point: skin, shorts or working muscle. */
function createPainter(skeleton: Skeleton, highlight: Highlight): Painter {
  const toPelvis = skeleton.pelvis.clone().invert();
  const toLeftThigh = skeleton.left.thigh.clone().invert();
  const toRightThigh = skeleton.right.thigh.clone().invert();
  const local = new Vector3();

  function getShortsWeight(point: Vector3, group: Group): number {
    if (group === Group.LeftArm || group === Group.RightArm) return 0;
    const isLeg = group === Group.LeftLeg || group === Group.RightLeg;
    const toThigh = group === Group.LeftLeg ? toLeftThigh : toRightThigh;
    local.copy(point).applyMatrix4(isLeg ? toThigh : toPelvis);
    if (isLeg && Math.hypot(local.x, local.z) > 0.115) return 0;
    const hem = isLeg ? SHORTS_LEG_LENGTH : WAISTBAND_HEIGHT;
    return 1 - MathUtils.smoothstep(local.y, hem - 0.009, hem + 0.009);
  }

  const getWeight = (distance: number, otherDistance: number) =>
    1 - (1 - MathUtils.smoothstep(otherDistance - distance, -0.008, 0.005)) ** 2;

  return (point, primitives, color) => {
    let nearestGroup = Group.Midline;
    let primary = 1;
    let secondary = 1;
    let inactive = 0.5;
    for (const primitive of primitives) {
      const distance = primitive.getDistance(point.x, point.y, point.z);
      if (distance < Math.min(primary, secondary, inactive)) nearestGroup = primitive.group;
      const role = primitive.region && highlight[primitive.region];
      if (role === 'primary') primary = Math.min(primary, distance);
      else if (role === 'secondary') secondary = Math.min(secondary, distance);
      else inactive = Math.min(inactive, distance);
    }
    color
      .lerpColors(SKIN, SHORTS, getShortsWeight(point, nearestGroup))
      .lerp(SECONDARY, getWeight(secondary, inactive))
      .lerp(PRIMARY, getWeight(primary, Math.min(secondary, inactive)));
  };
}

/** Colours each vertex with `paint`, darkened by the ambient occlusion that the field implies. */
function createGeometry(
  field: Field,
  { vertices, indices }: SurfaceMesh,
  paint: Painter,
): BufferGeometry {
  const positions = new Float32Array(vertices.length * 3);
  const normals = new Float32Array(vertices.length * 3);
  const colors = new Float32Array(vertices.length * 3);
  const occludersByBlock = new Map<Primitive[], Primitive[]>();
  const probe = new Vector3();
  const color = new Color();

  vertices.forEach(({ position, normal, primitives }, index) => {
    const getOcclusion = (step: number, occluders: Primitive[]) => {
      const { x, y, z } = probe.copy(position).addScaledVector(normal, step);
      return MathUtils.clamp(1 - field.getDistance(x, y, z, occluders) / step, 0, 1);
    };
    const occluders =
      occludersByBlock.get(primitives) ??
      field.primitives.filter((primitive) => primitive.isNear(position, OCCLUDER_RANGE));
    occludersByBlock.set(primitives, occluders);
    const occlusion =
      (getOcclusion(CREASE_STEP, primitives) + getOcclusion(OCCLUSION_STEP, occluders)) / 2;

    paint(position, primitives, color);
    color
      .multiplyScalar(MathUtils.clamp(1.04 - occlusion * 1.05, 0.25, 1))
      .toArray(colors, index * 3);
    position.toArray(positions, index * 3);
    normal.toArray(normals, index * 3);
  });

  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute('color', new BufferAttribute(colors, 3))
    .setIndex(new BufferAttribute(new Uint32Array(indices), 1));
}

function createHandGeometry(field: Field): BufferGeometry {
  const mesh = createSurfaceMesh(field, HAND_CELL_SIZE);
  return createGeometry(field, mesh, (_point, _primitives, color) => color.copy(SKIN));
}

export class Figure extends Object3D {
  private readonly fist = createHandGeometry(createHandField(FIST));
  private readonly openHand = createHandGeometry(createHandField(OPEN_HAND));
  private bodyGeometry?: BufferGeometry;

  constructor(private readonly material: Material) {
    super();
  }

  update(skeleton: Skeleton, highlight: Highlight, viewDirection: Vector3): void {
    const field = createBodyField(skeleton);
    const mesh = createSurfaceMesh(field, BODY_CELL_SIZE, viewDirection);
    this.bodyGeometry?.dispose();
    this.bodyGeometry = createGeometry(field, mesh, createPainter(skeleton, highlight));

    const hands = skeleton.sides.map(({ hand, isHandOpen }) => {
      const handMesh = new Mesh(isHandOpen ? this.openHand : this.fist, this.material);
      handMesh.applyMatrix4(hand);
      return handMesh;
    });
    this.clear().add(new Mesh(this.bodyGeometry, this.material), ...hands);
  }
}
