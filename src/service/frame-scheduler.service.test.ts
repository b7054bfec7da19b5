import { createFrameScheduler } from './frame-scheduler.service';

function startFrames() {
  const requestFrame = jest.fn();
  const onFrame = jest.fn();
  globalThis.requestAnimationFrame = requestFrame;
  return {
    onFrame,
    stopFrames: createFrameScheduler().startFrames(onFrame),
    emitAnimationFrame: () => requestFrame.mock.lastCall[0](),
  };
}

it('calls its listener at each animation frame', () => {
  const { onFrame, emitAnimationFrame } = startFrames();

  emitAnimationFrame();
  emitAnimationFrame();

  expect(onFrame).toHaveBeenCalledTimes(2);
});

it('ignores a frame that was requested before it stopped', () => {
  const { onFrame, stopFrames, emitAnimationFrame } = startFrames();

  stopFrames();
  emitAnimationFrame();

  expect(onFrame).not.toHaveBeenCalled();
});
