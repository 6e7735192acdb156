import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createAssetIndex } from '../assetIndex';
import { readCatalogue } from '../catalogue';
import { ASSET_DIRECTORY, ASSET_INDEX_FILE, getLoopPath, getPosterPath } from '../paths';

const MAX_TOTAL_BYTES = 12_000_000;

const keys = readCatalogue().map(({ key }) => key);
const expectedPaths = keys.flatMap((key) => [getLoopPath(key), getPosterPath(key)]);
const actualPaths = readdirSync(ASSET_DIRECTORY)
  .map((fileName) => path.join(ASSET_DIRECTORY, fileName))
  .filter((filePath) => filePath !== ASSET_INDEX_FILE);

test('every exercise has a loop and a poster', () => {
  assert.deepEqual(
    expectedPaths.filter((filePath) => !actualPaths.includes(filePath)),
    [],
  );
});

test('no asset is unused', () => {
  assert.deepEqual(
    actualPaths.filter((filePath) => !expectedPaths.includes(filePath)),
    [],
  );
});

test('no two exercises share a loop or a poster', () => {
  const contents = new Set(expectedPaths.map((filePath) => readFileSync(filePath, 'base64')));

  assert.equal(contents.size, 2 * keys.length);
});

test('the asset index lists every exercise', () => {
  assert.equal(readFileSync(ASSET_INDEX_FILE, 'utf8'), createAssetIndex(keys));
});

test('the assets fit in 12 MB', () => {
  const totalBytes = actualPaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);

  assert.ok(totalBytes <= MAX_TOTAL_BYTES, `The assets take ${totalBytes} bytes.`);
});
