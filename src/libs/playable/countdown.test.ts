import {
  advanceCountdown,
  formatCountdown,
  getRemainingSec,
} from './countdown';

const PLAYING = { isPaused: false, restartCount: 0 };

describe('advanceCountdown', () => {
  const timer = {
    elapsedMs: 4000,
    timeMs: 9000,
    durationSec: 10,
    restartCount: 0,
  };

  it('starts at 0 at any clock time', () => {
    expect(advanceCountdown(null, 86_400_000, 10, PLAYING).elapsedMs).toBe(0);
  });

  it('counts clock time while playing', () => {
    expect(advanceCountdown(timer, 9500, 10, PLAYING).elapsedMs).toBe(4500);
  });

  it('skips the time of a pause', () => {
    const pausedTimer = advanceCountdown(timer, 20_000, 10, {
      ...PLAYING,
      isPaused: true,
    });

    expect(advanceCountdown(pausedTimer, 20_100, 10, PLAYING).elapsedMs).toBe(
      4100,
    );
  });

  it('returns to 0 on a restart', () => {
    const playback = { ...PLAYING, restartCount: 1 };

    expect(advanceCountdown(timer, 9500, 10, playback).elapsedMs).toBe(0);
  });

  it('returns to 0 when the duration changes', () => {
    expect(advanceCountdown(timer, 9500, 30, PLAYING).elapsedMs).toBe(0);
  });
});

describe('getRemainingSec', () => {
  it.each([
    [0, 'hold', 10],
    [999, 'hold', 10],
    [1000, 'hold', 9],
    [9999, 'hide', 1],
    [10_000, 'hold', 0],
    [60_000, 'hold', 0],
    [10_000, 'hide', null],
    [10_000, 'restart', 10],
    [23_000, 'restart', 7],
  ] as const)(
    'after %i ms of 10 s with end action %s gives %s',
    (elapsedMs, endAction, expectedSec) => {
      expect(getRemainingSec(elapsedMs, { durationSec: 10, endAction })).toBe(
        expectedSec,
      );
    },
  );
});

describe('formatCountdown', () => {
  it.each([
    [9, 59, '9'],
    [9, 60, '0:09'],
    [754, 900, '12:34'],
    [9, 3600, '0:00:09'],
    [3723, 7200, '1:02:03'],
  ])('shows %i s of %i s as %s', (remainingSec, durationSec, expectedText) => {
    expect(formatCountdown(remainingSec, durationSec)).toBe(expectedText);
  });
});
