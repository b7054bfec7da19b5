import { execFileSync } from 'node:child_process';
import { join, relative } from 'node:path';
import { readText, runTool, withTemporaryDirectory } from './project-files';

const HERMES_COMPILER_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_SOURCE =
  /^(dev|test|bench|scripts|desktop-helper)\/|^(src|modules)\/.*\.test\./;

function checkBundle(platform: string, directory: string): string[] {
  const bundlePath = join(directory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(HERMES_COMPILER_PATH, [
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readText(sourceMapPath),
  );
  const sourcePaths = sources.map(source => relative('.', source));
  if (!sourcePaths.includes('App.tsx')) {
    return [`The ${platform} source map does not list App.tsx`];
  }
  return sourcePaths
    .filter(path => DEVELOPMENT_SOURCE.test(path))
    .map(path => `The ${platform} bundle contains ${path}`);
}

/** Both production bundles compile to Hermes bytecode, and contain no development code. */
export function checkBundles(): string[] {
  return withTemporaryDirectory(directory =>
    ['ios', 'android'].flatMap(platform => checkBundle(platform, directory)),
  );
}
