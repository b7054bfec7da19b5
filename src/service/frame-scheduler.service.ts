import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import type { PresentationFrames } from '@/modules/beamdeck-native/src/specs/PresentationFrames.nitro';
import type { FrameScheduler } from '@/src/types/platform.type';

export function createFrameScheduler(): FrameScheduler {
  const presentationFrames =
    Platform.OS === 'android'
      ? NitroModules.createHybridObject<PresentationFrames>(
          'PresentationFrames',
        )
      : null;

  return {
    startFrames: onFrame => {
      'worklet';
      let isActive = true;
      const handleAnimationFrame = () => {
        if (!isActive) {
          return;
        }
        requestAnimationFrame(handleAnimationFrame);
        if (!presentationFrames?.isRunning) {
          onFrame();
        }
      };

      requestAnimationFrame(handleAnimationFrame);
      presentationFrames?.startListening(() => {
        // Nitro queues this call, so it can arrive after `stopListening`.
        if (isActive) {
          onFrame();
        }
      });

      return () => {
        if (isActive) {
          isActive = false;
          presentationFrames?.stopListening();
        }
      };
    },
  };
}
