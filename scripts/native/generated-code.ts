import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import {
  compareLists,
  listRelativePaths,
  MODULE_DIRECTORY,
  readText,
  runTool,
  withTemporaryDirectory,
} from './project-files';

/** The committed bindings are what `nitrogen` generates from the specs. */
export function checkGeneratedCode(): string[] {
  const committedDirectory = join(MODULE_DIRECTORY, 'nitrogen/generated');

  return withTemporaryDirectory(directory => {
    cpSync(join(MODULE_DIRECTORY, 'src'), join(directory, 'src'), {
      recursive: true,
    });
    cpSync(join(MODULE_DIRECTORY, 'nitro.json'), join(directory, 'nitro.json'));
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
    runTool('nitrogen', ['src'], directory);

    const freshDirectory = join(directory, 'nitrogen/generated');
    const freshPaths = listRelativePaths(freshDirectory);
    const committedPaths = listRelativePaths(committedDirectory);
    const stalePaths = freshPaths.filter(
      path =>
        committedPaths.includes(path) &&
        readText(join(freshDirectory, path)) !==
          readText(join(committedDirectory, path)),
    );
    return [
      ...compareLists(committedDirectory, committedPaths, freshPaths),
      ...stalePaths.map(
        path => `${path} is stale: run npx nitrogen in ${MODULE_DIRECTORY}`,
      ),
    ];
  });
}
