import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export interface RunningProcess {
  /** Standard output and standard error so far. */
  getOutput(): string;
  waitForOutput(pattern: RegExp): Promise<RegExpMatchArray>;
  writeLine(line: string): void;
  /** Sends SIGTERM and resolves when the process has exited. */
  stop(): Promise<void>;
}

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value,
  describeFailure: () => string,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${WAIT_TIMEOUT_MS} ms: ${describeFailure()}`);
}

export function startProcess(command: string, args: string[]): RunningProcess {
  const child = spawn(command, args);
  const exit = new Promise(resolve => child.once('close', resolve));
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  return {
    getOutput: () => output,
    waitForOutput: pattern =>
      waitUntil(
        () => output.match(pattern),
        () => `no ${pattern} from "${command} ${args.join(' ')}":\n${output}`,
      ),
    writeLine: line => child.stdin.write(`${line}\n`),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
