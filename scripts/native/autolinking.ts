import { existsSync } from 'node:fs';
import { join } from 'node:path';
import packageManifest from '@/package.json';
import { compareLists, runTool } from './project-files';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

/** Our module and each dependency with native code are linked on both platforms. */
export function checkAutolinking(): string[] {
  const { dependencies }: CliConfig = JSON.parse(
    runTool('react-native', ['config']),
  );
  const nativeNames = Object.keys(packageManifest.dependencies).filter(name =>
    existsSync(join('node_modules', name, 'android')),
  );
  return ['ios', 'android'].flatMap(platform =>
    compareLists(
      `Autolinking on ${platform}`,
      Object.keys(dependencies).filter(
        name => dependencies[name].platforms[platform],
      ),
      ['beamdeck-native', ...nativeNames],
    ),
  );
}
