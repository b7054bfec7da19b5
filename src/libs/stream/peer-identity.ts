const MAX_NAME_LENGTH = 48;
const PEER_ID_PATTERN = /^[\w-]{1,64}$/;

export function isValidPeerId(text: string | undefined): text is string {
  return text !== undefined && PEER_ID_PATTERN.test(text);
}

function isPrintable(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  const isControl = codePoint < 0x20 || (codePoint >= 0x7f && codePoint < 0xa0);
  const isLoneSurrogate = codePoint >= 0xd800 && codePoint < 0xe000;
  return !isControl && !isLoneSurrogate;
}

/** Makes a device name safe to show on one line and in a terminal. */
export function sanitizeName(name: string): string {
  return [...name]
    .filter(isPrintable)
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .trim();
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
