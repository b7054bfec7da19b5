import { startAudioInput } from '@/src/libs/audio/audio-input';
import { SILENT_LEVELS } from '@/src/libs/audio/band-analyser';
import { createMicrophoneTempo } from '@/src/libs/tempo/microphone-tempo';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Clock } from '@/src/types/platform.type';
import type { Microphone, SampleListener } from '@/src/types/sensor.type';
import { reportTempoEstimate } from '@/src/store/tempo.actions';
import { audioLevelStore, useSensorStore } from '@/src/store/useSensorStore';
import { useTempoStore } from '@/src/store/useTempoStore';

/** Publishes the audio levels, and the tempo while the microphone is its source. */
export function connectMicrophone(
  microphone: Microphone,
  clock: Clock,
): Unsubscribe {
  let detectTempo: SampleListener | undefined;

  useSensorStore.setState({ isAudioRunning: true });
  const stopInput = startAudioInput(microphone, clock, {
    onLevels: levels => audioLevelStore.setState(levels),
    onSamples: (samples, sampleRate) => {
      if (useTempoStore.getState().bpmSource !== 'mic') {
        detectTempo = undefined;
        return;
      }
      detectTempo ??= createMicrophoneTempo(clock, estimate =>
        reportTempoEstimate('mic', estimate, clock.getTimeMs()),
      );
      detectTempo(samples, sampleRate);
    },
    onInterruptionChange: isAudioInterrupted => {
      detectTempo = undefined;
      useSensorStore.setState({ isAudioInterrupted });
    },
  });

  return () => {
    stopInput();
    audioLevelStore.setState(SILENT_LEVELS);
    useSensorStore.setState({
      isAudioRunning: false,
      isAudioInterrupted: false,
    });
  };
}
