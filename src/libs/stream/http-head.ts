import { MAX_HEAD_BYTES, ProtocolError } from './stream-protocol';

export interface HttpHead {
  startLine: string;
  /** Keyed by lower-case name. */
  headers: Map<string, string>;
}

export interface HeadResult {
  head: HttpHead;
  /** The bytes that followed the head in the last chunk. */
  remainder: Uint8Array;
}

const LINE_END = '\r\n';
const HEAD_END = '\r\n\r\n';

/** `startLine` and `headers` must be ASCII without line breaks. */
export function encodeHead(
  startLine: string,
  headers: Record<string, string>,
): Uint8Array {
  const headerLines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}`,
  );
  const text = [startLine, ...headerLines].join(LINE_END) + HEAD_END;
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

function parseHead(text: string): HttpHead {
  const [startLine, ...headerLines] = text.split(LINE_END);
  const headers = new Map<string, string>();
  for (const line of headerLines) {
    const colonIndex = line.indexOf(':');
    if (colonIndex < 1) {
      throw new ProtocolError('HTTP header line has no name');
    }
    headers.set(
      line.slice(0, colonIndex).toLowerCase(),
      line.slice(colonIndex + 1).trim(),
    );
  }
  return { startLine, headers };
}

/**
 * The returned function takes consecutive chunks and returns null until the
 * head is complete. It throws `ProtocolError` past `MAX_HEAD_BYTES`.
 */
export function createHeadReader(): (chunk: Uint8Array) => HeadResult | null {
  let text = '';
  return chunk => {
    const previousLength = text.length;
    text += String.fromCharCode(
      ...chunk.subarray(0, MAX_HEAD_BYTES - previousLength),
    );
    const endIndex = text.indexOf(HEAD_END);
    if (endIndex >= 0) {
      return {
        head: parseHead(text.slice(0, endIndex)),
        remainder: chunk.subarray(endIndex + HEAD_END.length - previousLength),
      };
    }
    if (text.length >= MAX_HEAD_BYTES) {
      throw new ProtocolError(`HTTP head exceeds ${MAX_HEAD_BYTES} bytes`);
    }
    return null;
  };
}
