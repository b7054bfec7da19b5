import type { SkTypefaceFontProvider } from 'react-native-skia';
import type { SourceFactory, SourceInputs } from '@/src/types/source.type';
import { createTextFrameSource } from './text-frame-source';

export function createTextSourceFactory(
  fontProvider: SkTypefaceFontProvider,
): SourceFactory<SourceInputs['text']> {
  return (playable, host) => {
    function installFrameSource({ config }: SourceInputs['text']) {
      host.setFrameSource(() => {
        'worklet';
        return createTextFrameSource(fontProvider, config, () => config.text);
      });
    }
    installFrameSource(playable);
    return { update: installFrameSource, close: () => {} };
  };
}
