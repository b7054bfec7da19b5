import { createFrameScheduler } from './frame-scheduler.service';

const mockPresentationFrames = {
  isRunning: false,
  startListening: jest.fn(),
  stopListening: jest.fn(),
};

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockPresentationFrames },
}));

function startFrames(isPresenting: boolean) {
  const requestFrame = jest.fn();
  const onFrame = jest.fn();
  globalThis.requestAnimationFrame = requestFrame;
  mockPresentationFrames.isRunning = isPresenting;
  return {
    onFrame,
    stopFrames: createFrameScheduler().startFrames(onFrame),
    emitAnimationFrame: () => requestFrame.mock.lastCall[0](),
    emitPresentationFrame: () =>
      mockPresentationFrames.startListening.mock.lastCall[0](),
  };
}

it('follows animation frames without an external display', () => {
  const { onFrame, emitAnimationFrame } = startFrames(false);

  emitAnimationFrame();
  emitAnimationFrame();

  expect(onFrame).toHaveBeenCalledTimes(2);
});

it('follows only the Presentation while it is showing', () => {
  const { onFrame, emitAnimationFrame, emitPresentationFrame } =
    startFrames(true);

  emitAnimationFrame();
  emitPresentationFrame();

  expect(onFrame).toHaveBeenCalledTimes(1);
});

it('ignores frames that were queued before it stopped', () => {
  const { onFrame, stopFrames, emitAnimationFrame, emitPresentationFrame } =
    startFrames(false);

  stopFrames();
  emitAnimationFrame();
  emitPresentationFrame();

  expect(onFrame).not.toHaveBeenCalled();
});
