/** The page that draws clips. `browser.ts` bundles it and calls `window.renderClip`. */
import { Color, Object3D, Scene, WebGLRenderer } from 'three';

import { getBodySpheres } from '../body/field';
import type { Clip, Still } from '../clip';
import { getShapeSpheres } from '../equipment/shapes';
import { solveSkeleton } from '../pose/skeleton';
import { createCamera } from './camera';
import { Figure } from './figure';
import { Floor } from './floor';
import { createMaterials } from './materials';
import { PALETTE } from './palette';
import { createShapeMesh } from './shapeMesh';

const renderer = new WebGLRenderer({ antialias: true });
const materials = createMaterials(renderer);
const figure = new Figure(materials.skin);
const equipment = new Object3D();
const floor = new Floor();
const scene = new Scene().add(figure, equipment, floor.mesh);
scene.background = new Color(PALETTE.stage);

const getSubject = ({ pose, shapes }: Still) => [
  ...getBodySpheres(solveSkeleton(pose)),
  ...shapes.filter((shape) => !shape.isBackdrop).flatMap(getShapeSpheres),
];

/** Returns a base64 PNG of `size` by `size` pixels for each of the clip's stills. */
function renderClip(clip: Clip, size: number): string[] {
  const { camera, target, viewDirection } = createCamera(
    clip.view,
    clip.framing.flatMap(getSubject),
  );
  floor.mesh.position.set(target.x, 0, target.z);
  renderer.setSize(size, size);

  return clip.stills.map(({ pose, shapes }) => {
    const skeleton = solveSkeleton(pose);
    figure.update(skeleton, clip.highlight, viewDirection);
    equipment.clear();
    for (const shape of shapes) equipment.add(createShapeMesh(shape, materials[shape.material]));
    floor.update([...getBodySpheres(skeleton), ...shapes.flatMap(getShapeSpheres)]);
    renderer.render(scene, camera);
    return renderer.domElement.toDataURL('image/png').replace(/^.*,/, '');
  });
}

declare global {
  interface Window {
    renderClip: typeof renderClip;
  }
}

window.renderClip = renderClip;
