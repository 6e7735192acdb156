import { Vector3 } from 'three';

import type { Field } from './field';
import type { Primitive } from './primitive';

/** Grid points per axis, centred on the world's origin. A point's key is its index in the grid. */
const GRID_SIZE = 1024;
const STRIDES = [1, GRID_SIZE, GRID_SIZE ** 2] as const;
const CORNER_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7].map(
  (corner) => (corner & 1) + ((corner >> 1) & 1) * STRIDES[1] + (corner >> 2) * STRIDES[2],
);
/** For each axis, a bit per corner of a cell's lower face. */
const LOWER_FACE_MASKS = [0b01010101, 0b00110011, 0b00001111] as const;
/** Primitives are culled for blocks of these sizes in cells, from the smallest to the largest. */
const BLOCK_SIZES = [4, 16];
const SEED_FRACTIONS = [0.15, 0.5, 0.85];
const BACK_FACE_COSINE = -0.33;

export interface Vertex {
  position: Vector3;
  normal: Vector3;
  /** The primitives near enough to shape the vertex. The vertices of a block share the array. */
  primitives: Primitive[];
}

export interface SurfaceMesh {
  vertices: Vertex[];
  indices: number[];
}

/** Surface nets that flood-fill the cells on the surface, so that no other cell is sampled. */
class Mesher {
  private readonly vertices: Vertex[] = [];
  private readonly samples = new Map<number, number>();
  private readonly blocks = BLOCK_SIZES.map(() => new Map<number, Primitive[]>());
  private readonly visitedCells = new Set<number>();
  /** For each cell with a vertex, its index and a bit per corner that is inside the surface. */
  private readonly surfaceCells = new Map<number, { index: number; mask: number }>();
  private readonly corners = new Float64Array(8);
  private readonly point = new Vector3();

  constructor(
    private readonly field: Field,
    private readonly cellSize: number,
    private readonly viewDirection?: Vector3,
  ) {}

  createMesh(): SurfaceMesh {
    for (const { from, to } of this.field.primitives) {
      for (const fraction of SEED_FRACTIONS)
        this.fillFrom(this.findSurfaceCell(from.clone().lerp(to, fraction)));
    }
    return { vertices: this.vertices, indices: this.createFaces() };
  }

  private getPosition(key: number, target: Vector3): Vector3 {
    return target
      .set(key % GRID_SIZE, Math.floor(key / STRIDES[1]) % GRID_SIZE, Math.floor(key / STRIDES[2]))
      .subScalar(GRID_SIZE / 2)
      .multiplyScalar(this.cellSize);
  }

  private getPrimitives(key: number, level = 0): Primitive[] {
    const size = BLOCK_SIZES[level];
    const blocks = this.blocks[level];
    if (!size || !blocks) return this.field.primitives;
    const blockKey = key & ~((size - 1) * CORNER_OFFSETS[7]!);
    let primitives = blocks.get(blockKey);
    if (!primitives) {
      const halfSize = (size * this.cellSize) / 2;
      const center = this.getPosition(blockKey, new Vector3()).addScalar(halfSize);
      primitives = this.getPrimitives(key, level + 1).filter((primitive) =>
        primitive.isNear(center, halfSize * Math.sqrt(3) + Math.max(primitive.blend, 0.015)),
      );
      blocks.set(blockKey, primitives);
    }
    return primitives;
  }

  private getSample(key: number): number {
    let sample = this.samples.get(key);
    if (sample === undefined) {
      const { x, y, z } = this.getPosition(key, this.point);
      sample = this.field.getDistance(x, y, z, this.getPrimitives(key));
      this.samples.set(key, sample);
    }
    return sample;
  }

  /** Walks from `interior` toward the camera, along the nearest axis, to the surface. */
  private findSurfaceCell(interior: Vector3): number {
    const { x, y, z } = interior
      .divideScalar(this.cellSize)
      .round()
      .addScalar(GRID_SIZE / 2);
    const direction = [...(this.viewDirection ?? [1, 0, 0])];
    const magnitudes = direction.map(Math.abs);
    const axis = magnitudes.indexOf(Math.max(...magnitudes));
    const step = Math.sign(direction[axis]!) * STRIDES[axis]!;
    let key = x + y * STRIDES[1] + z * STRIDES[2];
    while (this.getSample(key + step) < 0) key += step;
    return Math.min(key, key + step);
  }

  private fillFrom(seed: number): void {
    const stack = [seed];
    for (let cell = stack.pop(); cell !== undefined; cell = stack.pop()) {
      if (this.visitedCells.has(cell)) continue;
      this.visitedCells.add(cell);

      let mask = 0;
      for (let corner = 0; corner < 8; corner++) {
        const sample = this.getSample(cell + CORNER_OFFSETS[corner]!);
        this.corners[corner] = sample;
        if (sample < 0) mask |= 1 << corner;
      }
      if (mask === 0 || mask === 255) continue;
      const vertex = this.createVertex(cell);
      if (this.viewDirection && vertex.normal.dot(this.viewDirection) < BACK_FACE_COSINE) continue;
      this.surfaceCells.set(cell, { index: this.vertices.length, mask });
      this.vertices.push(vertex);

      for (let axis = 0; axis < 3; axis++) {
        const lowerFace = LOWER_FACE_MASKS[axis]!;
        if (isFaceCrossed(mask, lowerFace)) stack.push(cell - STRIDES[axis]!);
        if (isFaceCrossed(mask, 255 - lowerFace)) stack.push(cell + STRIDES[axis]!);
      }
    }
  }

  /** Places a vertex at the mean of the points where the surface crosses the cell's edges. */
  private createVertex(cell: number): Vertex {
    const offset = this.point.set(0, 0, 0);
    let crossingCount = 0;
    for (let corner = 0; corner < 8; corner++) {
      const value = this.corners[corner]!;
      for (let bit = 1; bit < 8; bit *= 2) {
        const neighbor = this.corners[corner | bit]!;
        if (value < 0 === neighbor < 0) continue;
        const fraction = value / (value - neighbor);
        offset.x += bit === 1 ? fraction : corner & 1;
        offset.y += bit === 2 ? fraction : (corner >> 1) & 1;
        offset.z += bit === 4 ? fraction : corner >> 2;
        crossingCount++;
      }
    }
    const position = this.getPosition(cell, new Vector3()).addScaledVector(
      offset,
      this.cellSize / crossingCount,
    );
    const primitives = this.getPrimitives(cell);
    return { position, normal: this.getNormal(position, primitives), primitives };
  }

  /** Estimates the gradient from the four corners of a tetrahedron around the point. */
  private getNormal({ x, y, z }: Vector3, primitives: Primitive[]): Vector3 {
    const step = this.cellSize / 4;
    const a = this.field.getDistance(x + step, y - step, z - step, primitives);
    const b = this.field.getDistance(x - step, y - step, z + step, primitives);
    const c = this.field.getDistance(x - step, y + step, z - step, primitives);
    const d = this.field.getDistance(x + step, y + step, z + step, primitives);
    return new Vector3(a - b - c + d, c + d - a - b, b + d - a - c).normalize();
  }

  /** Returns a quad between the four cells around each grid edge that the surface crosses. */
  private createFaces(): number[] {
    const indices: number[] = [];
    this.surfaceCells.forEach(({ index: a, mask }, cell) => {
      const isInside = mask & 1;
      for (let axis = 0; axis < 3; axis++) {
        if (isInside === ((mask >> (1 << axis)) & 1)) continue;
        const u = STRIDES[(axis + 1) % 3]!;
        const v = STRIDES[(axis + 2) % 3]!;
        const b = this.surfaceCells.get(cell - u)?.index;
        const c = this.surfaceCells.get(cell - u - v)?.index;
        const d = this.surfaceCells.get(cell - v)?.index;
        if (b === undefined || c === undefined || d === undefined) continue;
        if (isInside) indices.push(a, b, c, a, c, d);
        else indices.push(a, c, b, a, d, c);
      }
    });
    return indices;
  }
}

const isFaceCrossed = (mask: number, faceMask: number) =>
  (mask & faceMask) !== 0 && (mask & faceMask) !== faceMask;

/** With `viewDirection`, a unit vector toward the camera, faces that point away are omitted. */
export const createSurfaceMesh = (field: Field, cellSize: number, viewDirection?: Vector3) =>
  new Mesher(field, cellSize, viewDirection).createMesh();
