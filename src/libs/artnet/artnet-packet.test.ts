import fc from 'fast-check';
import { encodePollReply } from '@/dev/fakes/dmx/fake-artnet-node';
import {
  encodeArtDmx,
  encodeArtPoll,
  MAX_UNIVERSE,
  parseArtPollReply,
} from './artnet-packet';

const PACKET_ID = [...Buffer.from('Art-Net\0')];

it('writes the port address little-endian and the length big-endian', () => {
  expect([...encodeArtDmx(0x1234, 9, Uint8Array.of(255, 128))]).toEqual([
    ...PACKET_ID,
    ...[0x00, 0x50, 0, 14, 9, 0, 0x34, 0x12, 0, 2, 255, 128],
  ]);
});

it('sends an even data length for any channel count', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 512 }), channelCount => {
      const packet = encodeArtDmx(0, 1, new Uint8Array(channelCount));
      const dataLength = Buffer.from(packet).readUInt16BE(16);

      expect(dataLength).toBe(Math.ceil(channelCount / 2) * 2);
      expect(packet).toHaveLength(18 + dataLength);
    }),
  );
});

it('reads the name and the output universes of a reply', () => {
  expect(parseArtPollReply(encodePollReply('Truss', [0x1234, 0x1235]))).toEqual(
    { name: 'Truss', universes: [0x1234, 0x1235] },
  );
});

it('masks the high bits that OLA sets in SwOut', () => {
  const reply = encodePollReply('OLA', [4]);
  reply[190] |= 0x30;

  expect(parseArtPollReply(reply)?.universes).toEqual([4]);
});

it('does not take its own packets for replies', () => {
  const ownPackets = [encodeArtPoll(), encodeArtDmx(0, 1, new Uint8Array(512))];

  expect(ownPackets.map(parseArtPollReply)).toEqual([null, null]);
});

it('reads any byte sequence as nothing or as valid universes', () => {
  const prefix = fc.constantFrom<number[]>([], [...PACKET_ID, 0x00, 0x21]);
  const body = fc.uint8Array({ maxLength: 300, size: 'max' });

  fc.assert(
    fc.property(prefix, body, (start, rest) => {
      const reply = parseArtPollReply(Uint8Array.of(...start, ...rest));

      expect(Math.max(0, ...(reply?.universes ?? []))).toBeLessThanOrEqual(
        MAX_UNIVERSE,
      );
    }),
    { numRuns: 1000 },
  );
});
