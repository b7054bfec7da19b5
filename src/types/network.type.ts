import type { FrameReader } from './frame-reader.type';
import type { Ndi } from './ndi.type';
import type { StreamCodec } from './stream-codec.type';
import type { SecureRandom } from './stream.type';
import type { Tcp } from './tcp.type';

export interface NetworkServices {
  frameReader: FrameReader;
  ndi: Ndi;
  secureRandom: SecureRandom;
  streamCodec: StreamCodec;
  tcp: Tcp;
}
