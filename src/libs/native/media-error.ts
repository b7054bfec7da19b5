import { MediaError, type MediaErrorCode } from '@/src/types/media.type';

const TAGGED_MESSAGE =
  /\[(notFound|permissionDenied|unsupportedFormat|corruptFile|decoderUnavailable|downloadFailed|tooLarge)\] ?(.*)/;

/**
 * Nitro passes only a message, wrapped in a class name and a stack trace, so
 * Swift and Kotlin write the code into it as `[code] detail`.
 */
export function parseMediaError(cause: unknown): MediaError {
  const message = cause instanceof Error ? cause.message : String(cause);
  const match = TAGGED_MESSAGE.exec(message);
  return match
    ? new MediaError(match[1] as MediaErrorCode, match[2])
    : new MediaError('corruptFile', message);
}
