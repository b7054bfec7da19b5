import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseSync, traverse, type NodePath, type types } from '@babel/core';

export type Program = NodePath<types.Program>;

const programs = new Map<string, Program>();

/** The TypeScript files that ship in the app. */
export function listSourcePaths(): string[] {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map(path => join('src', path));
}

export function parseSource(path: string, source: string): Program {
  const file = parseSync(source, {
    filename: path,
    configFile: false,
    parserOpts: {
      plugins: path.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'],
    },
  });
  const visitedPrograms: Program[] = [];
  traverse(file as types.File, {
    Program: program => void visitedPrograms.push(program),
  });
  return visitedPrograms[0];
}

export function readProgram(path: string): Program {
  const program =
    programs.get(path) ?? parseSource(path, readFileSync(path, 'utf8'));
  programs.set(path, program);
  return program;
}

/** Undefined for a package or a JSON file. */
export function resolveImport(
  importerPath: string,
  specifier: string,
): string | undefined {
  const basePath = specifier.startsWith('.')
    ? join(dirname(importerPath), specifier)
    : specifier.replace(/^@\//, '');
  return [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
}
