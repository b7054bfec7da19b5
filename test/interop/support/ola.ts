import {
  chmodSync,
  existsSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { NetworkHost } from './network-namespace';
import { waitUntil } from './process';

/** Disabled, so that OLA opens no hardware and Art-Net is device 1. */
const OTHER_PLUGINS =
  'dmx4linux dummy e131 espnet ftdidmx gpio karate kinet milinst nanoleaf opendmx openpixelcontrol osc pathport renard sandnet shownet spi spidmx stageprofi uartdmx usbdmx usbserial';

export interface OlaNode {
  /** Resolves with the channel values of the newest frame, once `isExpected` accepts them. */
  waitForLastFrame(
    isExpected: (channels: number[]) => boolean,
  ): Promise<number[]>;
}

/** Starts OLA as an Art-Net node that outputs the 15-bit `portAddress`, and records it. */
export async function startOlaNode(
  host: NetworkHost,
  outputDirectory: string,
  portAddress: number,
): Promise<OlaNode> {
  const configDirectory = join(outputDirectory, 'ola');
  const showPath = join(outputDirectory, 'show.txt');
  const olaUniverse = String(portAddress & 0x0f);
  mkdirSync(configDirectory);
  chmodSync(outputDirectory, 0o755);
  for (const plugin of OTHER_PLUGINS.split(' ')) {
    writeFileSync(
      join(configDirectory, `ola-${plugin}.conf`),
      'enabled = false\n',
    );
  }
  writeFileSync(
    join(configDirectory, 'ola-artnet.conf'),
    [
      'enabled = true',
      `ip = ${host.address}`,
      `net = ${portAddress >> 8}`,
      `subnet = ${(portAddress >> 4) & 0x0f}`,
      'short_name = Interop node\n',
    ].join('\n'),
  );

  // olad refuses to run as root.
  const olad = host.startProcess('setpriv', [
    ...['--reuid=nobody', '--regid=nogroup', '--clear-groups'],
    ...['olad', '-l', '3', '-c', configDirectory],
    ...['--no-http', '--no-register-with-dns-sd'],
  ]);
  await olad.waitForOutput(/Started Art-?Net/);
  host.runCommand('ola_patch', ['-d', '1', '-p', '0', '-i', '-u', olaUniverse]);
  host.startProcess('ola_recorder', ['-r', showPath, '-u', olaUniverse]);

  /** A frame's line reads "UNIVERSE VALUE,VALUE,…". */
  function readLastFrame(): number[] | undefined {
    const show = existsSync(showPath) ? readFileSync(showPath, 'utf8') : '';
    const lastMatch = [...show.matchAll(/^\d+ ([\d,]+)\n/gm)].at(-1);
    return lastMatch?.[1].split(',').map(Number);
  }

  return {
    waitForLastFrame: isExpected =>
      waitUntil(
        () => {
          const channels = readLastFrame();
          return channels && isExpected(channels) ? channels : undefined;
        },
        () => `the last frame in ${showPath} is ${readLastFrame()}`,
      ),
  };
}
