import fc from 'fast-check';
import {
  FAKE_PARAMETER_SETS,
  wrapPayload,
} from '@/dev/fakes/network/fake-encoder';
import type { AccessUnit, ParameterSets } from '@/src/types/stream-codec.type';
import { createFlvReader } from './flv-reader';
import {
  encodeAccessUnit,
  encodeFileHeader,
  encodeSequenceHeader,
} from './flv-writer';
import { MAX_TAG_BYTES, ProtocolError } from './stream-protocol';

const accessUnitsArbitrary = fc.array(
  fc.record({
    data: fc.uint8Array({ minLength: 1, maxLength: 200 }).map(wrapPayload),
    timestampUs: fc.nat(2 ** 31 - 1).map(timeMs => timeMs * 1000),
    isKeyframe: fc.boolean(),
  }),
  { minLength: 1, maxLength: 8 },
);

function encodeStream(accessUnits: AccessUnit[]): Uint8Array {
  return Uint8Array.from(
    Buffer.concat([
      encodeFileHeader(),
      encodeSequenceHeader(FAKE_PARAMETER_SETS, 0),
      ...accessUnits.map(encodeAccessUnit),
    ]),
  );
}

function readStream(bytes: Uint8Array, chunkSize = bytes.length) {
  const accessUnits: AccessUnit[] = [];
  const parameterSets: ParameterSets[] = [];
  const readChunk = createFlvReader({
    onAccessUnit: accessUnit => accessUnits.push(accessUnit),
    onParameterSets: sets => parameterSets.push(sets),
  });
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    readChunk(bytes.subarray(offset, offset + chunkSize));
  }
  return { accessUnits, parameterSets };
}

it('returns what the writer encoded, at any chunk size', () => {
  fc.assert(
    fc.property(
      accessUnitsArbitrary,
      fc.integer({ min: 1, max: 300 }),
      (accessUnits, chunkSize) => {
        expect(readStream(encodeStream(accessUnits), chunkSize)).toEqual({
          accessUnits,
          parameterSets: [FAKE_PARAMETER_SETS],
        });
      },
    ),
  );
});

it('reports only whole access units from a truncated stream', () => {
  fc.assert(
    fc.property(accessUnitsArbitrary, fc.nat(), (accessUnits, seed) => {
      const bytes = encodeStream(accessUnits);

      const result = readStream(bytes.subarray(0, seed % bytes.length));

      expect(result.accessUnits.length).toBeLessThan(accessUnits.length);
      expect(result.accessUnits).toEqual(
        accessUnits.slice(0, result.accessUnits.length),
      );
    }),
  );
});

it('throws nothing but ProtocolError on a corrupted stream', () => {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    minLength: 1,
  });
  fc.assert(
    fc.property(accessUnitsArbitrary, editsArbitrary, (accessUnits, edits) => {
      const bytes = encodeStream(accessUnits);
      edits.forEach(([seed, byte]) => (bytes[seed % bytes.length] = byte));
      try {
        readStream(bytes);
        return true;
      } catch (error) {
        return error instanceof ProtocolError;
      }
    }),
    { numRuns: 1000 },
  );
});

it('refuses an oversized tag from its header alone', () => {
  fc.assert(
    fc.property(fc.integer({ min: MAX_TAG_BYTES + 1, max: 0xffffff }), size => {
      const tagHeader = Buffer.alloc(11, 0);
      tagHeader.writeUInt8(9, 0);
      tagHeader.writeUIntBE(size, 1, 3);

      expect(() =>
        readStream(Buffer.concat([encodeFileHeader(), tagHeader])),
      ).toThrow('bodySize must be at most');
    }),
  );
});

it('refuses a NAL unit that is longer than its tag', () => {
  const data = Uint8Array.of(0, 0, 0, 9, 1, 2);

  const bytes = encodeStream([{ data, timestampUs: 0, isKeyframe: true }]);

  expect(() => readStream(bytes)).toThrow('does not fit its tag');
});

it('refuses a stream that is not FLV', () => {
  expect(() => readStream(Buffer.from('<!doctype html>'))).toThrow(
    'FLV signature',
  );
});

it('refuses parameter sets that announce an oversized picture', () => {
  const sps8192x4320 = Buffer.from(
    '6742c03cda0020000876c044000003000400000300c83c2010a8',
    'hex',
  );

  const bytes = Buffer.concat([
    encodeFileHeader(),
    encodeSequenceHeader({ ...FAKE_PARAMETER_SETS, sps: sps8192x4320 }, 0),
  ]);

  expect(() => readStream(bytes)).toThrow('got 8192x4320');
});
