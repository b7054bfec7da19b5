import { sanitizeName } from '@/src/libs/text/sanitize-name';

/** A DNS-SD instance name has at most 63 bytes. */
export const MAX_NAME_BYTES = 63;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Throws a URIError if `text` has an unpaired surrogate. */
export function encodeUtf8(text: string): Uint8Array {
  const units = encodeURIComponent(text).match(/%..|./g) ?? [];
  return Uint8Array.from(units, unit =>
    unit.length === 1 ? unit.charCodeAt(0) : parseInt(unit.slice(1), 16),
  );
}

/** Hermes has no TextDecoder. Bytes that are not valid UTF-8 are read as Latin-1. */
function decodeText(bytes: Uint8Array): string {
  const escapes = Array.from(
    bytes,
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  try {
    return decodeURIComponent(escapes.join(''));
  } catch {
    return String.fromCharCode(...bytes);
  }
}

/** Cuts UTF-8 `bytes` to at most `maxLength`, between two characters. */
function truncateUtf8(bytes: Uint8Array, maxLength: number): Uint8Array {
  let length = maxLength;
  while (length > 0 && (bytes[length] & 0xc0) === 0x80) {
    length -= 1;
  }
  return bytes.subarray(0, length);
}

export function truncateText(text: string, maxByteCount: number): string {
  return decodeText(truncateUtf8(encodeUtf8(text), maxByteCount));
}

/** Reads a peer's NUL-terminated name as one line of at most `MAX_NAME_BYTES`. */
export function readName(bytes: Uint8Array): string {
  const terminatorIndex = bytes.indexOf(0);
  const nameBytes =
    terminatorIndex < 0 ? bytes : bytes.subarray(0, terminatorIndex);
  return sanitizeName(decodeText(truncateUtf8(nameBytes, MAX_NAME_BYTES)));
}
