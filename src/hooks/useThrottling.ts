import { useEffect } from 'react';
import {
  reportFrameRate,
  reportThermalState,
  selectThrottleLevel,
  useShowHealthStore,
} from '@/src/store/useShowHealthStore';
import { useEngine } from './useEngine';
import { useServices } from './useServices';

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
