import { makeMutable } from 'react-native-reanimated';
import type { SkTypefaceFontProvider } from 'react-native-skia';
import {
  advanceCountdown,
  formatCountdown,
  getRemainingSec,
  type CountdownTimer,
} from '@/src/libs/playable/countdown';
import type { FrameRequest } from '@/src/types/frame.type';
import type { SourceFactory, SourceInputs } from '@/src/types/source.type';
import { createTextFrameSource } from './text-frame-source';

export function createCountdownSourceFactory(
  fontProvider: SkTypefaceFontProvider,
): SourceFactory<SourceInputs['countdown']> {
  return (playable, host) => {
    // It outlives each frame source, so a new font or colour does not restart the countdown.
    const timer = makeMutable<CountdownTimer | null>(null);

    function installFrameSource({ config }: SourceInputs['countdown']) {
      const { durationSec } = config;
      const widestText = formatCountdown(
        Math.ceil(durationSec),
        durationSec,
      ).replace(/\d/g, '0');

      function getText({ timeMs, playback }: FrameRequest): string {
        'worklet';
        const nextTimer = advanceCountdown(
          timer.value,
          timeMs,
          durationSec,
          playback,
        );
        timer.value = nextTimer;
        const remainingSec = getRemainingSec(nextTimer.elapsedMs, config);
        return remainingSec === null
          ? ''
          : formatCountdown(remainingSec, durationSec);
      }

      host.setFrameSource(() => {
        'worklet';
        return createTextFrameSource(fontProvider, config, getText, widestText);
      });
    }

    installFrameSource(playable);
    return { update: installFrameSource, close: () => {} };
  };
}
