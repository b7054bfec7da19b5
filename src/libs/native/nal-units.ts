import { createDataView } from '@/src/libs/bytes/bytes';
import type { ParameterSets } from '@/src/types/stream-codec.type';

const PREFIX_BYTE_COUNT = 4;
const NAL_TYPE_MASK = 0x1f;
const SPS_TYPE = 7;
const PPS_TYPE = 8;

/** Splits H.264 Annex B data at its 3- and 4-byte start codes. */
export function splitAtStartCodes(data: Uint8Array): Uint8Array[] {
  const startOffsets: number[] = [];
  // `indexOf` scans in native code, which a loop over every byte in Hermes does not.
  for (
    let index = data.indexOf(1, 2);
    index >= 0;
    index = data.indexOf(1, index + 1)
  ) {
    if (data[index - 1] === 0 && data[index - 2] === 0) {
      startOffsets.push(index + 1);
    }
  }
  return startOffsets.map((startOffset, index) => {
    let endOffset =
      index + 1 < startOffsets.length
        ? startOffsets[index + 1] - 3
        : data.length;
    while (endOffset > startOffset && data[endOffset - 1] === 0) {
      endOffset -= 1;
    }
    return data.subarray(startOffset, endOffset);
  });
}

/** Splits AVCC data. A truncated last unit is left out. */
export function splitAtLengths(data: Uint8Array): Uint8Array[] {
  const view = createDataView(data);
  const units: Uint8Array[] = [];
  let offset = 0;
  while (offset + PREFIX_BYTE_COUNT <= data.length) {
    const startOffset = offset + PREFIX_BYTE_COUNT;
    offset = startOffset + view.getUint32(offset);
    if (offset <= data.length) {
      units.push(data.subarray(startOffset, offset));
    }
  }
  return units;
}

function joinUnits(
  units: Uint8Array[],
  getPrefix: (unit: Uint8Array) => number,
) {
  const data = new Uint8Array(
    units.reduce((total, unit) => total + PREFIX_BYTE_COUNT + unit.length, 0),
  );
  const view = new DataView(data.buffer);
  let offset = 0;
  for (const unit of units) {
    view.setUint32(offset, getPrefix(unit));
    data.set(unit, offset + PREFIX_BYTE_COUNT);
    offset += PREFIX_BYTE_COUNT + unit.length;
  }
  return data;
}

export function joinWithLengths(units: Uint8Array[]): Uint8Array<ArrayBuffer> {
  return joinUnits(units, unit => unit.length);
}

export function joinWithStartCodes(
  units: Uint8Array[],
): Uint8Array<ArrayBuffer> {
  return joinUnits(units, () => 1);
}

export function findParameterSets(
  units: Uint8Array[],
): ParameterSets | undefined {
  const sps = units.find(unit => (unit[0] & NAL_TYPE_MASK) === SPS_TYPE);
  const pps = units.find(unit => (unit[0] & NAL_TYPE_MASK) === PPS_TYPE);
  return sps && pps && { sps, pps };
}
