const MAX_NAME_LENGTH = 48;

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
