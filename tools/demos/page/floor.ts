import {
  CanvasTexture,
  CircleGeometry,
  LinearFilter,
  Mesh,
  MeshBasicMaterial,
  SRGBColorSpace,
  type Vector3,
} from 'three';

import { PALETTE } from './palette';

const RADIUS = 1.7;
const TEXTURE_SIZE = 256;
const TEXELS_PER_METRE = TEXTURE_SIZE / (2 * RADIUS);
/** A wide ambient shadow and a tight contact shadow. Each fades with height over `falloff`. */
const SHADOW_LAYERS = [
  { falloff: 1.3, blurTexels: 8, opacity: 0.6 },
  { falloff: 0.07, blurTexels: 1.5, opacity: 0.85 },
];

export interface Occluder {
  center: Vector3;
  radius: number;
}

function createContext(): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(TEXTURE_SIZE, TEXTURE_SIZE);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2D context.');
  return context;
}

/** A pool of light on the floor, with the blurred shadow of whatever is above it. */
export class Floor {
  private readonly context = createContext();
  private readonly shadowContext = createContext();
  private readonly texture = new CanvasTexture(this.context.canvas);
  readonly mesh = new Mesh(
    new CircleGeometry(RADIUS, 32).rotateX(-Math.PI / 2),
    new MeshBasicMaterial({ map: this.texture, depthWrite: false }),
  );

  constructor() {
    this.texture.colorSpace = SRGBColorSpace;
    this.texture.generateMipmaps = false;
    this.texture.minFilter = LinearFilter;
    this.mesh.renderOrder = -1;
  }

  update(occluders: Occluder[]): void {
    const { context, shadowContext } = this;
    const middle = TEXTURE_SIZE / 2;
    const gradient = context.createRadialGradient(middle, middle, 0, middle, middle, middle * 0.92);
    gradient.addColorStop(0, PALETTE.floor);
    gradient.addColorStop(1, PALETTE.stage);
    context.filter = 'none';
    context.fillStyle = gradient;
    context.fillRect(0, 0, TEXTURE_SIZE, TEXTURE_SIZE);

    const heights = this.getHeightMap(occluders);
    shadowContext.fillStyle = PALETTE.shadow;
    shadowContext.fillRect(0, 0, TEXTURE_SIZE, TEXTURE_SIZE);
    const image = shadowContext.getImageData(0, 0, TEXTURE_SIZE, TEXTURE_SIZE);
    for (const { falloff, blurTexels, opacity } of SHADOW_LAYERS) {
      heights.forEach((height, index) => {
        image.data[index * 4 + 3] =
          height === Infinity ? 0 : 255 * opacity * Math.exp(-height / falloff);
      });
      shadowContext.putImageData(image, 0, 0);
      context.filter = `blur(${blurTexels}px)`;
      context.drawImage(shadowContext.canvas, 0, 0);
    }
    this.texture.needsUpdate = true;
  }

  /** Returns the height of the lowest occluder above each texel. */
  private getHeightMap(occluders: Occluder[]): Float32Array {
    const heights = new Float32Array(TEXTURE_SIZE ** 2).fill(Infinity);
    for (const { center, radius } of occluders) {
      const centerU = (center.x - this.mesh.position.x + RADIUS) * TEXELS_PER_METRE - 0.5;
      const centerV = (center.z - this.mesh.position.z + RADIUS) * TEXELS_PER_METRE - 0.5;
      const extent = radius * TEXELS_PER_METRE + 0.5;
      const height = Math.max(0, center.y - radius);
      for (let v = Math.ceil(centerV - extent); v <= centerV + extent; v++) {
        for (let u = Math.ceil(centerU - extent); u <= centerU + extent; u++) {
          const isCovered = (u - centerU) ** 2 + (v - centerV) ** 2 <= extent ** 2;
          const index = v * TEXTURE_SIZE + u;
          if (isCovered && u >= 0 && u < TEXTURE_SIZE && height < (heights[index] ?? 0))
            heights[index] = height;
        }
      }
    }
    return heights;
  }
}
