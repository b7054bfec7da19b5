import type { FrameScheduler } from '@/src/types/platform.type';

/** On Android, the headless task of `createAppLifecycle` keeps these frames running while the activity is paused. */
export function createFrameScheduler(): FrameScheduler {
  return {
    startFrames: onFrame => {
      'worklet';
      let isActive = true;
      const handleAnimationFrame = () => {
        if (isActive) {
          requestAnimationFrame(handleAnimationFrame);
          onFrame();
        }
      };

      requestAnimationFrame(handleAnimationFrame);
      return () => {
        isActive = false;
      };
    },
  };
}
