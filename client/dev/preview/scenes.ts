import type { Picture } from '@/adapters/camera';
import { fitPhotoSize } from '@/adapters/photos';

import { getDeviceSettings } from './deviceSettings';

// localStorage holds about 5 MB.
const JPEG_QUALITY = 0.7;

const PERSON = `
  <rect x="-600" width="1800" height="800" fill="gainsboro"/>
  <rect x="-600" y="660" width="1800" height="140" fill="tan"/>
  <rect x="-600" y="644" width="1800" height="16" fill="whitesmoke"/>
  <ellipse cx="300" cy="738" rx="120" ry="14" opacity=".15"/>
  <g fill="none" stroke="peru" stroke-linecap="round" stroke-linejoin="round">
    <path d="M300 160v40" stroke-width="38"/>
    <path d="M238 224l-62 74M362 224l62 74" stroke-width="40"/>
    <path d="M176 298l-66 80M424 298l66 80" stroke-width="30"/>
    <path d="M270 440l-12 130M330 440l12 130" stroke-width="54"/>
    <path d="M258 570l-6 146-14 12M342 570l6 146 14 12" stroke-width="36"/>
  </g>
  <ellipse cx="300" cy="126" rx="37" ry="46" fill="peru"/>
  <path d="M262 122c-6-62 82-62 76 0-10-30-66-30-76 0z" fill="saddlebrown"/>
  <path d="M250 200l24-6q26 30 52 0l24 6q14 60 6 90l-6 106H250l-6-106q-8-30 6-90z" fill="teal"/>
  <path d="M248 390h104l16 116h-60l-8-50-8 50h-60z" fill="darkslategray"/>`;

const MEAL = `
  <rect width="600" height="800" fill="burlywood"/>
  <path d="M0 160h600M0 320h600M0 480h600M0 640h600" stroke="peru" stroke-width="3"/>
  <circle cx="306" cy="410" r="256" opacity=".15"/>
  <circle cx="300" cy="400" r="256" fill="whitesmoke"/>
  <circle cx="300" cy="400" r="214" fill="peru"/>
  <circle cx="300" cy="400" r="190" fill="tomato"/>
  <circle cx="300" cy="400" r="178" fill="khaki"/>
  <path d="M300 186v428M115 293l370 214M115 507l370-214" stroke="goldenrod" stroke-width="3"/>
  <g fill="none" stroke-linecap="round">
    <path d="M240 290h0M365 295h0M420 400h0M360 505h0M240 510h0M175 395h0" stroke="firebrick" stroke-width="60"/>
    <path d="M325 350l8-12M240 405l12 4M320 455l4 12M190 310l6-10M415 480l8-8" stroke="forestgreen" stroke-width="18"/>
  </g>`;

const BLANK = '<rect width="600" height="800" fill="dimgray"/>';

function createSvgUri(content: string, viewBox = [0, 0, 600, 800]): string {
  const [, , width, height] = viewBox;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}">${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

const SCENE_URIS: Record<string, string> = {
  person: createSvgUri(PERSON),
  landscape: createSvgUri(PERSON, [-100, 20, 800, 600]),
  meal: createSvgUri(MEAL),
  blank: createSvgUri(BLANK),
};

/** Returns the image that the simulated camera sees and the simulated library returns. */
export function getSceneUri(): string {
  const { cameraScene } = getDeviceSettings();
  const automaticScene = location.pathname.startsWith('/photos') ? 'person' : 'meal';
  return SCENE_URIS[cameraScene === 'automatic' ? automaticScene : cameraScene] ?? cameraScene;
}

/** Returns the image at `uri` as a resized JPEG in a data URL. */
export async function renderPicture(uri: string): Promise<Picture> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const size = fitPhotoSize(image);
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return { ...size, uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY) };
}
