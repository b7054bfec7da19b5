import { createSignal } from '@/src/libs/events/signal';
import type { FrameScheduler } from '@/src/types/platform.type';
import { createDeviceSetting } from './device-setting';
import { createFakeClock } from './fake-clock';

const DISPLAY_INTERVAL_MS = 1000 / 60;
const TICK_INTERVAL_MS = 4;

function waitForAnimationFrame(): Promise<number> {
  return new Promise(requestAnimationFrame);
}

/** Lets decoders and React run. Unlike `setTimeout`, a message has no minimum delay. */
function waitForNextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  }).finally(() => port1.close());
}

/** A clock and a display that follow wall time until a test pauses them. */
export function createPreviewClock() {
  const clock = createFakeClock(Date.now());
  const displayRefresh = createSignal();
  const frameScheduler: FrameScheduler = {
    startFrames: displayRefresh.addListener,
  };
  /** When set, a refresh advances the clock by this much, however long it took to draw. */
  const fixedStepMs = createDeviceSetting<number | null>(
    'fixedStepMs',
    null,
  ).getValue();
  let isPaused = false;
  let lastWallTimeMs = performance.now();

  function followWallTime() {
    const elapsedMs = performance.now() - lastWallTimeMs;
    lastWallTimeMs += elapsedMs;
    if (!isPaused && fixedStepMs === null) {
      clock.advanceTime(elapsedMs);
    }
  }

  function refreshDisplay() {
    requestAnimationFrame(refreshDisplay);
    followWallTime();
    if (!isPaused) {
      clock.advanceTime(fixedStepMs ?? 0);
      displayRefresh.emit();
    }
  }

  /** Pauses the clock, then advances it with one display refresh per `stepMs`. */
  async function advanceTime(durationMs: number, stepMs = DISPLAY_INTERVAL_MS) {
    isPaused = true;
    // In a browser, work scheduled for the UI runtime runs in the next animation frame.
    await waitForAnimationFrame();
    const stepCount = Math.max(1, Math.round(durationMs / stepMs));
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      clock.advanceTime(durationMs / stepCount);
      displayRefresh.emit();
      await waitForNextTask();
    }
    await waitForAnimationFrame();
  }

  setInterval(followWallTime, TICK_INTERVAL_MS);
  requestAnimationFrame(refreshDisplay);

  const controls = {
    advanceTime,
    /** Advances the clock with no display refresh. */
    runTimers: clock.advanceTime,
    getTimeMs: clock.getTimeMs,
    getTimerCount: clock.getTimerCount,
    setIsPaused: (value: boolean) => {
      isPaused = value;
    },
  };
  return { clock, frameScheduler, controls };
}
