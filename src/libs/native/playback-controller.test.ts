import type { PlaybackState } from '@/src/types/frame.type';
import {
  createPlaybackController,
  LOOP_RANGE_INTERVAL_MS,
} from './playback-controller';

const PLAYING: PlaybackState = {
  isPaused: false,
  speed: 1,
  inPoint: 0,
  outPoint: 1,
  restartCount: 3,
};

/** A 10 s clip that is playing at 4 s. */
function startPlayback() {
  const player = {
    setRate: jest.fn(),
    setLoopRange: jest.fn(),
    seekToLoopStart: jest.fn(),
    getPositionSec: () => 4,
  };
  const applyPlayback = createPlaybackController(player, 10);
  applyPlayback(PLAYING, 0);
  return { player, applyPlayback };
}

it('sends only the rate, once, for an untrimmed clip', () => {
  const { player, applyPlayback } = startPlayback();

  applyPlayback(PLAYING, 33);

  expect(player.setRate.mock.calls).toEqual([[1]]);
  expect(player.setLoopRange).not.toHaveBeenCalled();
  expect(player.seekToLoopStart).not.toHaveBeenCalled();
});

it('pauses with a rate of 0', () => {
  const { player, applyPlayback } = startPlayback();

  applyPlayback({ ...PLAYING, isPaused: true }, 33);

  expect(player.setRate).toHaveBeenLastCalledWith(0);
});

it('seeks to the loop start when the restart count changes', () => {
  const { player, applyPlayback } = startPlayback();

  applyPlayback({ ...PLAYING, restartCount: 4 }, 33);

  expect(player.seekToLoopStart).toHaveBeenCalledTimes(1);
});

it('keeps the position when it is inside the new range', () => {
  const { player, applyPlayback } = startPlayback();

  applyPlayback({ ...PLAYING, inPoint: 0.2, outPoint: 0.5 }, 33);

  expect(player.setLoopRange).toHaveBeenCalledWith(2, 5, 4);
});

it('moves to the in point when the position is outside the new range', () => {
  const { player, applyPlayback } = startPlayback();

  applyPlayback({ ...PLAYING, inPoint: 0.6 }, 33);

  expect(player.setLoopRange).toHaveBeenCalledWith(6, 10, 6);
});

it('applies only the first and the last range of a quick drag', () => {
  const { player, applyPlayback } = startPlayback();

  applyPlayback({ ...PLAYING, inPoint: 0.1 }, 10);
  applyPlayback({ ...PLAYING, inPoint: 0.2 }, 20);
  applyPlayback({ ...PLAYING, inPoint: 0.3 }, 30);
  applyPlayback({ ...PLAYING, inPoint: 0.3 }, 10 + LOOP_RANGE_INTERVAL_MS);

  expect(player.setLoopRange.mock.calls.map(([startSec]) => startSec)).toEqual([
    1, 3,
  ]);
});

it('widens a range that is too short to play', () => {
  const { player, applyPlayback } = startPlayback();

  applyPlayback({ ...PLAYING, inPoint: 0.9999 }, 33);

  expect(player.setLoopRange).toHaveBeenCalledWith(9.9, 10, 9.9);
});
