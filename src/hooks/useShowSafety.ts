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
  reportFrameRate,
  reportThermalState,
  selectThrottleLevel,
  useShowHealthStore,
} from '@/src/store/useShowHealthStore';
import {
  selectIsSlideshowRunning,
  useSlideshowStore,
} from '@/src/store/useSlideshowStore';
import { useEngine } from './useEngine';
import { useServices } from './useServices';

/** Keeps the screen awake while an audience or a file depends on the mix. */
export function useKeepAwakeDuringShow(): void {
  const { keepAwake } = useServices();
  const hasDisplay = useOutputStore(state => state.activeDisplay !== null);
  const isRecording = useRecordingStore(selectIsRecorderBusy);
  const isStreaming = useNetworkStore(selectIsStreaming);
  const isSlideshowRunning = useSlideshowStore(selectIsSlideshowRunning);
  const isShowActive =
    hasDisplay || isRecording || isStreaming || isSlideshowRunning;

  useEffect(() => {
    if (isShowActive) {
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }
  }, [isShowActive, keepAwake]);
}

/** Slows the thumbnails, then the preview, under heat or load. */
export function useThrottling(): void {
  const { thermalMonitor } = useServices();
  const engine = useEngine();
  const throttleLevel = useShowHealthStore(selectThrottleLevel);

  useEffect(() => {
    reportThermalState(thermalMonitor.getThermalState());
    return thermalMonitor.onThermalStateChange(reportThermalState);
  }, [thermalMonitor]);

  useEffect(
    () =>
      engine.addListener('frameRate', ({ measuredFps }) =>
        reportFrameRate(measuredFps),
      ),
    [engine],
  );

  useEffect(
    () => engine.setThrottleLevel(throttleLevel),
    [engine, throttleLevel],
  );
}
