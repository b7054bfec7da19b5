import type { MotionListener, MotionSensor } from '@/src/types/sensor.type';
import type { MotionAxis } from '@/src/types/slider.type';

/** The device axis of each rotation, and the sign that raises its value. */
const ROTATION_AXES = {
  pitch: ['x', 1],
  roll: ['y', 1],
  yaw: ['z', -1],
} as const;

export interface FakeMotionSensor extends MotionSensor {
  /** Rotates a flat device about one axis. */
  rotateDevice(axis: MotionAxis, angleDeg: number): void;
  /** Applies from the next start. */
  setAvailable(isAvailable: boolean): void;
  getListenerCount(): number;
}

export function createFakeMotionSensor(): FakeMotionSensor {
  const listeners = new Set<MotionListener>();
  let orientation = { x: 0, y: 0, z: 0, w: 1 };
  let isAvailable = true;

  return {
    startUpdates(listener) {
      if (isAvailable) {
        listeners.add(listener);
        listener.onOrientation(orientation);
      } else {
        listener.onUnavailable();
      }
      return () => {
        listeners.delete(listener);
      };
    },
    rotateDevice(axis, angleDeg) {
      const [component, sign] = ROTATION_AXES[axis];
      const halfAngleRad = (sign * angleDeg * Math.PI) / 360;
      orientation = { x: 0, y: 0, z: 0, w: Math.cos(halfAngleRad) };
      orientation[component] = Math.sin(halfAngleRad);
      listeners.forEach(listener => listener.onOrientation(orientation));
    },
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    getListenerCount: () => listeners.size,
  };
}
