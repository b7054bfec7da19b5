import { scheduleOnRN } from 'react-native-worklets';
import type { Loop, LoopMessage } from './loop.type';

export function sendMessage(loop: Loop, message: LoopMessage): void {
  'worklet';
  scheduleOnRN(loop.options.onMessage, message);
}

/** Stops drawing the layer until its source is retried. */
export function disableLayer(loop: Loop, loadId: string, error: unknown): void {
  'worklet';
  if (!loop.disabledLoadIds.has(loadId)) {
    loop.disabledLoadIds.add(loadId);
    sendMessage(loop, {
      kind: 'layerError',
      loadId,
      description: String(error),
    });
  }
}

/** Reports an error of `task` once, however often it repeats. An uncaught one would end the app. */
export function runGuarded(loop: Loop, task: () => void): void {
  'worklet';
  try {
    task();
  } catch (error) {
    const description = String(error);
    if (!loop.reportedErrors.has(description)) {
      loop.reportedErrors.add(description);
      sendMessage(loop, { kind: 'loopError', description });
    }
  }
}
