import { useEffect, type PropsWithChildren } from 'react';
import { useEngine } from '@/src/hooks/useEngine';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { useMicrophoneAccess } from '@/src/hooks/useMicrophoneAccess';
import { useSensorDemand } from '@/src/hooks/useSensorDemand';
import { useServices } from '@/src/hooks/useServices';
import { computeMotionAxes } from '@/src/libs/motion/motion-axes';
import { connectMicrophone } from './microphone-connection';
import {
  expireTempoEstimate,
  reportSwitchTime,
} from '@/src/store/tempo.actions';
import { useChannelStore } from '@/src/store/useChannelStore';
import { audioLevelStore, useSensorStore } from '@/src/store/useSensorStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import type { Quaternion } from '@/src/types/sensor.type';

const EXPIRY_INTERVAL_MS = 1000;

/** Runs the microphone and the motion sensor while something reads them. */
export function TempoProvider({ children }: PropsWithChildren) {
  const { clock, microphone, motionSensor } = useServices();
  const engine = useEngine();
  const isForeground = useIsForeground();
  const { isAudioNeeded, isMotionNeeded } = useSensorDemand();
  const isGranted = useMicrophoneAccess(isAudioNeeded);
  const isAudioOn = isAudioNeeded && isGranted && isForeground;
  const isMotionOn = isMotionNeeded && isForeground;
  const isSourceContinuous = useTempoStore(
    ({ bpmSource }) => bpmSource === 'mic' || bpmSource === 'midiClock',
  );

  useEffect(() => {
    if (isAudioOn) {
      return connectMicrophone(microphone, clock);
    }
    engine.setInputs({ audio: null });
  }, [clock, engine, isAudioOn, microphone]);

  useEffect(
    () => audioLevelStore.subscribe(audio => engine.setInputs({ audio })),
    [engine],
  );

  useEffect(() => {
    if (!isMotionOn) {
      return;
    }
    let firstOrientation: Quaternion | undefined;
    useSensorStore.setState({ isMotionUnavailable: false });
    return motionSensor.startUpdates({
      onOrientation: orientation => {
        firstOrientation ??= orientation;
        const motion = computeMotionAxes(orientation, firstOrientation);
        engine.setInputs({ motion });
      },
      onUnavailable: () =>
        useSensorStore.setState({ isMotionUnavailable: true }),
    });
  }, [engine, isMotionOn, motionSensor]);

  useEffect(
    () =>
      useChannelStore.subscribe(({ lastSwitch }, previousState) => {
        if (lastSwitch && lastSwitch !== previousState.lastSwitch) {
          reportSwitchTime(lastSwitch.trigger, clock.getTimeMs());
        }
      }),
    [clock],
  );

  useEffect(() => {
    if (isSourceContinuous) {
      return clock.setInterval(
        () => expireTempoEstimate(clock.getTimeMs()),
        EXPIRY_INTERVAL_MS,
      );
    }
  }, [clock, isSourceContinuous]);

  return children;
}
