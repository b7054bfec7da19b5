import { claimFrame, createFramePacer, measureFrameRate } from './frame-pacer';

/** Display refreshes with up to 1 ms of jitter. */
function listRefreshTimes(refreshHz: number, durationSec: number): number[] {
  return Array.from(
    { length: refreshHz * durationSec },
    (_, index) => (index * 1000) / refreshHz + Math.sin(index * 7),
  );
}

function listFrameTimes(refreshTimes: number[], fps: number): number[] {
  const pacer = createFramePacer();
  return refreshTimes.filter(timeMs => claimFrame(pacer, timeMs, fps));
}

describe('claimFrame', () => {
  it.each([
    [24, 60],
    [30, 60],
    [60, 60],
    [24, 120],
    [60, 90],
  ])('renders %d fps on a %d Hz display without drift', (fps, refreshHz) => {
    const frameTimes = listFrameTimes(listRefreshTimes(refreshHz, 600), fps);

    expect(Math.abs(frameTimes.length - fps * 600)).toBeLessThanOrEqual(1);
  });

  it('takes exactly every second refresh for 30 fps at 60 Hz', () => {
    const refreshTimes = listRefreshTimes(60, 10);

    expect(listFrameTimes(refreshTimes, 30)).toEqual(
      refreshTimes.filter((_, index) => index % 2 === 0),
    );
  });

  it('drops the deadlines that a stall has missed', () => {
    expect(listFrameTimes([0, 500, 508, 517, 533], 30)).toEqual([0, 500, 533]);
  });
});

describe('measureFrameRate', () => {
  function listRates(frameTimes: number[]): number[] {
    const pacer = createFramePacer();
    return frameTimes.flatMap(timeMs => measureFrameRate(pacer, timeMs) ?? []);
  }
  const listTimes = (startMs: number, count: number) =>
    Array.from({ length: count }, (_, index) => startMs + index * 50);

  it('reports the rate once per second', () => {
    expect(listRates(listTimes(0, 41))).toEqual([20, 20]);
  });

  it('reports nothing for a window with a pause', () => {
    expect(listRates([...listTimes(0, 10), ...listTimes(9000, 21)])).toEqual([
      20,
    ]);
  });
});
