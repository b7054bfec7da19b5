import type { CoreFakes } from '@/dev/fakes/core/core-fakes';
import type { FakeGroup, PanelControl } from '@/dev/fakes/fake-group.type';
import { createSignal } from '@/src/libs/events/signal';
import type { OutputServices, ThermalState } from '@/src/types/output.type';
import type { DisplayModelName } from './display-models';
import { createFakeFileEncoder } from './fake-file-encoder';
import { createFakeOutput } from './fake-output';

const THERMAL_STATES: ThermalState[] = [
  'nominal',
  'fair',
  'serious',
  'critical',
];

const DISPLAY_CHOICES: Record<string, DisplayModelName[]> = {
  none: [],
  '1080p': ['projector'],
  '4K': ['television4k'],
  '4:3': ['unnamedXga'],
  two: ['projector', 'television4k'],
};

export function createOutputFakes(core: CoreFakes) {
  const output = createFakeOutput();
  const fileEncoder = createFakeFileEncoder(core.services.files);
  const thermalChange = createSignal<[ThermalState]>();
  let thermalState: ThermalState = 'nominal';
  let isKeptAwake = false;

  function setThermalState(state: ThermalState) {
    thermalState = state;
    thermalChange.emit(state);
  }

  const services: OutputServices = {
    fileEncoder,
    keepAwake: {
      setKeepAwake: isEnabled => {
        isKeptAwake = isEnabled;
      },
    },
    output,
    thermalMonitor: {
      getThermalState: () => thermalState,
      onThermalStateChange: thermalChange.addListener,
    },
  };
  const controls = {
    setPluggedModels: output.setPluggedModels,
    failEncoding: fileEncoder.failEncoding,
    waitForQueuedFrames: fileEncoder.waitForQueuedFrames,
    setThermalState,
    isKeptAwake: () => isKeptAwake,
  };
  const choiceNames = Object.keys(DISPLAY_CHOICES);
  const panelControls: PanelControl[] = [
    {
      kind: 'choice',
      label: 'External display',
      options: choiceNames,
      initialValue:
        choiceNames.find(
          name =>
            DISPLAY_CHOICES[name].join() === output.getPluggedModels().join(),
        ) ?? 'none',
      onChange: name => output.setPluggedModels(DISPLAY_CHOICES[name]),
    },
    {
      kind: 'choice',
      label: 'Thermal state',
      options: THERMAL_STATES,
      initialValue: thermalState,
      onChange: state => setThermalState(state as ThermalState),
    },
    {
      kind: 'button',
      label: 'Fail the recording',
      onPress: fileEncoder.failEncoding,
    },
  ];
  return {
    services,
    controls,
    panelControls,
  } satisfies FakeGroup<OutputServices>;
}
