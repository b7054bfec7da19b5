import { create } from 'zustand';
import type { Unsubscribe } from '@/src/types/common.type';
import type { ControlChange, NoteOn } from '@/src/types/midi.type';
import type { Clock } from '@/src/types/platform.type';

export const LEARN_TIMEOUT_SEC = 10;

export type LearnTarget =
  | { kind: 'controlChange'; onLearn(message: ControlChange): void }
  | { kind: 'noteOn'; onLearn(message: NoteOn): void };

interface LearnRequest {
  /** Identifies the control that shows this request. */
  ownerId: string;
  target: LearnTarget;
  /** 0 means timed out. */
  remainingSec: number;
  stopCountdown: Unsubscribe;
}

/** At most one control learns at a time. */
export const useMidiLearnStore = create<{ request: LearnRequest | null }>(
  () => ({ request: null }),
);

function replaceRequest(request: LearnRequest | null): void {
  useMidiLearnStore.getState().request?.stopCountdown();
  useMidiLearnStore.setState({ request });
}

export function startLearn(
  ownerId: string,
  target: LearnTarget,
  clock: Clock,
): void {
  let remainingSec = LEARN_TIMEOUT_SEC;
  const stopCountdown = clock.setInterval(() => {
    remainingSec -= 1;
    if (remainingSec === 0) {
      stopCountdown();
    }
    useMidiLearnStore.setState({
      request: { ownerId, target, remainingSec, stopCountdown },
    });
  }, 1000);
  replaceRequest({ ownerId, target, remainingSec, stopCountdown });
}

export function cancelLearn(ownerId: string): void {
  if (useMidiLearnStore.getState().request?.ownerId === ownerId) {
    replaceRequest(null);
  }
}

/** Hands `message` to the request that waits for its kind. Returns whether there was one. */
export function completeLearn(message: ControlChange | NoteOn): boolean {
  const { request } = useMidiLearnStore.getState();
  if (!request || request.remainingSec === 0) {
    return false;
  }
  const { target } = request;
  if (target.kind === 'controlChange' && message.kind === 'controlChange') {
    target.onLearn(message);
  } else if (target.kind === 'noteOn' && message.kind === 'noteOn') {
    target.onLearn(message);
  } else {
    return false;
  }
  replaceRequest(null);
  return true;
}
