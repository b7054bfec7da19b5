import type { Clock } from '@/src/types/platform.type';

export interface FakeClock extends Clock {
  /** Moves the time forward and runs each timer that falls due, in order. */
  advanceTime(durationMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  dueTimeMs: number;
  intervalMs: number | null;
  callback: () => void;
}

export function createFakeClock(
  startEpochMs = Date.UTC(2027, 0, 1),
): FakeClock {
  const timers = new Set<Timer>();
  let timeMs = 0;

  function addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs: number | null,
  ) {
    const timer = {
      dueTimeMs: timeMs + Math.max(0, delayMs),
      intervalMs,
      callback,
    };
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  function findDueTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  function advanceTime(durationMs: number): void {
    const endTimeMs = timeMs + durationMs;
    for (
      let timer = findDueTimer(endTimeMs);
      timer;
      timer = findDueTimer(endTimeMs)
    ) {
      timeMs = timer.dueTimeMs;
      if (timer.intervalMs === null) {
        timers.delete(timer);
      } else {
        timer.dueTimeMs += timer.intervalMs;
      }
      timer.callback();
    }
    timeMs = endTimeMs;
  }

  return {
    getTimeMs: () => timeMs,
    getEpochMs: () => Math.round(startEpochMs + timeMs),
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) =>
      addTimer(callback, intervalMs, intervalMs),
    advanceTime,
    getTimerCount: () => timers.size,
  };
}
