import { listSenderEndpoints } from '@/src/libs/stream/peer-record';
import { formatEndpoint } from '@/src/libs/stream/sender-address';
import type { Peer, ReceiverStatus } from '@/src/types/stream.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';
import { startBridge } from './bridge';
import type { FramePublisher } from './frame-publisher.type';
import type { HelperOptions } from './options';
import { browsePeers } from './peer-browser';

const STATUS_MESSAGES: Record<ReceiverStatus, string> = {
  connecting: 'Connecting…',
  receiving: 'Linked.',
  reconnecting: 'No video. Trying every 3 s. Is "Syphon helper" on in the app?',
  accessCodeRejected:
    "The access code was rejected. Check it on the app's Network page.",
};

function describePeers(peers: Peer[]): string {
  return peers
    .map(peer => `\n  ${formatEndpoint(peer)}  ${peer.name}`)
    .join('');
}

/**
 * Runs until `signal` aborts. Rejects, with a message for the user, if the
 * access code is wrong or Bonjour finds more than one device.
 */
export function runHelper(
  { accessCode, endpoint, size }: HelperOptions,
  publisher: FramePublisher,
  signal: AbortSignal,
): Promise<void> {
  let stopBridge = () => {};
  let stopBrowsing = () => {};

  return new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());

    function linkSender(
      peerId: string | null,
      listEndpoints: () => TcpEndpoint[],
    ): void {
      console.log(STATUS_MESSAGES.connecting);
      stopBridge = startBridge({
        accessCode,
        peerId,
        listEndpoints,
        size,
        publisher,
        onStatusChange: status =>
          status === 'accessCodeRejected'
            ? reject(new Error(STATUS_MESSAGES[status]))
            : console.log(STATUS_MESSAGES[status]),
      });
    }

    if (endpoint) {
      linkSender(null, () => [endpoint]);
      return;
    }

    console.log('Looking for Beamdeck. Turn on "Syphon helper" in the app.');
    let firstPeer: Peer | undefined;
    let peers: Peer[] = [];
    stopBrowsing = browsePeers(foundPeers => {
      peers = foundPeers;
      if (firstPeer || peers.length === 0) {
        return;
      }
      const peer = peers[0];
      if (peers.some(other => other.peerId !== peer.peerId)) {
        const message =
          'Several devices were found. Choose one with --address:';
        reject(new Error(message + describePeers(peers)));
        return;
      }
      firstPeer = peer;
      console.log(`Found ${peer.name}.`);
      linkSender(peer.peerId, () => listSenderEndpoints(peer, peers));
    });
  }).finally(() => {
    stopBrowsing();
    stopBridge();
  });
}
