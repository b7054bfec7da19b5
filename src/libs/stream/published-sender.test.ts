import { createFakeDiscovery } from '@/dev/fakes/midi/fake-discovery';
import {
  ACCESS_CODE,
  createStreamFixture,
  SENDER_ENDPOINT,
  SENDER_IDENTITY,
} from '@/test/support/stream-fixture';
import type { SenderStatus } from '@/src/types/stream.type';
import { parsePeerRecords } from './peer-record';
import { startPublishedSender } from './published-sender';
import {
  DEFAULT_STREAM_PORT,
  RECONNECT_INTERVAL_MS,
  STREAM_SERVICE_TYPE,
} from './stream-protocol';

function publishSender(fixture = createStreamFixture()) {
  const discovery = createFakeDiscovery();
  const statuses: SenderStatus[] = [];
  const sender = startPublishedSender({
    clock: fixture.clock,
    tcp: fixture.network.createTcp(SENDER_ENDPOINT.host),
    discovery,
    identity: SENDER_IDENTITY,
    policy: { accessCode: ACCESS_CODE, allowedKinds: ['beamdeck'] },
    startEncoder: () => ({ requestKeyframe() {}, close() {} }),
    onViewersChange() {},
    onEncoderError() {},
    onStatusChange: status => statuses.push(status),
  });
  const listRecords = () => discovery.listServices(STREAM_SERVICE_TYPE);
  const listPeers = () => parsePeerRecords(listRecords(), 'beamdeck');
  return { ...fixture, sender, statuses, listRecords, listPeers };
}

it('announces its identity and port, but not its access code', () => {
  const { listPeers, listRecords } = publishSender();

  expect(listPeers()).toMatchObject([
    { ...SENDER_IDENTITY, port: DEFAULT_STREAM_PORT },
  ]);
  expect(JSON.stringify(listRecords())).not.toContain(ACCESS_CODE);
});

it('is not listed for the app while it serves only the Syphon helper', () => {
  const { sender, listPeers } = publishSender();

  sender.setPolicy({ accessCode: ACCESS_CODE, allowedKinds: ['syphonHelper'] });

  expect(listPeers()).toEqual([]);
});

it('announces a free port when the default one is in use', () => {
  const fixture = createStreamFixture();
  fixture.startSender();

  const { statuses, listPeers } = publishSender(fixture);

  const [{ port }] = listPeers();
  expect(port).not.toBe(DEFAULT_STREAM_PORT);
  expect(statuses).toEqual([{ state: 'listening', port }]);
});

it('listens again after the system takes its socket', () => {
  const { clock, network, statuses } = publishSender();

  network.reclaimServers(SENDER_ENDPOINT.host);
  clock.advanceTime(RECONNECT_INTERVAL_MS);

  expect(statuses.map(status => status.state)).toEqual([
    'listening',
    'failed',
    'listening',
  ]);
});

it('withdraws its record when it closes', () => {
  const { sender, listRecords } = publishSender();

  sender.close();

  expect(listRecords()).toEqual([]);
});
