import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const CATALOGUE_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/loadstar/exercises/data');
export const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/assets/demos');
export const ASSET_INDEX_FILE = path.join(ASSET_DIRECTORY, 'index.ts');
export const SHEET_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots/demos');
export const HASH_FILE = path.join(import.meta.dirname, 'renderedHashes.json');
export const PAGE_ENTRY_POINT = path.join(import.meta.dirname, 'page/main.ts');

export const getLoopPath = (key: string) => path.join(ASSET_DIRECTORY, `${key}.mp4`);
export const getPosterPath = (key: string) => path.join(ASSET_DIRECTORY, `${key}.webp`);
