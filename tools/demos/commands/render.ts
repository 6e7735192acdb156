// Renders changed loops and posters: `npm run demos:render -- [--jobs N] [EXERCISE | PATTERN]...`.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';

import { createAssetIndex } from '../assetIndex';
import { bundlePage, renderStills, withPage } from '../browser';
import { type Exercise, readCatalogue, selectExercises } from '../catalogue';
import { createClip, getLoopProgresses } from '../clip';
import { encodeLoop, encodePoster, ENCODER_OPTIONS } from '../ffmpeg';
import { getMovement } from '../movements';
import { ASSET_INDEX_FILE, getLoopPath, getPosterPath, HASH_FILE } from '../paths';

const IMAGE_SIZE = 576;

const script = bundlePage();
/** By key, a hash of everything that determined the exercise's files. */
const hashes: Record<string, string> = JSON.parse(readFileSync(HASH_FILE, 'utf8'));

const hasAssets = (key: string) => existsSync(getLoopPath(key)) && existsSync(getPosterPath(key));

async function renderExercise(page: Page, exercise: Exercise): Promise<void> {
  const { key } = exercise;
  const progresses = getLoopProgresses(getMovement(key));
  // The return and the pauses repeat earlier frames, so each distinct frame is drawn once.
  const distinctProgresses = [...new Set(progresses)];
  const clip = createClip(exercise, distinctProgresses);
  const inputs = JSON.stringify([script, ENCODER_OPTIONS, IMAGE_SIZE, progresses, clip]);
  const hash = createHash('sha256').update(inputs).digest('hex').slice(0, 16);
  if (hashes[key] === hash && hasAssets(key)) return;

  const stills = await renderStills(page, clip, IMAGE_SIZE);
  const frames = progresses.flatMap(
    (progress) => stills[distinctProgresses.indexOf(progress)] ?? [],
  );
  await encodeLoop(frames, getLoopPath(key));
  await encodePoster(frames.slice(0, 1), getPosterPath(key));

  hashes[key] = hash;
  writeFileSync(HASH_FILE, `${JSON.stringify(hashes, Object.keys(hashes).sort(), 2)}\n`);
  console.log(`Rendered ${key}`);
}

async function renderExercises(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { jobs: { type: 'string', default: '2' } },
    allowPositionals: true,
  });
  const jobCount = Number(values.jobs);
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new Error(`--jobs must be a positive integer, not "${values.jobs}".`);
  }

  const queue = selectExercises(positionals).values();
  const drainQueue = async (page: Page) => {
    for (const exercise of queue) await renderExercise(page, exercise);
  };
  await Promise.all(Array.from({ length: jobCount }, () => withPage(script, drainQueue)));

  const keys = readCatalogue().map(({ key }) => key);
  writeFileSync(ASSET_INDEX_FILE, createAssetIndex(keys.filter(hasAssets)));
}

void renderExercises();
