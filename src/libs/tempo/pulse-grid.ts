export interface Pulse {
  /** The pulse's position on the grid, in periods. */
  index: number;
  timeMs: number;
}

export interface PulseGrid {
  periodMs: number;
  /** The grid time of the last pulse. */
  lastTimeMs: number;
  /** The RMS distance of the pulses from the grid. */
  jitterMs: number;
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Least-squares fit of an even grid. Requires two pulses with different indexes. */
export function fitPulseGrid(pulses: Pulse[]): PulseGrid {
  const meanIndex = computeMean(pulses.map(({ index }) => index));
  const meanTimeMs = computeMean(pulses.map(({ timeMs }) => timeMs));
  const covariance = computeMean(
    pulses.map(
      ({ index, timeMs }) => (index - meanIndex) * (timeMs - meanTimeMs),
    ),
  );
  const periodMs =
    covariance /
    computeMean(pulses.map(({ index }) => (index - meanIndex) ** 2));
  const getGridTimeMs = (index: number) =>
    meanTimeMs + (index - meanIndex) * periodMs;
  const squaredErrors = pulses.map(
    ({ index, timeMs }) => (timeMs - getGridTimeMs(index)) ** 2,
  );
  return {
    periodMs,
    lastTimeMs: getGridTimeMs(pulses[pulses.length - 1].index),
    jitterMs: Math.sqrt(computeMean(squaredErrors)),
  };
}

/** Fits consecutive pulses, one period apart. */
export function fitPulseTimes(timesMs: number[]): PulseGrid {
  return fitPulseGrid(timesMs.map((timeMs, index) => ({ index, timeMs })));
}
