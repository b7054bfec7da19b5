import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

export const MODULE_DIRECTORY = 'modules/beamdeck-native';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** The files under `directory` whose names match `pattern`, relative to it. */
export function listRelativePaths(directory: string, pattern = /./): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && pattern.test(entry.name))
    .map(entry => relative(directory, join(entry.parentPath, entry.name)));
}

export function listPaths(directory: string, pattern: RegExp): string[] {
  return listRelativePaths(directory, pattern).map(path =>
    join(directory, path),
  );
}

export function readServiceSources(): string {
  return listPaths('src/service', /\.tsx?$/)
    .map(readText)
    .join('\n');
}

/** The distinct values of the first group of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))];
}

export function compareLists(
  subject: string,
  actual: string[],
  expected: string[],
): string[] {
  return [
    ...expected
      .filter(value => !actual.includes(value))
      .map(value => `${subject}: ${value} is missing`),
    ...actual
      .filter(value => !expected.includes(value))
      .map(value => `${subject}: ${value} is not expected`),
  ];
}

/** Runs a program of an installed package, and returns its output. */
export function runTool(name: string, args: string[], cwd = '.'): string {
  return execFileSync(join(process.cwd(), 'node_modules/.bin', name), args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function withTemporaryDirectory<Result>(
  operation: (directory: string) => Result,
): Result {
  const directory = mkdtempSync(join(tmpdir(), 'beamdeck-'));
  try {
    return operation(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
