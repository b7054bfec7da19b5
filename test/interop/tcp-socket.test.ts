import { execFileSync } from 'node:child_process';
import { createCppBuilder } from './network/cpp-build';
import {
  createNetworkPair,
  INTERFACE_NAME,
  type NetworkPair,
} from './support/network-namespace';

const CASE_TIMEOUT_SEC = '60';

const builder = createCppBuilder();
const programPath = builder.buildProgram(
  'async-socket-test.cpp',
  ['AsyncSocket.cpp', 'PosixSockets.cpp'],
  ['-fsanitize=address,undefined', '-fno-sanitize-recover=all'],
);
const caseNames = execFileSync(programPath, ['--list'], { encoding: 'utf8' })
  .trim()
  .split('\n');
let pair: NetworkPair;

function runProgram(argument: string): string {
  return pair.hosts[0].runCommand('timeout', [
    CASE_TIMEOUT_SEC,
    programPath,
    argument,
  ]);
}

beforeAll(() => {
  pair = createNetworkPair();
});

afterAll(async () => {
  await pair.dispose();
  builder.dispose();
});

describe('under AddressSanitizer, the socket', () => {
  it.each(caseNames)('%s', caseName => {
    expect(runProgram(caseName)).toBe('passed');
  });
});

it('lists the address of the network interface, and not loopback', () => {
  expect(runProgram('--addresses')).toBe(
    `${INTERFACE_NAME} ${pair.hosts[0].address}\n`,
  );
});
