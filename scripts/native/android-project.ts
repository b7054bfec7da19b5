import { basename, dirname, join, parse } from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import colors from '@/src/libs/theme/colors.json';
import {
  compareLists,
  findCaptures,
  listPaths,
  readServiceSources,
  readText,
} from './project-files';

const SOURCE_DIRECTORY = 'android/app/src/main';
const BACKUP_RULE_FILES = [
  'data_extraction_rules.xml',
  'full_backup_content.xml',
];

function checkPermissions(): string[] {
  const manifest = readText(join(SOURCE_DIRECTORY, 'AndroidManifest.xml'));
  const requestedNames = findCaptures(
    readServiceSources(),
    /\bANDROID\.(\w+)/g,
  );
  return compareLists(
    'AndroidManifest.xml',
    findCaptures(
      manifest,
      /android\.permission\.(\w+)"(?! tools:node="remove")/g,
    ),
    ['INTERNET', ...requestedNames],
  );
}

function checkBackupRules(): string[] {
  const fileNames = findCaptures(
    readServiceSources(),
    /BACKUP_FILE_NAME = '(.+)'/g,
  );
  return BACKUP_RULE_FILES.flatMap(ruleFile =>
    compareLists(
      ruleFile,
      findCaptures(
        readText(join(SOURCE_DIRECTORY, 'res/xml', ruleFile)),
        /path="(.+?)"/g,
      ),
      fileNames,
    ),
  );
}

/** The resources that the file at `path` defines, each as `type/name`. */
function listResources(path: string): string[] {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${parse(path).name}`];
  }
  return [
    ...readText(path).matchAll(/<(color|string|style) name="(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
}

function checkResources(): string[] {
  const paths = listPaths(SOURCE_DIRECTORY, /\.xml$/);
  const resources = paths.flatMap(listResources);
  return paths.flatMap(path => [
    ...(XMLValidator.validate(readText(path)) === true
      ? []
      : [`${path} is not well-formed`]),
    ...findCaptures(readText(path), /@(\w+\/\w+)/g)
      .filter(reference => !resources.includes(reference))
      .map(reference => `${path}: @${reference} is missing`),
  ]);
}

function checkColors(): string[] {
  const themeColors: Record<string, string> = colors;
  return [
    ...readText(join(SOURCE_DIRECTORY, 'res/values/colors.xml')).matchAll(
      /name="(\w+)">(#\w+)/g,
    ),
  ]
    .filter(([, name, value]) => themeColors[name] !== value)
    .map(([, name]) => `colors.xml: ${name} differs from the theme`);
}

/** The manifest and the resources agree with the code that needs them. */
export function checkAndroidProject(): string[] {
  return [
    ...checkPermissions(),
    ...checkBackupRules(),
    ...checkResources(),
    ...checkColors(),
  ];
}
