import { listPeerStatuses } from './peer-status';

const PEER = { peerId: 'a', name: 'Stage', host: '192.0.2.1', port: 7460 };

it('lists a sender in use once, at its discovered address', () => {
  const config = { ...PEER, host: '192.0.2.99' };

  expect(listPeerStatuses([PEER], [{ config, state: 'ready' }])).toMatchObject([
    { sender: PEER, status: 'live' },
  ]);
});

it('keeps listing a sender in use that is no longer discovered', () => {
  expect(
    listPeerStatuses([], [{ config: PEER, state: 'reconnecting' }]),
  ).toMatchObject([{ sender: PEER, status: 'reconnecting' }]);
});

it('matches a typed address to the peer discovered there', () => {
  const config = { ...PEER, peerId: null, name: PEER.host };

  expect(listPeerStatuses([PEER], [{ config, state: 'ready' }])).toMatchObject([
    { sender: PEER, status: 'live' },
  ]);
});
