import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import {
  COMPILER_FLAGS,
  createCppBuilder,
  MODULE_DIRECTORY,
} from './network/cpp-build';

const NITRO_DIRECTORY = resolve('node_modules/react-native-nitro-modules/cpp');
const REACT_COMMON = resolve('node_modules/react-native/ReactCommon');
const CLASS_NAMES = [
  'HybridTcpSocket',
  'HybridNdiSender',
  'HybridSecureRandom',
];

const { outputDirectory, dispose } = createCppBuilder();

afterAll(dispose);

/** CocoaPods and Gradle flatten Nitro's headers into one directory. */
function linkNitroHeaders(): string {
  const headerDirectory = join(outputDirectory, 'NitroModules');
  mkdirSync(headerDirectory);
  readdirSync(NITRO_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.hpp'))
    .forEach(path =>
      symlinkSync(
        join(NITRO_DIRECTORY, path),
        join(headerDirectory, basename(path)),
      ),
    );
  return headerDirectory;
}

it('the C++ objects implement their generated specs', () => {
  const sourcePath = join(outputDirectory, 'objects.cpp');
  writeFileSync(
    sourcePath,
    CLASS_NAMES.map(
      name => `#include "${name}.cpp"
static_assert(std::is_default_constructible_v<margelo::nitro::beamdeck::${name}>);\n`,
    ).join('') + '#include "core/NdiOutput.cpp"\n',
  );
  const libraryDirectories = [
    outputDirectory,
    linkNitroHeaders(),
    join(REACT_COMMON, 'jsi'),
    join(REACT_COMMON, 'callinvoker'),
    join(MODULE_DIRECTORY, 'nitrogen/generated/shared/c++'),
  ];

  const result = spawnSync(
    'g++',
    [
      ...[...COMPILER_FLAGS, '-fsyntax-only', sourcePath],
      ...['-I', join(MODULE_DIRECTORY, 'cpp')],
      ...libraryDirectories.flatMap(directory => ['-isystem', directory]),
    ],
    { encoding: 'utf8' },
  );

  expect(result).toMatchObject({ status: 0, stderr: '' });
});
