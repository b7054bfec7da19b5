import fc from 'fast-check';
import {
  findParameterSets,
  joinWithLengths,
  joinWithStartCodes,
  splitAtLengths,
  splitAtStartCodes,
} from './nal-units';

const SPS = Uint8Array.of(0x67, 0x42, 0, 1);
const PPS = Uint8Array.of(0x68, 0xce);
const nalUnits = fc.array(fc.uint8Array({ min: 1, minLength: 1 }));

it('splits at start codes of both lengths', () => {
  const data = Uint8Array.of(0, 0, 0, 1, ...SPS, 0, 0, 1, ...PPS);

  expect(splitAtStartCodes(data)).toEqual([SPS, PPS]);
});

it('writes each length as 4 big-endian bytes', () => {
  expect([...joinWithLengths([PPS])]).toEqual([0, 0, 0, 2, 0x68, 0xce]);
});

it('keeps the units through a conversion to start codes and back', () => {
  fc.assert(
    fc.property(nalUnits, units => {
      const annexB = joinWithStartCodes(splitAtLengths(joinWithLengths(units)));

      expect(splitAtStartCodes(annexB)).toEqual(units);
    }),
  );
});

it('leaves out a unit whose length runs past the data', () => {
  const data = Uint8Array.of(0, 0, 0, 2, ...PPS, 255, 255, 255, 255, 7);

  expect(splitAtLengths(data)).toEqual([PPS]);
});

it('finds the parameter sets in any order', () => {
  expect(findParameterSets([PPS, SPS])).toEqual({ sps: SPS, pps: PPS });
});

it('finds no parameter sets when one is missing', () => {
  expect(findParameterSets([SPS])).toBeUndefined();
});
