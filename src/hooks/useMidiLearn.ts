import { useEffect, useId } from 'react';
import {
  cancelLearn,
  startLearn,
  useMidiLearnStore,
  type LearnTarget,
} from '@/src/store/useMidiLearnStore';
import { useServices } from './useServices';

interface MidiLearn {
  isListening: boolean;
  isTimedOut: boolean;
  remainingSec: number;
  /** Starts listening for `target`, or cancels while listening. */
  toggleLearn(target: LearnTarget): void;
}

/** Learning ends when the calling component unmounts. */
export function useMidiLearn(): MidiLearn {
  const { clock } = useServices();
  const ownerId = useId();
  const remainingSec = useMidiLearnStore(({ request }) =>
    request?.ownerId === ownerId ? request.remainingSec : null,
  );
  const isListening = remainingSec !== null && remainingSec > 0;

  useEffect(() => () => cancelLearn(ownerId), [ownerId]);

  return {
    isListening,
    isTimedOut: remainingSec === 0,
    remainingSec: remainingSec ?? 0,
    toggleLearn: target =>
      isListening ? cancelLearn(ownerId) : startLearn(ownerId, target, clock),
  };
}
