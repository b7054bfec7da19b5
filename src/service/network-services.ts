import type { NetworkServices } from '@/src/types/network.type';
import { createFrameReader } from './frame-reader.service';
import { createNdi } from './ndi.service';
import { createSecureRandom } from './secure-random.service';
import { createStreamCodec } from './stream-codec.service';
import { createTcp } from './tcp.service';

export function createNetworkServices(): NetworkServices {
  return {
    frameReader: createFrameReader(),
    ndi: createNdi(),
    secureRandom: createSecureRandom(),
    streamCodec: createStreamCodec(),
    tcp: createTcp(),
  };
}
