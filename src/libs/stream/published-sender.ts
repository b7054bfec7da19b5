import type { Discovery } from '@/src/types/discovery.type';
import type { SenderStatus } from '@/src/types/stream.type';
import { buildPeerRecord } from './peer-record';
import { DEFAULT_STREAM_PORT, RECONNECT_INTERVAL_MS } from './stream-protocol';
import {
  startStreamSender,
  type StreamSender,
  type StreamSenderOptions,
} from './stream-sender';

const ANY_FREE_PORT = 0;

export interface PublishedSenderOptions extends Omit<
  StreamSenderOptions,
  'port' | 'onListenerLost'
> {
  discovery: Discovery;
  onStatusChange(status: SenderStatus): void;
}

export type PublishedSender = Omit<StreamSender, 'port'>;

/** Keeps a sender listening and announced, and reopens it after a socket failure. */
export function startPublishedSender(
  options: PublishedSenderOptions,
): PublishedSender {
  let policy = options.policy;
  let sender: StreamSender | null = null;
  let unpublish = () => {};
  let cancelRetry = () => {};

  function publishRecord({ port }: StreamSender): void {
    unpublish();
    unpublish = options.discovery.publishService(
      buildPeerRecord(options.identity, port, policy.allowedKinds),
    );
  }

  function closeSender(): void {
    cancelRetry();
    unpublish();
    sender?.close();
    sender = null;
  }

  function scheduleRetry(): void {
    closeSender();
    options.onStatusChange({ state: 'failed' });
    cancelRetry = options.clock.setTimeout(openSender, RECONNECT_INTERVAL_MS);
  }

  function tryPort(port: number): StreamSender | null {
    try {
      return startStreamSender({
        ...options,
        port,
        policy,
        onListenerLost: scheduleRetry,
      });
    } catch {
      return null;
    }
  }

  function openSender(): void {
    sender = tryPort(DEFAULT_STREAM_PORT) ?? tryPort(ANY_FREE_PORT);
    if (!sender) {
      scheduleRetry();
      return;
    }
    publishRecord(sender);
    options.onStatusChange({ state: 'listening', port: sender.port });
  }

  openSender();

  return {
    setPolicy(nextPolicy) {
      const haveKindsChanged =
        nextPolicy.allowedKinds.join() !== policy.allowedKinds.join();
      policy = nextPolicy;
      sender?.setPolicy(policy);
      if (sender && haveKindsChanged) {
        publishRecord(sender);
      }
    },
    restartEncoder: () => sender?.restartEncoder(),
    close() {
      closeSender();
      options.onStatusChange({ state: 'off' });
    },
  };
}
