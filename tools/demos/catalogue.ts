import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'smol-toml';

import { CATALOGUE_DIRECTORY } from './paths';

export type Muscle =
  | 'chest'
  | 'back'
  | 'shoulders'
  | 'biceps'
  | 'triceps'
  | 'quads'
  | 'hamstrings'
  | 'glutes'
  | 'calves'
  | 'core';

export interface Exercise {
  /** The `demo_asset_key`. */
  key: string;
  pattern: string;
  primaryMuscle: Muscle;
  secondaryMuscles: Muscle[];
  requiredEquipment: string[];
}

function readPattern(fileName: string): Exercise[] {
  const tables = parse(readFileSync(path.join(CATALOGUE_DIRECTORY, fileName), 'utf8'));
  return Object.entries(tables).map(([id, value]) => {
    const table = value as Record<string, unknown>;
    return {
      key: String(table.demo_asset_key ?? id),
      pattern: path.parse(fileName).name,
      primaryMuscle: table.primary_muscle as Muscle,
      secondaryMuscles: (table.secondary_muscles ?? []) as Muscle[],
      requiredEquipment: (table.required_equipment ?? []) as string[],
    };
  });
}

export const readCatalogue = (): Exercise[] =>
  readdirSync(CATALOGUE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.toml'))
    .flatMap(readPattern);

/** Returns the exercises whose key or pattern is in `names`, or all of them if `names` is empty. */
export function selectExercises(names: string[]): Exercise[] {
  const catalogue = readCatalogue();
  if (names.length === 0) return catalogue;
  const matches = names.flatMap((name) => {
    const exercises = catalogue.filter(({ key, pattern }) => name === key || name === pattern);
    if (exercises.length === 0)
      throw new Error(`"${name}" is not an exercise or a movement pattern.`);
    return exercises;
  });
  return [...new Set(matches)];
}
