import { NitroModules } from 'react-native-nitro-modules';
import type {
  EncoderSettings,
  VideoEncoder,
} from '@/modules/beamdeck-native/src/specs/VideoEncoder.nitro';
import type { CreateFrameSink } from '@/src/types/frame.type';
import type { EncoderFormat } from '@/src/types/output.type';
import { createTextureSink } from './texture-sink';

const KEYFRAME_INTERVAL_SEC = 1;

/** A native encoder that has not started, with its settings and its sink. */
export function createVideoEncoder({
  size,
  fps,
  bitsPerSecond,
}: EncoderFormat) {
  const encoder = NitroModules.createHybridObject<VideoEncoder>('VideoEncoder');
  const settings: EncoderSettings = {
    ...size,
    fps,
    bitsPerSecond,
    keyframeIntervalSec: KEYFRAME_INTERVAL_SEC,
  };
  const createSink: CreateFrameSink = () => {
    'worklet';
    return createTextureSink(encoder, size, fps);
  };
  return { encoder, settings, createSink };
}
