// Writes contact sheets to screenshots/demos: `npm run demos:sheets -- [EXERCISE | PATTERN]...`.
import path from 'node:path';

import type { Page } from '@playwright/test';

import { bundlePage, renderStills, withPage } from '../browser';
import { type Exercise, selectExercises } from '../catalogue';
import { createClip } from '../clip';
import { SHEET_DIRECTORY } from '../paths';

const STILL_SIZE = 300;
const PROGRESSES = [0, 0.5, 1];
const COLUMN_COUNT = 2;
const EXERCISES_PER_SHEET = 10;

async function createFigureHtml(page: Page, exercise: Exercise): Promise<string> {
  const stills = await renderStills(page, createClip(exercise, PROGRESSES), STILL_SIZE);
  const images = stills.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  return `<div style="display:flex"><span style="position:absolute">${exercise.key}</span>${images.join('')}</div>`;
}

async function writeSheet(page: Page, exercises: Exercise[], fileName: string): Promise<void> {
  const figures = [];
  for (const exercise of exercises) figures.push(await createFigureHtml(page, exercise));
  const style = `display:inline-grid;grid-template-columns:repeat(${COLUMN_COUNT},auto);gap:4px;color:white;font:16px sans-serif`;
  await page.evaluate(
    (html) => (document.body.innerHTML = html),
    `<main style="${style}">${figures.join('')}</main>`,
  );
  const sheetPath = path.join(SHEET_DIRECTORY, fileName);
  await page.locator('main').screenshot({ path: sheetPath, timeout: 0 });
  console.log(sheetPath);
}

const exercises = selectExercises(process.argv.slice(2));
void withPage(bundlePage(), async (page) => {
  for (let index = 0; index * EXERCISES_PER_SHEET < exercises.length; index++) {
    const sheet = exercises.slice(index * EXERCISES_PER_SHEET, (index + 1) * EXERCISES_PER_SHEET);
    await writeSheet(page, sheet, `${sheet[0]?.key}.png`);
  }
});
