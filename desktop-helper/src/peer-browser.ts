import { isIPv4 } from 'node:net';
import { Bonjour, type Service } from 'bonjour-service';
import { parsePeerRecords } from '@/src/libs/stream/peer-record';
import {
  RECONNECT_INTERVAL_MS,
  STREAM_SERVICE_TYPE,
} from '@/src/libs/stream/stream-protocol';
import type { Unsubscribe } from '@/src/types/common.type';
import type { DiscoveredService } from '@/src/types/discovery.type';
import type { Peer } from '@/src/types/stream.type';

function listRecords(service: Service): DiscoveredService[] {
  const txt = Object.fromEntries(
    Object.entries(service.txt ?? {}).map(([key, value]) => [
      key,
      String(value),
    ]),
  );
  return (service.addresses ?? [])
    .filter(isIPv4)
    .map(address => ({ name: service.name, address, port: service.port, txt }));
}

/** Reports the devices whose Syphon toggle is on, with one entry for each address. */
export function browsePeers(listener: (peers: Peer[]) => void): Unsubscribe {
  const bonjour = new Bonjour();
  const { name: type, protocol } = STREAM_SERVICE_TYPE;
  const startBrowser = () => bonjour.find({ type, protocol });
  let browser = startBrowser();

  // A browser keeps the first address that it saw, so each round uses a new one.
  const timer = setInterval(() => {
    const records = browser.services.flatMap(listRecords);
    browser.stop();
    browser = startBrowser();
    listener(parsePeerRecords(records, 'syphonHelper'));
  }, RECONNECT_INTERVAL_MS / 2);

  return () => {
    clearInterval(timer);
    browser.stop();
    bonjour.destroy();
  };
}
