import type { BodyPart, Slug } from 'react-native-body-highlighter';
import { bodyBack } from 'react-native-body-highlighter/dist/assets/bodyBack';
import { bodyFemaleBack } from 'react-native-body-highlighter/dist/assets/bodyFemaleBack';
import { bodyFemaleFront } from 'react-native-body-highlighter/dist/assets/bodyFemaleFront';
import { bodyFront } from 'react-native-body-highlighter/dist/assets/bodyFront';

const MUSCLES_BY_SLUG: Partial<Record<Slug, string>> = {
  abs: 'core',
  biceps: 'biceps',
  calves: 'calves',
  chest: 'chest',
  deltoids: 'shoulders',
  gluteal: 'glutes',
  hamstring: 'hamstrings',
  'lower-back': 'back',
  obliques: 'core',
  quadriceps: 'quads',
  trapezius: 'back',
  triceps: 'triceps',
  'upper-back': 'back',
};

const NUMBER = String.raw`[ ,]?-?(?:\d*\.\d+|\d+)`;
const RELATIVE_START = new RegExp(`^m(${NUMBER}${NUMBER}) ?([a-z])?`, 'i');

/** A leading "m" is absolute only in a path of its own. Pairs that follow it are relative lines. */
function makeStartAbsolute(path: string): string {
  if (!path.startsWith('m')) return path;
  return path.replace(RELATIVE_START, (_, point, command = 'l') => `M${point}${command}`);
}

/** Each part's SVG path. `muscle` is null for a part that the app does not count sets for. */
function convertParts(parts: BodyPart[]) {
  return parts.map(({ slug, path }) => ({
    muscle: (slug && MUSCLES_BY_SLUG[slug]) ?? null,
    path: [path?.common ?? [], path?.left ?? [], path?.right ?? []]
      .flat()
      .map(makeStartAbsolute)
      .join(''),
  }));
}

/** The front and the back of each figure. */
export const BODY_FIGURES = {
  male: [convertParts(bodyFront), convertParts(bodyBack)],
  female: [convertParts(bodyFemaleFront), convertParts(bodyFemaleBack)],
};
