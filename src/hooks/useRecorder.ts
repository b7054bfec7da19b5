import { createContext, useContext } from 'react';
import type { Recorder } from '@/src/types/recording.type';

export const RecorderContext = createContext<Recorder | null>(null);

export function useRecorder(): Recorder {
  const recorder = useContext(RecorderContext);
  if (!recorder) {
    throw new Error('useRecorder was called outside RecorderContext');
  }
  return recorder;
}
