import type { NodePath, types } from '@babel/core';
import { readProgram, resolveImport, type Program } from './source-files';

/** The Babel plugin makes the callbacks of these functions worklets, with no directive. */
const WORKLETIZING_CALLEE =
  /^(useAnimated(Props|Reaction|ScrollHandler|Style)|useDerivedValue|useFrameCallback|with(Decay|Repeat|Spring|Timing)|scheduleOnUI)$/;
const STORE_NAME = /Store$/;

function getCalleeName({ parent }: NodePath): string {
  return parent.type === 'CallExpression' && parent.callee.type === 'Identifier'
    ? parent.callee.name
    : '';
}

function isWorklet(path: NodePath<types.Function>): boolean {
  const { body } = path.node;
  const directives = body.type === 'BlockStatement' ? body.directives : [];
  return (
    directives.some(directive => directive.value.value === 'worklet') ||
    WORKLETIZING_CALLEE.test(getCalleeName(path))
  );
}

/** Undefined if `declaration` is not a function of this project. */
function resolveFunction(
  sourcePath: string,
  declaration: NodePath | undefined,
): NodePath<types.Function> | undefined {
  if (declaration?.isImportSpecifier()) {
    const { source } = declaration.parent as types.ImportDeclaration;
    const { name } = declaration.node.imported as types.Identifier;
    const importedPath = resolveImport(sourcePath, source.value);
    return importedPath === undefined
      ? undefined
      : resolveFunction(
          importedPath,
          readProgram(importedPath).scope.getBinding(name)?.path,
        );
  }
  const value = declaration?.isVariableDeclarator()
    ? declaration.get('init')
    : declaration;
  return value?.isFunction() ? value : undefined;
}

function describeFault(
  sourcePath: string,
  worklet: NodePath<types.Function>,
  reference: NodePath<types.Identifier>,
): string | undefined {
  const { name } = reference.node;
  const declaration = reference.scope.getBinding(name)?.path;
  if (!declaration || worklet.isAncestor(declaration)) {
    return undefined;
  }
  if (STORE_NAME.test(name)) {
    return `${name} is a store`;
  }
  // A worklet copies what it captures when it is created, and is not hoisted.
  const isDeclaredLater =
    Number(declaration.node.start) > Number(worklet.node.start) &&
    declaration.getFunctionParent() === worklet.getFunctionParent();
  const target = resolveFunction(sourcePath, declaration);
  if (isDeclaredLater && (!target || isWorklet(target))) {
    return `${name} is declared after the worklet`;
  }
  const isScheduled =
    getCalleeName(reference) === 'scheduleOnRN' && reference.key === 0;
  return target && !isWorklet(target) && !isScheduled
    ? `${name} is not a worklet`
    : undefined;
}

/** One message for each captured name that would fail on a phone's UI runtime. */
export function listCaptureFaults(
  sourcePath: string,
  program: Program,
): string[] {
  const faults: string[] = [];
  program.traverse({
    TSType: path => path.skip(),
    Identifier(reference) {
      const worklet = reference.findParent(
        path => path.isFunction() && isWorklet(path),
      ) as NodePath<types.Function> | null;
      const fault =
        worklet &&
        reference.isReferenced() &&
        describeFault(sourcePath, worklet, reference);
      if (fault) {
        faults.push(`${sourcePath}:${reference.node.loc?.start.line} ${fault}`);
      }
    },
  });
  return faults;
}
