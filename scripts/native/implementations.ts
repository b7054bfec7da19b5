import { basename, join } from 'node:path';
import {
  compareLists,
  findCaptures,
  listPaths,
  MODULE_DIRECTORY,
  readServiceSources,
  readText,
} from './project-files';
import {
  findMissingKotlinMembers,
  findMissingSwiftMembers,
} from './spec-members';

const LANGUAGES = [
  {
    extension: 'swift',
    generatedDirectory: 'ios/swift',
    sourceDirectory: 'ios',
    findMissingMembers: findMissingSwiftMembers,
  },
  {
    extension: 'kt',
    generatedDirectory: 'android/kotlin',
    // The generated JNI code looks each class up in exactly this package.
    sourceDirectory: 'android/src/main/java/com/margelo/nitro/beamdeck',
    findMissingMembers: findMissingKotlinMembers,
  },
];

function checkLanguage(language: (typeof LANGUAGES)[number]): string[] {
  const { extension, generatedDirectory, sourceDirectory } = language;
  const specPaths = listPaths(
    join(MODULE_DIRECTORY, 'nitrogen/generated', generatedDirectory),
    /^Hybrid\w+Spec\.\w+$/,
  );
  const sourcePaths = listPaths(
    join(MODULE_DIRECTORY, sourceDirectory),
    /^Hybrid/,
  );

  return specPaths.flatMap(specPath => {
    const fileName = basename(specPath).replace(
      `Spec.${extension}`,
      `.${extension}`,
    );
    const sourcePath = sourcePaths.find(path => basename(path) === fileName);
    if (!sourcePath) {
      return [`${fileName} is missing`];
    }
    return language
      .findMissingMembers(readText(specPath), readText(sourcePath))
      .map(member => `${fileName} lacks ${member}`);
  });
}

/** Every spec member has its Swift and Kotlin, and the services create exactly the registered objects. */
export function checkImplementations(): string[] {
  const { autolinking } = JSON.parse(
    readText(join(MODULE_DIRECTORY, 'nitro.json')),
  );
  const createdNames = findCaptures(
    readServiceSources(),
    /createHybridObject<\w+>\(\s*'(\w+)'/g,
  );
  return [
    ...LANGUAGES.flatMap(checkLanguage),
    ...compareLists('nitro.json', Object.keys(autolinking), createdNames),
  ];
}
