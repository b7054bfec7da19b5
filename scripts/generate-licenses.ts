/** Writes the licence list of the About page. Run `npm run generate:licenses` after changing `dependencies`. */
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { LicenseEntry } from '../src/types/license.type';

const OUTPUT_PATH = 'src/libs/licenses/generated/licenses.json';
/** Also matches `LICENSE_FONT`, which the font packages add. */
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

/** Production packages depend on these for building. None of their code reaches the app. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime$)|babel-|@types\/|@jest\/|jest-|metro(-|$)(?!runtime)|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|yargs|glob|semver|lightningcss|hermes-compiler|react-devtools-core|ws|plist|find-up|convert-source-map)$)/;

/** Native code and fonts that arrive inside another package, or through Gradle or CocoaPods. */
const EMBEDDED_COMPONENTS: LicenseEntry[] = [
  { name: 'AndroidX Media3', license: 'Apache-2.0', text: '' },
  { name: 'Hermes', license: 'MIT', text: '' },
  { name: 'Material Design Icons font', license: 'Apache-2.0', text: '' },
  { name: 'Skia', license: 'BSD-3-Clause', text: '' },
];

interface Manifest {
  license?: string;
  /** The older form of `license`. */
  licenses?: { type: string }[];
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  const searchPaths =
    createRequire(path.join(parentDirectory, 'package.json')).resolve.paths(
      'any-package',
    ) ?? [];
  const directory = searchPaths
    .map(searchPath => path.join(searchPath, name))
    .find(existsSync);
  if (!directory) {
    throw new Error(
      `Package ${name}, a dependency of ${parentDirectory}, is not installed`,
    );
  }
  return directory;
}

/** Joins hard-wrapped lines, so that the text wraps to the width of a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry =>
      unwrapParagraphs(readFileSync(path.join(directory, entry.name), 'utf8')),
    )
    .join('\n\n');
}

function collectEntries(
  parentDirectory: string,
  entries: Map<string, LicenseEntry>,
): void {
  for (const name of Object.keys(
    readManifest(parentDirectory).dependencies ?? {},
  )) {
    if (entries.has(name) || BUILD_TOOL_PATTERN.test(name)) {
      continue;
    }
    const directory = findPackageDirectory(name, parentDirectory);
    const manifest = readManifest(directory);
    const license = manifest.license ?? manifest.licenses?.[0].type;
    if (!license) {
      throw new Error(`Package ${name} has no license field`);
    }
    entries.set(name, { name, license, text: readLicenseText(directory) });
    collectEntries(directory, entries);
  }
}

const entries = new Map(EMBEDDED_COMPONENTS.map(entry => [entry.name, entry]));
collectEntries(process.cwd(), entries);
const sortedEntries = [...entries.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortedEntries, null, 2)}\n`);
console.log(`Wrote ${sortedEntries.length} licences to ${OUTPUT_PATH}`);
