// Writes the licences of the packages that ship in the app. With --check, fails if they are stale.
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'client/assets/licences.json');
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Dependencies that run only at build time, in Node or in a browser. Theirs are skipped too. */
const UNSHIPPED_PATTERN = new RegExp(
  `^(${[
    '@babel/(?!runtime).*|babel-.*|@types/.*|hermes-compiler|metro-source-map|react-devtools-core',
    '@expo/(cli|config.*|env|fingerprint|image-utils|local-build-.*|metro|metro-config|plist)',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)|@bacons/apple-targets',
    'expo-(build-properties|dev-client|modules-autolinking)',
    'commander|comment-json|convert-source-map|lightningcss|tinyglobby|ws|xml2js|yargs',
    'follow-redirects|form-data|https-proxy-agent',
    '@radix-ui/react-tabs|barcode-detector|canvaskit-wasm|firebase|fontfaceobserver|vaul',
  ].join('|')})$`,
);

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

const lockedPackages: Record<string, LockedPackage> = JSON.parse(
  fs.readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
).packages;

/** Returns the directory in which Node finds `name` from `directory`. */
function resolveDependency(directory: string, name: string): string {
  const candidate = path.posix.join(directory, 'node_modules', name);
  if (candidate in lockedPackages) return candidate;
  if (directory === '.') throw new Error(`package-lock.json does not list ${name}.`);
  return resolveDependency(path.posix.dirname(directory), name);
}

/** Maps the name of each direct and indirect dependency of the app to its directory. */
function listShippedPackages(): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  // Iterating a Set also visits the entries that are added meanwhile.
  const directories = new Set(['client']);
  for (const directory of directories) {
    for (const name of Object.keys(lockedPackages[directory]?.dependencies ?? {})) {
      if (UNSHIPPED_PATTERN.test(name)) continue;
      const dependencyDirectory = resolveDependency(directory, name);
      directories.add(dependencyDirectory);
      if (!directoriesByName.has(name)) directoriesByName.set(name, dependencyDirectory);
    }
  }
  return directoriesByName;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to a phone's width. */
function unwrapText(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readLicenceText(directory: string): string {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return fs
    .readdirSync(absoluteDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map(({ name }) => name)
    .sort()
    .map((name) => unwrapText(fs.readFileSync(path.join(absoluteDirectory, name), 'utf8')))
    .join('\n\n');
}

const packages = [...listShippedPackages()]
  .sort(([first], [second]) => (first < second ? -1 : 1))
  .map(([name, directory]) => ({
    name,
    licence: lockedPackages[directory]?.license ?? null,
    text: readLicenceText(directory),
  }));
const texts = [...new Set(packages.map(({ text }) => text))];
const output = `${JSON.stringify(
  {
    packages: packages.map(({ text, ...rest }) => ({ ...rest, textIndex: texts.indexOf(text) })),
    texts,
    bodyMapText: readLicenceText('client/assets/muscles'),
  },
  null,
  2,
)}\n`;

if (!process.argv.includes('--check')) {
  fs.writeFileSync(OUTPUT_PATH, output);
} else if (fs.readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  console.error('client/assets/licences.json is out of date. Run `npm run generate:licences`.');
  process.exitCode = 1;
}
