import { useEffect } from 'react';
import type { FakeGroup } from '@/dev/fakes/fake-group.type';
import { createFrameCanvas } from '@/src/engine/sources/playables/frame-canvas';
import { createSignal } from '@/src/libs/events/signal';
import type {
  CameraCapture,
  CameraHostProps,
  CameraPosition,
  PlayableServices,
} from '@/src/types/playable.type';
import type { CoreFakes } from '../core/core-fakes';
import { drawCameraScene, SCENE_SIZE } from './fake-camera-scene';

const FRAME_INTERVAL_MS = 1000 / 30;

export function createPlayableFakes({ services: { clock } }: CoreFakes) {
  const frameCanvas = createFrameCanvas();
  const sessionFailure = createSignal();
  let runningPosition: CameraPosition | null = null;
  let isCameraBusy = false;
  let lastFrameIndex: number | null = null;

  function CameraHost({
    position,
    isActive,
    onAvailabilityChange,
  }: CameraHostProps) {
    useEffect(() => {
      if (!isActive) {
        return;
      }
      runningPosition = isCameraBusy ? null : position;
      lastFrameIndex = null;
      onAvailabilityChange(!isCameraBusy);
      const unsubscribe = sessionFailure.addListener(() =>
        onAvailabilityChange(false),
      );
      return () => {
        runningPosition = null;
        unsubscribe();
      };
    }, [isActive, onAvailabilityChange, position]);
    return null;
  }

  function takeCapture(): CameraCapture | undefined {
    const position = runningPosition;
    const timeMs = clock.getTimeMs();
    const frameIndex = Math.floor(timeMs / FRAME_INTERVAL_MS);
    if (position === null || frameIndex === lastFrameIndex) {
      return undefined;
    }
    lastFrameIndex = frameIndex;
    const image = frameCanvas.renderImage(SCENE_SIZE, canvas =>
      drawCameraScene(canvas, position, timeMs / 1000),
    );
    return {
      image,
      position,
      rotationDeg: 0,
      isMirrored: false,
      release: () => image.dispose(),
    };
  }

  /** Another app takes the camera, which ends the session, or releases it. */
  function setIsCameraBusy(isBusy: boolean) {
    isCameraBusy = isBusy;
    if (isBusy) {
      runningPosition = null;
      sessionFailure.emit();
    }
  }

  return {
    services: { camera: { CameraHost, takeCapture } },
    controls: { getRunningCamera: () => runningPosition, setIsCameraBusy },
    panelControls: [
      {
        kind: 'choice',
        label: 'Camera',
        options: ['free', 'busy'],
        initialValue: 'free',
        onChange: value => setIsCameraBusy(value === 'busy'),
      },
    ],
  } satisfies FakeGroup<PlayableServices>;
}
