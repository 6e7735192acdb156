// Checks the Kotlin and Swift sources, generates both native projects without compiling them, and
// exports the store build's Hermes bundles: `npm run check:native`.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { checkProjects } from './native/checkProjects';
import { checkSources } from './native/checkSources';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'client');
const PLATFORMS = ['ios', 'android'];

// Source maps name each module by its path from the repository root.
const ENTRY_SOURCE = '/client/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/client\/(dev\/|test\/|.*\.test\.tsx?$)/;

function runExpo(args: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, CI: '1', APP_VARIANT: 'store', API_URL: 'https://api.example.com' },
  });
}

function checkBundle(exportDirectory: string, platform: string): void {
  const metadata = fs.readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8');
  const bundlePath = path.join(exportDirectory, JSON.parse(metadata).fileMetadata[platform].bundle);
  if (!bundlePath.endsWith('.hbc')) throw new Error(`${bundlePath} is not Hermes bytecode.`);

  const sources: string[] = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // Without this, a change in the path format would make the next check pass on any bundle.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
  }

  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/ or tests`);
}

function checkExports(temporaryDirectory: string): void {
  const exportDirectory = path.join(temporaryDirectory, 'export');
  runExpo(['export', '--source-maps', '--output-dir', exportDirectory], CLIENT_DIRECTORY);
  for (const platform of PLATFORMS) checkBundle(exportDirectory, platform);
}

/** Runs in a copy, because prebuild rewrites package.json and any existing native project. */
function checkPrebuild(temporaryDirectory: string): void {
  const projectDirectory = path.join(temporaryDirectory, 'client');
  const excludedPaths = PLATFORMS.map((platform) => path.join(CLIENT_DIRECTORY, platform));
  fs.cpSync(CLIENT_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !excludedPaths.includes(source),
  });
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install', '--platform', 'all'], projectDirectory);
  checkProjects(projectDirectory);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'loadstar-native-'));
try {
  checkSources(temporaryDirectory);
  checkPrebuild(temporaryDirectory);
  checkExports(temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
