import { execFileSync } from 'node:child_process';
import { startProcess, type RunningProcess } from './process';

export const INTERFACE_NAME = 'veth0';

export interface NetworkHost {
  address: string;
  /** Runs a command to completion and returns its standard output. */
  runCommand(command: string, args: string[]): string;
  /** The process is stopped when the pair is disposed. */
  startProcess(command: string, args: string[]): RunningProcess;
}

export interface NetworkPair {
  hosts: [NetworkHost, NetworkHost];
  dispose(): Promise<void>;
}

let pairCount = 0;

function runIp(commandLine: string): void {
  execFileSync('ip', commandLine.split(' '));
}

/**
 * Creates two network namespaces joined by a veth pair and by nothing else, so
 * broadcast and multicast reach no real network. Requires root.
 */
export function createNetworkPair(): NetworkPair {
  pairCount += 1;
  const names = ['a', 'b'].map(
    suffix => `beamdeck-${process.pid}-${pairCount}-${suffix}`,
  );
  const processes: RunningProcess[] = [];

  function configureHost(name: string, address: string): NetworkHost {
    runIp(`-n ${name} addr add ${address}/24 brd + dev ${INTERFACE_NAME}`);
    runIp(`-n ${name} link set lo up`);
    runIp(`-n ${name} link set ${INTERFACE_NAME} up`);
    runIp(`-n ${name} route add default dev ${INTERFACE_NAME}`);
    return {
      address,
      runCommand: (command, args) =>
        execFileSync('ip', ['netns', 'exec', name, command, ...args], {
          encoding: 'utf8',
          stdio: 'pipe',
        }),
      startProcess(command, args) {
        const child = startProcess('ip', [
          'netns',
          'exec',
          name,
          command,
          ...args,
        ]);
        processes.push(child);
        return child;
      },
    };
  }

  names.forEach(name => runIp(`netns add ${name}`));
  runIp(
    `-n ${names[0]} link add ${INTERFACE_NAME} type veth peer name ${INTERFACE_NAME} netns ${names[1]}`,
  );

  return {
    hosts: [
      configureHost(names[0], '10.77.0.1'),
      configureHost(names[1], '10.77.0.2'),
    ],
    async dispose() {
      await Promise.all(processes.map(child => child.stop()));
      names.forEach(name => runIp(`netns delete ${name}`));
    },
  };
}
