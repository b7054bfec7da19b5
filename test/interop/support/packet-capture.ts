import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { INTERFACE_NAME, type NetworkHost } from './network-namespace';

export const DECODE_PROBLEM_FILTER =
  '_ws.malformed || _ws.expert.severity >= warning';

export interface PacketCapture {
  /** Waits until tshark has printed a packet summary that matches `pattern`. */
  waitForPacket(pattern: RegExp): Promise<unknown>;
  stop(): Promise<void>;
  /** One row of `fields` per captured packet that matches the display `filter`. */
  readFields(filter: string, fields: string[]): string[][];
}

/** Captures the host's UDP traffic with tshark, into `outputDirectory`. */
export async function startPacketCapture(
  host: NetworkHost,
  outputDirectory: string,
): Promise<PacketCapture> {
  const capturePath = join(outputDirectory, 'capture.pcapng');
  const tshark = host.startProcess('tshark', [
    ...['-n', '-l', '-P', '-f', 'udp'],
    ...['-i', INTERFACE_NAME, '-w', capturePath],
  ]);
  await tshark.waitForOutput(/Capture started/);

  return {
    waitForPacket: tshark.waitForOutput,
    stop: tshark.stop,
    readFields: (filter, fields) =>
      execFileSync(
        'tshark',
        [
          ...['-n', '-r', capturePath, '-Y', filter, '-T', 'fields'],
          ...fields.flatMap(field => ['-e', field]),
        ],
        { encoding: 'utf8', stdio: 'pipe' },
      )
        .split('\n')
        .filter(line => line !== '')
        .map(line => line.split('\t')),
  };
}
