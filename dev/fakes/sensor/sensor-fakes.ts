import type { FakeGroup, PanelControl } from '@/dev/fakes/fake-group.type';
import type { SensorServices } from '@/src/types/sensor.type';
import { MOTION_AXES } from '@/src/types/slider.type';
import type { CoreFakes } from '../core/core-fakes';
import {
  createFakeMicrophone,
  MICROPHONE_SIGNALS,
  type MicrophoneSignal,
} from './fake-microphone';
import { createFakeMotionSensor } from './fake-motion-sensor';

export function createSensorFakes(core: CoreFakes) {
  const microphone = createFakeMicrophone(core.services.clock);
  const motionSensor = createFakeMotionSensor();
  return {
    services: { microphone, motionSensor },
    controls: { microphone, motionSensor },
    panelControls: [
      {
        kind: 'choice',
        label: 'Microphone signal',
        options: MICROPHONE_SIGNALS,
        initialValue: 'drums',
        onChange: signal => microphone.setSignal(signal as MicrophoneSignal),
      },
      {
        kind: 'range',
        label: 'Drum loop BPM',
        min: 70,
        max: 180,
        initialValue: 128,
        onChange: microphone.setBpm,
      },
      {
        kind: 'choice',
        label: 'Motion sensor',
        options: ['present', 'absent'],
        initialValue: 'present',
        onChange: value => motionSensor.setAvailable(value === 'present'),
      },
      ...MOTION_AXES.map((axis): PanelControl => ({
        kind: 'range',
        label: `Device ${axis}`,
        min: -90,
        max: 90,
        initialValue: 0,
        onChange: angleDeg => motionSensor.rotateDevice(axis, angleDeg),
      })),
    ],
  } satisfies FakeGroup<SensorServices>;
}
