import type { NodePath } from '@babel/core';
import postcss from 'postcss';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import tailwind from 'tailwindcss';
import loadConfig from 'tailwindcss/loadConfig';
import type { Program } from './source-files';

const CLASS_HOLDER_NAME = /class(name|es)?$/i;

/** Whether `path` is, or is part of, the value of a prop, variable or key such as `className` or `rowClasses`. */
function isClassValue(path: NodePath): boolean {
  const { parentPath: parent } = path;
  if (parent?.isJSXAttribute()) {
    return CLASS_HOLDER_NAME.test(parent.get('name').toString());
  }
  if (parent?.isVariableDeclarator()) {
    return CLASS_HOLDER_NAME.test(parent.get('id').toString());
  }
  if (parent?.isObjectProperty()) {
    return CLASS_HOLDER_NAME.test(parent.get('key').toString());
  }
  if (parent?.isAssignmentPattern()) {
    return CLASS_HOLDER_NAME.test(parent.get('left').toString());
  }
  const passesValue =
    parent?.isJSXExpressionContainer() ||
    parent?.isTemplateLiteral() ||
    parent?.isConditionalExpression();
  return Boolean(parent && passesValue && isClassValue(parent));
}

export function listClassNames(program: Program): string[] {
  const texts: string[] = [];
  program.traverse({
    StringLiteral(path) {
      texts.push(isClassValue(path) ? path.node.value : '');
    },
    TemplateElement(path) {
      texts.push(isClassValue(path) ? path.node.value.raw : '');
    },
  });
  return texts.flatMap(text => text.split(/\s+/)).filter(Boolean);
}

/**
 * The classes that have no effect on a phone, or that set a variable or animate.
 * NativeWind remounts a component that gains one of the latter between renders.
 */
export async function listUnsupportedClassNames(
  classNames: string[],
): Promise<string[]> {
  // NativeWind's preset selects its native plugins by this variable.
  process.env.NATIVEWIND_OS = 'ios';
  const config = {
    ...loadConfig(`${process.cwd()}/tailwind.config.js`),
    content: [{ raw: classNames.join(' ') }],
  };
  const { css } = await postcss([tailwind(config)]).process(
    '@tailwind utilities;',
    { from: undefined },
  );
  const { rules = {} } = cssToReactNativeRuntime(css);
  return [...new Set(classNames)].filter(className => {
    const rule = rules[className];
    return !rule || rule.warnings || rule.variables || rule.animation;
  });
}
