import type { FrameSource, SourceFrame } from '@/src/types/frame.type';
import type { Camera, CameraPosition } from '@/src/types/playable.type';
import { createFrameCanvas } from './frame-canvas';

interface SharedFrame {
  frame: SourceFrame;
  position: CameraPosition;
  /** The feed and each source that shows the frame hold one reference. */
  referenceCount: number;
}

/** Lives on the UI runtime, and hands each camera frame to any number of channels. */
export interface CameraFeed {
  openSource(position: CameraPosition): FrameSource;
}

function releaseFrame(sharedFrame: SharedFrame | undefined): void {
  'worklet';
  if (sharedFrame) {
    sharedFrame.referenceCount -= 1;
    if (sharedFrame.referenceCount === 0) {
      sharedFrame.frame.image.dispose();
    }
  }
}

export function createCameraFeed(
  takeCapture: Camera['takeCapture'],
): CameraFeed {
  'worklet';
  let frameCanvas = createFrameCanvas();
  let latestFrame: SharedFrame | undefined;
  let sourceCount = 0;

  /** Copies on the GPU, because the camera overwrites its buffer after the release. */
  function copyNewCapture() {
    const capture = takeCapture();
    if (!capture) {
      return;
    }
    const { position, rotationDeg, isMirrored } = capture;
    try {
      const image = frameCanvas.renderImage(
        { width: capture.image.width(), height: capture.image.height() },
        canvas => canvas.drawImage(capture.image, 0, 0),
      );
      releaseFrame(latestFrame);
      latestFrame = {
        frame: { image, rotationDeg, isMirrored, isOpaque: true },
        position,
        referenceCount: 1,
      };
    } finally {
      capture.release();
    }
  }

  function releaseResources() {
    takeCapture()?.release();
    releaseFrame(latestFrame);
    latestFrame = undefined;
    frameCanvas.dispose();
    frameCanvas = createFrameCanvas();
  }

  function openSource(position: CameraPosition): FrameSource {
    let shownFrame: SharedFrame | undefined;
    sourceCount += 1;
    return {
      acquireFrame: ({ playback }) => {
        copyNewCapture();
        const isHeld = playback.isPaused && shownFrame !== undefined;
        if (
          isHeld ||
          latestFrame === shownFrame ||
          latestFrame?.position !== position
        ) {
          return undefined;
        }
        releaseFrame(shownFrame);
        shownFrame = latestFrame;
        shownFrame.referenceCount += 1;
        return shownFrame.frame;
      },
      dispose: () => {
        releaseFrame(shownFrame);
        sourceCount -= 1;
        if (sourceCount === 0) {
          releaseResources();
        }
      },
    };
  }

  return { openSource };
}
