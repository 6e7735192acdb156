import {
  CanvasTexture,
  DirectionalLight,
  HemisphereLight,
  LinearFilter,
  Mesh,
  MeshMatcapMaterial,
  MeshStandardMaterial,
  type MeshStandardMaterialParameters,
  OrthographicCamera,
  Scene,
  SphereGeometry,
  SRGBColorSpace,
  type WebGLRenderer,
} from 'three';

import type { MaterialName } from '../equipment/shapes';
import { PALETTE } from './palette';

const MATCAP_SIZE = 128;

/** A sky, a key, a rim and a fill light, in camera space. */
function createLights() {
  const createLight = (color: string, intensity: number, x: number, y: number, z: number) => {
    const light = new DirectionalLight(color, intensity);
    light.position.set(x, y, z);
    return light;
  };
  return [
    new HemisphereLight('#EEF3FF', '#56627C', 1.5),
    createLight('#FFF7EE', 2.35, -0.5, 0.6, 0.62),
    createLight('#B8D4FF', 1.7, 0.66, 0.45, -0.6),
    createLight('#CFDCFF', 0.35, 0.8, 0, 0.6),
  ];
}

/** Bakes the lighting into a matcap, which costs one texture lookup per pixel. */
function bakeMaterial(renderer: WebGLRenderer, parameters: MeshStandardMaterialParameters) {
  const sphere = new Mesh(new SphereGeometry(1.015, 64, 48), new MeshStandardMaterial(parameters));
  renderer.render(
    new Scene().add(sphere, ...createLights()),
    new OrthographicCamera(-1, 1, 1, -1, -2, 2),
  );
  const canvas = new OffscreenCanvas(MATCAP_SIZE, MATCAP_SIZE);
  canvas.getContext('2d')?.drawImage(renderer.domElement, 0, 0);
  const matcap = new CanvasTexture(canvas);
  matcap.colorSpace = SRGBColorSpace;
  matcap.generateMipmaps = false;
  matcap.minFilter = LinearFilter;
  return new MeshMatcapMaterial({ matcap });
}

export function createMaterials(
  renderer: WebGLRenderer,
): Record<MaterialName | 'skin', MeshMatcapMaterial> {
  renderer.setSize(MATCAP_SIZE, MATCAP_SIZE);
  const skin = bakeMaterial(renderer, { color: 'white', roughness: 0.45 });
  skin.vertexColors = true;
  return {
    skin,
    steel: bakeMaterial(renderer, { color: PALETTE.steel, roughness: 0.32, metalness: 0.4 }),
    weight: bakeMaterial(renderer, { color: PALETTE.weight, roughness: 0.45 }),
    frame: bakeMaterial(renderer, { color: PALETTE.frame, roughness: 0.5, metalness: 0.1 }),
    padding: bakeMaterial(renderer, { color: PALETTE.padding, roughness: 0.6 }),
    wall: bakeMaterial(renderer, { color: PALETTE.wall, roughness: 1 }),
    band: bakeMaterial(renderer, { color: PALETTE.band, roughness: 0.6 }),
  };
}
