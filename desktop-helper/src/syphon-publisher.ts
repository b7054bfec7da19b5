import type { Size } from '@/src/types/common.type';
import type { FramePublisher } from './frame-publisher.type';

/** Rejects where node-syphon cannot load: it needs macOS on Apple silicon. */
export async function createSyphonPublisher(
  serverName: string,
  size: Size,
): Promise<FramePublisher> {
  const { SyphonOpenGLServer } = await import('node-syphon');
  // The Metal server of node-syphon 1.5.0 leaks one texture per frame.
  const server = new SyphonOpenGLServer(serverName);
  // OpenGL counts rows from the bottom.
  const isFlipped = true;
  return {
    publishFrame: ({ buffer, byteOffset, byteLength }) =>
      server.publishImageData(
        new Uint8ClampedArray(buffer, byteOffset, byteLength),
        { x: 0, y: 0, ...size },
        size,
        isFlipped,
      ),
    close: () => server.dispose(),
  };
}
