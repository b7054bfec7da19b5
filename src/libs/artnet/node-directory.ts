import type { ArtNetNode } from '@/src/types/dmx.type';
import type { ArtPollReply } from './artnet-packet';

/** Three polls without an answer. */
export const NODE_TIMEOUT_MS = 9000;
const MAX_REPLY_COUNT = 256;

export interface NodeDirectory {
  addReply(address: string, reply: ArtPollReply, timeMs: number): void;
  listNodes(timeMs: number): ArtNetNode[];
}

/** Merges the recent ArtPollReply packets of each address into one node. */
export function createNodeDirectory(): NodeDirectory {
  const replies = new Map<string, ArtNetNode & { timeMs: number }>();

  return {
    addReply(address, reply, timeMs) {
      const key = `${address}/${reply.universes.join()}`;
      if (replies.has(key) || replies.size < MAX_REPLY_COUNT) {
        replies.set(key, { ...reply, address, timeMs });
      }
    },
    listNodes(timeMs) {
      const nodes = new Map<string, ArtNetNode>();
      replies.forEach(({ address, name, universes, ...reply }, key) => {
        if (timeMs - reply.timeMs >= NODE_TIMEOUT_MS) {
          replies.delete(key);
          return;
        }
        const node = nodes.get(address) ?? { address, name, universes: [] };
        node.universes = [...new Set([...node.universes, ...universes])].sort(
          (first, second) => first - second,
        );
        nodes.set(address, node);
      });
      return [...nodes.values()];
    },
  };
}
