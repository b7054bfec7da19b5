import type { FakeDiscovery } from '@/dev/fakes/midi/fake-discovery';
import {
  startPublishedSender,
  type PublishedSender,
} from '@/src/libs/stream/published-sender';
import type { Clock } from '@/src/types/platform.type';
import { startTimedEncoder } from './fake-encoder';
import { FAKE_PEER } from './fake-peer-profile';
import type { FakeTcpNetwork } from './fake-tcp';

const FRAME_INTERVAL_MS = 1000 / 30;

/** A device that runs the real sender. */
export function createFakePeer(
  clock: Clock,
  network: FakeTcpNetwork,
  discovery: FakeDiscovery,
  createPayload: () => Uint8Array,
) {
  let running: { host: string; sender: PublishedSender } | null = null;

  /** The device loses power: its connections go silent without closing. */
  function turnOff(): void {
    if (running) {
      network.setIsReachable(running.host, false);
      running.sender.close();
      running = null;
    }
  }

  function turnOn({
    host = FAKE_PEER.host,
    accessCode = FAKE_PEER.accessCode,
  } = {}): void {
    turnOff();
    network.setIsReachable(host, true);
    const sender = startPublishedSender({
      clock,
      tcp: network.createTcp(host),
      discovery: {
        ...discovery,
        publishService: service =>
          discovery.addRemoteService({ ...service, address: host }),
      },
      identity: FAKE_PEER,
      policy: { accessCode, allowedKinds: ['beamdeck', 'player'] },
      startEncoder: listener =>
        startTimedEncoder(clock, FRAME_INTERVAL_MS, createPayload, listener),
      onStatusChange() {},
      onViewersChange() {},
      onEncoderError() {},
    });
    running = { host, sender };
  }

  return { turnOn, turnOff };
}
