import type { VideoPlayer } from '@/modules/beamdeck-native/src/specs/VideoPlayer.nitro';
import type { PlaybackState } from '@/src/types/frame.type';

export type PlayerControls = Pick<
  VideoPlayer,
  'setRate' | 'setLoopRange' | 'seekToLoopStart' | 'getPositionSec'
>;

/** A new loop range restarts the decoder, so a drag applies at most one per interval. */
export const LOOP_RANGE_INTERVAL_MS = 400;
const MIN_LOOP_SEC = 0.1;

function computeLoopRange(playback: PlaybackState, durationSec: number) {
  'worklet';
  const endSec = Math.min(
    durationSec,
    Math.max(playback.outPoint * durationSec, MIN_LOOP_SEC),
  );
  const startSec = Math.max(
    0,
    Math.min(playback.inPoint * durationSec, endSec - MIN_LOOP_SEC),
  );
  return { startSec, endSec };
}

/** Returns a function that sends the changes of a `PlaybackState` to a newly loaded `player`. */
export function createPlaybackController(
  player: PlayerControls,
  durationSec: number,
) {
  'worklet';
  let appliedRate = 0;
  let appliedRange = { startSec: 0, endSec: durationSec };
  let rangeAppliedAtMs = -Infinity;
  let appliedRestartCount: number | undefined;

  return (playback: PlaybackState, timeMs: number): void => {
    const isRestart =
      playback.restartCount !== (appliedRestartCount ?? playback.restartCount);
    appliedRestartCount = playback.restartCount;

    const range = computeLoopRange(playback, durationSec);
    const hasRangeChanged =
      range.startSec !== appliedRange.startSec ||
      range.endSec !== appliedRange.endSec;
    const isRangeDue = timeMs - rangeAppliedAtMs >= LOOP_RANGE_INTERVAL_MS;
    if (hasRangeChanged && (isRangeDue || isRestart)) {
      const positionSec = player.getPositionSec();
      const canContinue =
        !isRestart &&
        positionSec >= range.startSec &&
        positionSec < range.endSec;
      player.setLoopRange(
        range.startSec,
        range.endSec,
        canContinue ? positionSec : range.startSec,
      );
      appliedRange = range;
      rangeAppliedAtMs = timeMs;
    } else if (isRestart) {
      player.seekToLoopStart();
    }

    const rate = playback.isPaused ? 0 : playback.speed;
    if (rate !== appliedRate) {
      player.setRate(rate);
      appliedRate = rate;
    }
  };
}
