import type { Unsubscribe } from '@/src/types/common.type';
import type { UniverseData } from '@/src/types/dmx.type';
import type { Clock } from '@/src/types/platform.type';
import { encodeArtDmx, UNIVERSE_LENGTH } from './artnet-packet';

/** 40 Hz. A DMX line carries at most 44 frames per second. */
export const MIN_SEND_INTERVAL_MS = 25;
export const KEEP_ALIVE_INTERVAL_MS = 900;

const ZEROS = new Uint8Array(UNIVERSE_LENGTH);

export interface UniverseSender {
  /** The universes are `UNIVERSE_LENGTH` long. */
  writeUniverses(universes: UniverseData): void;
  /** Returns a packet of zeros for each universe that has been sent. */
  encodeZeroPackets(): Uint8Array[];
  stop(): void;
}

interface SentUniverse {
  data: Uint8Array;
  sequence: number;
  timeMs: number;
}

function isEqualData(first: Uint8Array, second: Uint8Array): boolean {
  for (let index = 0; index < UNIVERSE_LENGTH; index++) {
    if (first[index] !== second[index]) {
      return false;
    }
  }
  return true;
}

/** Sends each universe on change, at a limited rate, and repeats an unchanged one as a keep-alive. */
export function createUniverseSender(
  clock: Clock,
  sendPacket: (packet: Uint8Array) => void,
): UniverseSender {
  const sentUniverses = new Map<number, SentUniverse>();
  let latestUniverses: UniverseData = new Map();
  let lastSendTimeMs = -Infinity;
  let cancelFlush: Unsubscribe | undefined;

  function encodeNextPacket(universe: number, data: Uint8Array): Uint8Array {
    // A sequence of 0 would turn off the receiver's reordering.
    const sequence = ((sentUniverses.get(universe)?.sequence ?? 0) % 255) + 1;
    sentUniverses.set(universe, { data, sequence, timeMs: clock.getTimeMs() });
    return encodeArtDmx(universe, sequence, data);
  }

  function sendUniverse(universe: number, data: Uint8Array): void {
    lastSendTimeMs = clock.getTimeMs();
    sendPacket(encodeNextPacket(universe, data));
  }

  /** Sends what is due and returns the time of the next keep-alive. */
  function sendDueUniverses(timeMs: number): number {
    sentUniverses.forEach((_, universe) => {
      if (!latestUniverses.has(universe)) {
        sendUniverse(universe, ZEROS);
        sentUniverses.delete(universe);
      }
    });
    let oldestSendTimeMs = timeMs;
    latestUniverses.forEach((data, universe) => {
      const sent = sentUniverses.get(universe);
      if (
        sent &&
        timeMs < sent.timeMs + KEEP_ALIVE_INTERVAL_MS &&
        isEqualData(sent.data, data)
      ) {
        oldestSendTimeMs = Math.min(oldestSendTimeMs, sent.timeMs);
      } else {
        sendUniverse(universe, data);
      }
    });
    return oldestSendTimeMs + KEEP_ALIVE_INTERVAL_MS;
  }

  function flushUniverses(): void {
    cancelFlush?.();
    const timeMs = clock.getTimeMs();
    const earliestTimeMs = lastSendTimeMs + MIN_SEND_INTERVAL_MS;
    const nextTimeMs =
      timeMs < earliestTimeMs ? earliestTimeMs : sendDueUniverses(timeMs);
    cancelFlush = clock.setTimeout(
      flushUniverses,
      Math.ceil(nextTimeMs - timeMs),
    );
  }

  return {
    writeUniverses(universes) {
      latestUniverses = universes;
      flushUniverses();
    },
    encodeZeroPackets: () =>
      [...sentUniverses.keys()].map(universe =>
        encodeNextPacket(universe, ZEROS),
      ),
    stop: () => cancelFlush?.(),
  };
}
