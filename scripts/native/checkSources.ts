// Checks the Kotlin and Swift of the local modules and the watch apps without a platform SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const CLIENT_DIRECTORY = path.resolve(__dirname, '../../client');
const SOURCE_DIRECTORIES = ['modules', 'targets'];
const RUN_ARGUMENTS = ['run', '--name', 'loadstar-native'];

/** The Kotlin that imports nothing from Android, and its tests. */
const PURE_KOTLIN_SOURCES = [
  'modules/lock-screen/android/src/main/java/app/loadstar/lockscreen/Models.kt',
  'modules/lock-screen/test',
  'targets/wear/src/main/java/app/loadstar/wear/core',
  'targets/wear/test',
];
const TEST_CLASSES = ['app.loadstar.lockscreen.ModelsTestKt', 'app.loadstar.wear.core.MainKt'];

const SERIALIZATION_PLUGIN = 'libexec/kotlin/lib/kotlinx-serialization-compiler-plugin.jar';
const LIBRARIES = [
  'libexec/kotlin/lib/kotlin-stdlib.jar',
  'libexec/kotlin/lib/kotlin-test.jar',
  'libexec/kotlin/lib/kotlinx-coroutines-core-jvm.jar',
  // conda-forge has no package of kotlinx.serialization, but ktlint's jar includes it.
  'libexec/ktlint/ktlint-cli-all.jar',
];

const MISSING_TOOLS_MESSAGE = `The Kotlin and Swift checks need micromamba and the environment "loadstar-native". Create it from the repository root:

  micromamba create --yes --file scripts/native/environment.yml
`;

function runTool(args: string[]): void {
  execFileSync('micromamba', [...RUN_ARGUMENTS, ...args], {
    cwd: CLIENT_DIRECTORY,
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

/** Returns paths from the client directory. */
function listSources(extension: string): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(path.join(CLIENT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath)),
  );
}

function checkKotlin(toolsDirectory: string, temporaryDirectory: string): void {
  // ktlint parses every file, including those that import the Android SDK.
  const sources = listSources('.kt');
  runTool(['ktlint', '--relative', '--log-level=warn', ...sources]);
  console.log(`Kotlin: ${sources.length} files pass ktlint`);

  const classDirectory = path.join(temporaryDirectory, 'kotlin');
  const libraries = LIBRARIES.map((library) => path.join(toolsDirectory, library));
  runTool([
    'kotlinc',
    '-Werror',
    `-Xplugin=${path.join(toolsDirectory, SERIALIZATION_PLUGIN)}`,
    ...['-classpath', libraries.join(path.delimiter), '-d', classDirectory],
    ...PURE_KOTLIN_SOURCES,
  ]);
  const classPath = [classDirectory, ...libraries].join(path.delimiter);
  for (const testClass of TEST_CLASSES) runTool(['java', '-classpath', classPath, testClass]);
}

export function checkSources(temporaryDirectory: string): void {
  checkKotlin(requireTools(), temporaryDirectory);
  runTool(['python', path.join(__dirname, 'check_swift.py'), ...listSources('.swift')]);
}
