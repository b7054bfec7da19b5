import { NitroModules } from 'react-native-nitro-modules';
import type { VideoPlayer as NativeVideoPlayer } from '@/modules/beamdeck-native/src/specs/VideoPlayer.nitro';
import { parseMediaError } from '@/src/libs/native/media-error';
import { createPlaybackController } from '@/src/libs/native/playback-controller';
import type { RotationDeg } from '@/src/types/frame.type';
import type { OpenVideoOptions, VideoPlayer } from '@/src/types/media.type';
import { createTextureSource } from './texture-source';

export async function openVideo(
  uri: string,
  options: OpenVideoOptions,
): Promise<VideoPlayer> {
  const player =
    NitroModules.createHybridObject<NativeVideoPlayer>('VideoPlayer');
  const track = await player
    .load(
      uri,
      progress => options.onDownloadProgress?.(progress),
      message => options.onError(parseMediaError(message)),
    )
    .catch(error => {
      player.close();
      throw parseMediaError(error);
    });
  const { width, height, durationSec, isMirrored } = track;
  const rotationDeg = track.rotationDeg as RotationDeg;

  return {
    size:
      rotationDeg % 180 === 0
        ? { width, height }
        : { width: height, height: width },
    durationSec,
    createFrameSource: () => {
      'worklet';
      const source = createTextureSource(player, { rotationDeg, isMirrored });
      const applyPlayback = createPlaybackController(player, durationSec);
      return {
        acquireFrame: request => {
          applyPlayback(request.playback, request.timeMs);
          return source.acquireFrame(request);
        },
        dispose: source.dispose,
      };
    },
    close: () => player.close(),
  };
}
