import { sanitizeName } from '@/src/libs/text/sanitize-name';

const PEER_ID_PATTERN = /^[\w-]{1,64}$/;

export function isValidPeerId(text: string | undefined): text is string {
  return text !== undefined && PEER_ID_PATTERN.test(text);
}

/** The result is ASCII, for an HTTP header. */
export function encodeName(name: string): string {
  return encodeURIComponent(sanitizeName(name));
}

/** Returns an empty name if `encodedName` is absent or malformed. */
export function decodeName(encodedName = ''): string {
  try {
    return sanitizeName(decodeURIComponent(encodedName));
  } catch {
    return '';
  }
}
