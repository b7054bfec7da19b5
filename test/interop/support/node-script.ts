import type { NetworkHost } from './network-namespace';
import type { RunningProcess } from './process';

/** Runs a TypeScript file in the host's namespace. `@/` imports resolve as in the app. */
export function startNodeScript(
  host: NetworkHost,
  scriptPath: string,
  args: string[] = [],
): RunningProcess {
  return host.startProcess(process.execPath, [
    '--import',
    'tsx',
    scriptPath,
    ...args,
  ]);
}
