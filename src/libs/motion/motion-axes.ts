import { clamp } from '@/src/libs/math/clamp';
import type { Quaternion } from '@/src/types/sensor.type';
import type { MotionAxis } from '@/src/types/slider.type';

/** The angle from the centre at which an axis reaches 0 or 1. */
const TILT_RANGE_RAD = Math.PI / 3;
const YAW_RANGE_RAD = Math.PI / 2;

function normalizeAngle(angleRad: number, rangeRad: number): number {
  return clamp(0.5 + angleRad / (2 * rangeRad), 0, 1);
}

/** The twist about the vertical. Unlike Euler yaw, it is defined for an upright phone. */
function computeHeading({ z, w }: Quaternion): number {
  return 2 * Math.atan2(z, w);
}

/**
 * Each axis is 0.5 for a flat device that points as `reference` does. Pitch rises
 * as the top edge lifts, roll as the right edge drops, and yaw on a clockwise turn.
 */
export function computeMotionAxes(
  orientation: Quaternion,
  reference: Quaternion,
): Record<MotionAxis, number> {
  const { x, y, z, w } = orientation;
  const topEdgeHeight = clamp(2 * (y * z + w * x), -1, 1);
  const rightEdgeHeight = clamp(2 * (x * z - w * y), -1, 1);
  const turnRad = computeHeading(reference) - computeHeading(orientation);
  return {
    pitch: normalizeAngle(Math.asin(topEdgeHeight), TILT_RANGE_RAD),
    roll: normalizeAngle(-Math.asin(rightEdgeHeight), TILT_RANGE_RAD),
    yaw: normalizeAngle(
      Math.atan2(Math.sin(turnRad), Math.cos(turnRad)),
      YAW_RANGE_RAD,
    ),
  };
}
