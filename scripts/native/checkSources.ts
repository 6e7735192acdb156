// Checks the local module's Kotlin and Swift as far as is possible without a platform SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const MODULE_DIRECTORY = path.resolve(__dirname, '../../client/modules/lock-screen');
const MODELS_PATH = 'android/src/main/java/app/loadstar/lockscreen/Models.kt';
const RUN_ARGUMENTS = ['run', '--name', 'loadstar-native'];

const MISSING_TOOLS_MESSAGE = `The Kotlin and Swift checks need micromamba and the environment "loadstar-native". Create it from the repository root:

  micromamba create --yes --file scripts/native/environment.yml
`;

function runTool(args: string[]): void {
  execFileSync('micromamba', [...RUN_ARGUMENTS, ...args], {
    cwd: MODULE_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Returns the directory of the tools' environment. */
function requireTools(): string {
  const args = [...RUN_ARGUMENTS, 'printenv', 'CONDA_PREFIX'];
  const { status, stdout } = spawnSync('micromamba', args, { encoding: 'utf8' });
  if (status !== 0) throw new Error(MISSING_TOOLS_MESSAGE);
  return stdout.trim();
}

function checkKotlin(toolsDirectory: string, temporaryDirectory: string): void {
  // ktlint parses every file, including those that import the Android SDK.
  runTool(['ktlint', '--relative', '--log-level=warn']);

  const testLibrary = path.join(toolsDirectory, 'libexec/kotlin/lib/kotlin-test.jar');
  const classDirectory = path.join(temporaryDirectory, 'kotlin');
  const sources = [MODELS_PATH, 'test/ModelsTest.kt'];
  runTool(['kotlinc', '-Werror', '-classpath', testLibrary, '-d', classDirectory, ...sources]);
  const classPath = [classDirectory, testLibrary].join(path.delimiter);
  runTool(['kotlin', '-classpath', classPath, 'app.loadstar.lockscreen.ModelsTestKt']);
}

function checkSwift(): void {
  const sources = fs
    .readdirSync(path.join(MODULE_DIRECTORY, 'ios'))
    .filter((name) => name.endsWith('.swift'))
    .map((name) => path.join('ios', name));
  runTool(['python', path.join(__dirname, 'check_swift.py'), ...sources]);
}

export function checkSources(temporaryDirectory: string): void {
  checkKotlin(requireTools(), temporaryDirectory);
  checkSwift();
}
