import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useEngine } from '@/src/hooks/useEngine';
import { RecorderContext } from '@/src/hooks/useRecorder';
import { useServices } from '@/src/hooks/useServices';
import { useKeepAwakeDuringShow } from '@/src/hooks/useKeepAwakeDuringShow';
import { useThrottling } from '@/src/hooks/useThrottling';
import { useWarpSink } from '@/src/hooks/useWarpSink';
import { createRecorder } from '@/src/store/recorder.actions';
import { updateEffectiveResolution } from '@/src/store/settings.actions';
import {
  selectActiveMapping,
  setDisplays,
  useOutputStore,
} from '@/src/store/useOutputStore';
import {
  selectIsRecorderBusy,
  useRecordingStore,
} from '@/src/store/useRecordingStore';
import type { Recorder } from '@/src/types/recording.type';

/** Follows the connected displays, and puts the output root on the active one. */
function useExternalDisplay(): void {
  const { output } = useServices();
  const activeDisplay = useOutputStore(state => state.activeDisplay);
  const isRecorderBusy = useRecordingStore(selectIsRecorderBusy);

  useEffect(() => {
    setDisplays(output.listDisplays());
    return output.onDisplaysChange(setDisplays);
  }, [output]);

  useEffect(() => {
    if (activeDisplay) {
      output.showOutput(activeDisplay.systemId);
    } else {
      output.hideOutput();
    }
  }, [output, activeDisplay]);

  useEffect(updateEffectiveResolution, [activeDisplay, isRecorderBusy]);
}

/** Draws the mix into the view that the output root has published. */
function useExternalSink(): void {
  const view = useOutputStore(state => state.externalView);
  const mapping = useOutputStore(selectActiveMapping);
  const isGridShown = useOutputStore(state => state.isGridShown);
  const activeCornerIndex = useOutputStore(state => state.activeCornerIndex);
  const warp = useMemo(
    () =>
      mapping && { mapping, grid: isGridShown ? { activeCornerIndex } : null },
    [mapping, isGridShown, activeCornerIndex],
  );
  useWarpSink(view, warp);
}

function useConnectedRecorder(): Recorder {
  const services = useServices();
  const engine = useEngine();
  const recorder = useMemo(
    () => createRecorder(services, engine),
    [services, engine],
  );

  useEffect(() => {
    recorder.recoverRecordings();
    const unsubscribe = services.appLifecycle.onForegroundChange(
      isForeground => {
        if (!isForeground) {
          recorder.stopRecording('background');
        }
      },
    );
    return () => {
      unsubscribe();
      // Android can destroy the activity and keep the JavaScript runtime.
      recorder.stopRecording('background');
    };
  }, [recorder, services]);

  return recorder;
}

export function OutputProvider({ children }: PropsWithChildren) {
  useExternalDisplay();
  useExternalSink();
  useKeepAwakeDuringShow();
  useThrottling();
  const recorder = useConnectedRecorder();
  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}
