import type { Quaternion } from '@/src/types/sensor.type';
import { computeMotionAxes } from './motion-axes';

function createRotation(axis: 'x' | 'y' | 'z', angleDeg: number): Quaternion {
  const halfAngleRad = (angleDeg * Math.PI) / 360;
  const identity = { x: 0, y: 0, z: 0, w: Math.cos(halfAngleRad) };
  return { ...identity, [axis]: Math.sin(halfAngleRad) };
}

const FLAT = createRotation('z', 0);

it.each([
  ['pitch', createRotation('x', 30)],
  ['roll', createRotation('y', 30)],
  ['yaw', createRotation('z', -45)],
])('moves only %s for a rotation about its axis', (axis, orientation) => {
  const center = expect.closeTo(0.5);

  expect(computeMotionAxes(orientation, FLAT)).toEqual({
    pitch: center,
    roll: center,
    yaw: center,
    [axis]: expect.closeTo(0.75),
  });
});

it('keeps yaw continuous where the compass heading wraps', () => {
  const axes = computeMotionAxes(
    createRotation('z', -171),
    createRotation('z', 171),
  );

  expect(axes.yaw).toBeCloseTo(0.4);
});

it('keeps roll and yaw centred for an upright phone', () => {
  const axes = computeMotionAxes(createRotation('x', 90), FLAT);

  expect(axes).toEqual({ pitch: 1, roll: 0.5, yaw: 0.5 });
});
