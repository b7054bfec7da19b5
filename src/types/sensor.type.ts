import type { Unsubscribe } from './common.type';

/** `samples` is mono PCM in -1..1, valid during the call. */
export type SampleListener = (
  samples: Float32Array,
  sampleRate: number,
) => void;

export interface Microphone {
  /**
   * Requires the microphone permission. No samples arrive during an
   * interruption or after a failure, and the caller then starts a new capture.
   */
  startCapture(onSamples: SampleListener): Unsubscribe;
}

/** The rotation from device axes to world axes whose z points up. */
export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

export interface MotionListener {
  onOrientation(orientation: Quaternion): void;
  /** The device has no orientation sensor. */
  onUnavailable(): void;
}

export interface MotionSensor {
  startUpdates(listener: MotionListener): Unsubscribe;
}

export interface SensorServices {
  microphone: Microphone;
  motionSensor: MotionSensor;
}
