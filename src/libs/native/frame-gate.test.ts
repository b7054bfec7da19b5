import { createFrameGate } from './frame-gate';

function listFrameTimes(fps: number, jitterMs: number): number[] {
  return Array.from(
    { length: fps * 10 },
    (_, index) => (index * 1000) / fps + (index % 2) * jitterMs,
  );
}

it('passes every frame of an uneven source at its own rate', () => {
  expect(listFrameTimes(24, 16).filter(createFrameGate(24))).toHaveLength(240);
});

it('reduces 60 frames a second to 24', () => {
  const frameCount = listFrameTimes(60, 0).filter(createFrameGate(24)).length;

  expect(Math.abs(frameCount - 240)).toBeLessThanOrEqual(1);
});

it('passes no burst after a stall', () => {
  expect([0, 5000, 5001, 5002, 5003].filter(createFrameGate(30))).toEqual([
    0, 5000, 5001,
  ]);
});
