const EXTENSION_PATTERN = /^(.+)(\.[a-z0-9]{1,5})$/i;

/** `extension` includes its dot, is lower case, and is safe in a path. It is empty when there is none. */
export function splitFileName(fileName: string): {
  baseName: string;
  extension: string;
} {
  const match = EXTENSION_PATTERN.exec(fileName);
  return match
    ? { baseName: match[1], extension: match[2].toLowerCase() }
    : { baseName: fileName, extension: '' };
}
