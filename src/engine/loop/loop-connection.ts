import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { disposeLoop, startLoop } from './loop-lifecycle';
import { runGuarded } from './loop-messages';
import type { Loop, LoopOptions } from './loop.type';

/** Written and read only on the UI runtime, where it keeps the loop by reference. */
type LoopHolder = SharedValue<Loop | null>;

type LoopCommand<Args extends unknown[]> = (loop: Loop, ...args: Args) => void;

/** Runs the worklet `command` on the UI runtime, in order and between frames. */
export type SendCommand = <Args extends unknown[]>(
  command: LoopCommand<Args>,
  ...args: Args
) => void;

function openLoop(holder: LoopHolder, options: LoopOptions): void {
  'worklet';
  holder.value = startLoop(options);
}

function closeLoop(holder: LoopHolder): void {
  'worklet';
  const loop = holder.value;
  holder.value = null;
  if (loop) {
    runGuarded(loop, () => disposeLoop(loop));
  }
}

function runCommand<Args extends unknown[]>(
  holder: LoopHolder,
  command: LoopCommand<Args>,
  args: Args,
): void {
  'worklet';
  const loop = holder.value;
  if (loop) {
    runGuarded(loop, () => command(loop, ...args));
  }
}

/** Starts the render loop on the UI runtime. Commands that follow `close` are ignored. */
export function connectLoop(options: LoopOptions): {
  sendCommand: SendCommand;
  close(): void;
} {
  const holder: LoopHolder = makeMutable<Loop | null>(null);
  scheduleOnUI(openLoop, holder, options);
  return {
    sendCommand: (command, ...args) =>
      scheduleOnUI(runCommand<typeof args>, holder, command, args),
    close: () => scheduleOnUI(closeLoop, holder),
  };
}
