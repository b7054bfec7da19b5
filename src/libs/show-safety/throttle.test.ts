import {
  advanceLoadState,
  computeThrottleLevel,
  INITIAL_LOAD_STATE,
  type LoadState,
} from './throttle';

function applySamples(measuredRates: number[]): LoadState {
  return measuredRates.reduce(
    (state, measuredFps) => advanceLoadState(state, measuredFps, 30),
    INITIAL_LOAD_STATE,
  );
}

describe('throttle level', () => {
  it('ignores isolated slow seconds', () => {
    expect(applySamples([12, 30, 12, 30, 12]).level).toBe(0);
  });

  it('slows the thumbnails after two slow seconds', () => {
    expect(applySamples([20, 20]).level).toBe(1);
  });

  it('slows the preview too when the frame rate stays low', () => {
    expect(applySamples([20, 20, 20, 20]).level).toBe(2);
  });

  it('recovers one level after 15 seconds at the target rate', () => {
    const rates = [20, 20, 20, 20, ...Array<number>(15).fill(30)];

    expect(applySamples(rates.slice(0, -1)).level).toBe(2);
    expect(applySamples(rates).level).toBe(1);
  });

  it.each([
    ['fair', 0],
    ['serious', 1],
    ['critical', 2],
  ] as const)(
    'is raised by thermal state %s to %i',
    (thermalState, expectedLevel) => {
      expect(computeThrottleLevel(thermalState, INITIAL_LOAD_STATE)).toBe(
        expectedLevel,
      );
    },
  );

  it('follows the load when it needs more than the heat does', () => {
    expect(computeThrottleLevel('serious', applySamples([9, 9, 9, 9]))).toBe(2);
  });
});
