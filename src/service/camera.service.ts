import { useCallback, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Skia } from 'react-native-skia';
import {
  CommonResolutions,
  useCamera,
  useFrameOutput,
  type CameraOrientation,
  type Frame,
} from 'react-native-vision-camera';
import {
  createSynchronizable,
  type Synchronizable,
} from 'react-native-worklets';
import type { RotationDeg } from '@/src/types/frame.type';
import type {
  Camera,
  CameraCapture,
  CameraHostProps,
  CameraPosition,
} from '@/src/types/playable.type';

/** `Frame.orientation` is the rotation that the pixels have, so these are its inverses. */
const UPRIGHT_ROTATIONS: Record<CameraOrientation, RotationDeg> = {
  up: 0,
  right: 270,
  down: 180,
  left: 90,
};
/** The formats that Skia imports without a copy. */
const PIXEL_FORMAT = Platform.OS === 'ios' ? 'yuv' : 'native';
/** On iOS, the library may read the interface orientation of the external display's scene. */
const ORIENTATION_SOURCE = Platform.OS === 'ios' ? 'device' : 'interface';
const CONSTRAINTS = [{ fps: 30 }];

interface PendingFrame {
  frame: Frame;
  position: CameraPosition;
}

/** Passes the newest frame from the camera's runtime to the UI runtime. */
type FrameSlot = Synchronizable<PendingFrame | null>;

/** Atomic, so exactly one runtime receives each frame and disposes it. */
function exchangeFrame(
  slot: FrameSlot,
  nextFrame: PendingFrame | null,
): PendingFrame | null {
  'worklet';
  slot.lock();
  try {
    const previousFrame = slot.getBlocking();
    slot.setBlocking(nextFrame);
    return previousFrame;
  } finally {
    slot.unlock();
  }
}

/** Must run on the UI runtime, because the image belongs to the calling thread's GPU context. */
function wrapFrame({ frame, position }: PendingFrame): CameraCapture {
  'worklet';
  let buffer: ReturnType<Frame['getNativeBuffer']> | undefined;
  function releaseBuffer() {
    buffer?.release();
    frame.dispose();
  }
  try {
    buffer = frame.getNativeBuffer();
    const image = Skia.Image.MakeImageFromNativeBuffer(buffer.pointer);
    return {
      image,
      position,
      rotationDeg: UPRIGHT_ROTATIONS[frame.orientation],
      isMirrored: frame.isMirrored,
      release: () => {
        image.dispose();
        releaseBuffer();
      },
    };
  } catch (error) {
    releaseBuffer();
    throw error;
  }
}

export function createCamera(): Camera {
  const slot: FrameSlot = createSynchronizable<PendingFrame | null>(null);
  // A session stops asynchronously, so frames still arrive after the request.
  const isAcceptingFrames = createSynchronizable(false);

  function CameraHost({
    position,
    isActive,
    onAvailabilityChange,
  }: CameraHostProps) {
    const onFrame = useCallback(
      (frame: Frame) => {
        'worklet';
        if (isAcceptingFrames.getBlocking()) {
          exchangeFrame(slot, { frame, position })?.frame.dispose();
        } else {
          frame.dispose();
        }
      },
      [position],
    );
    const frameOutput = useFrameOutput({
      targetResolution: CommonResolutions.FHD_16_9,
      pixelFormat: PIXEL_FORMAT,
      onFrame,
      // Dropping is intended: the mixer wants only the newest frame. The default logs each drop.
      onFrameDropped: () => {},
    });
    const outputs = useMemo(() => [frameOutput], [frameOutput]);

    useCamera({
      isActive,
      device: position,
      outputs,
      constraints: CONSTRAINTS,
      orientationSource: ORIENTATION_SOURCE,
      // The audience reads signs and shirts, so the front camera is not a mirror.
      mirrorMode: 'off',
      onStarted: () => onAvailabilityChange(true),
      onInterruptionEnded: () => onAvailabilityChange(true),
      onInterruptionStarted: reason => {
        if (reason !== 'video-device-not-available-in-background') {
          onAvailabilityChange(false);
        }
      },
      onError: () => onAvailabilityChange(false),
    });

    // A frame left in `slot` would be the first picture of the next session.
    useEffect(() => {
      isAcceptingFrames.setBlocking(isActive);
      return () => {
        isAcceptingFrames.setBlocking(false);
        exchangeFrame(slot, null)?.frame.dispose();
      };
    }, [isActive, position]);

    return null;
  }

  return {
    CameraHost,
    takeCapture: () => {
      'worklet';
      const pendingFrame = exchangeFrame(slot, null);
      return pendingFrame ? wrapFrame(pendingFrame) : undefined;
    },
  };
}
