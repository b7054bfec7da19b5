import { useEffect } from 'react';
import {
  selectIsStreaming,
  useNetworkStore,
} from '@/src/store/useNetworkStore';
import { useOutputStore } from '@/src/store/useOutputStore';
import {
  selectIsRecorderBusy,
  useRecordingStore,
} from '@/src/store/useRecordingStore';
import {
  selectIsSlideshowRunning,
  useSlideshowStore,
} from '@/src/store/useSlideshowStore';
import { useDmxActivity } from './useDmxActivity';
import { useServices } from './useServices';

/** Keeps the screen awake while an audience or a file depends on the mix. */
export function useKeepAwakeDuringShow(): void {
  const { keepAwake } = useServices();
  const hasDisplay = useOutputStore(state => state.activeDisplay !== null);
  const isRecording = useRecordingStore(selectIsRecorderBusy);
  const isStreaming = useNetworkStore(selectIsStreaming);
  const isSlideshowRunning = useSlideshowStore(selectIsSlideshowRunning);
  const { isSending: isSendingDmx } = useDmxActivity();
  const isShowActive =
    hasDisplay ||
    isRecording ||
    isStreaming ||
    isSlideshowRunning ||
    isSendingDmx;

  useEffect(() => {
    if (isShowActive) {
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }
  }, [isShowActive, keepAwake]);
}
