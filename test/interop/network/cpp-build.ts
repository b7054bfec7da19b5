import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const MODULE_DIRECTORY = resolve('modules/beamdeck-native');
const CORE_DIRECTORY = join(MODULE_DIRECTORY, 'cpp/core');
export const COMPILER_FLAGS = ['-std=c++20', '-Wall', '-Wextra', '-Werror'];

/** Compiles programs of ./cpp into a temporary directory. */
export function createCppBuilder() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'beamdeck-cpp-'));
  let programCount = 0;
  return {
    outputDirectory,
    buildProgram(mainName: string, coreNames: string[], flags: string[]) {
      const programPath = join(outputDirectory, `program-${programCount++}`);
      execFileSync('g++', [
        ...[...COMPILER_FLAGS, '-g', '-pthread', '-I', CORE_DIRECTORY],
        join(__dirname, 'cpp', mainName),
        ...coreNames.map(name => join(CORE_DIRECTORY, name)),
        ...[...flags, '-o', programPath],
      ]);
      return programPath;
    },
    dispose: () => rmSync(outputDirectory, { recursive: true }),
  };
}
