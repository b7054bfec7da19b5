import { orientation, setUpdateIntervalForType } from 'react-native-sensors';
import type { MotionSensor } from '@/src/types/sensor.type';

const UPDATE_INTERVAL_MS = 16;

/** Reads the quaternion, because the library's Euler angles differ in sign by platform. */
export function createMotionSensor(): MotionSensor {
  return {
    startUpdates(listener) {
      let isActive = true;
      let hasSample = false;
      setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
      // The library leaves the sensor running when it is unsubscribed before it
      // has started, so an early stop waits for the first sample.
      const subscription = orientation.subscribe({
        next: ({ qx, qy, qz, qw }) => {
          hasSample = true;
          if (isActive) {
            listener.onOrientation({ x: qx, y: qy, z: qz, w: qw });
          } else {
            subscription.unsubscribe();
          }
        },
        error: () => {
          if (isActive) {
            listener.onUnavailable();
          }
        },
      });
      return () => {
        isActive = false;
        if (hasSample) {
          subscription.unsubscribe();
        }
      };
    },
  };
}
