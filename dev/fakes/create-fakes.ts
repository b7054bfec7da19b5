import type { Services } from '@/src/types/services.type';
import { createCoreFakes } from './core/core-fakes';
import { createDmxFakes } from './dmx/dmx-fakes';
import { createLibraryFakes } from './library/library-fakes';
import { createMidiFakes } from './midi/midi-fakes';
import { createNetworkFakes } from './network/network-fakes';
import { createOutputFakes } from './output/output-fakes';
import { createPlayableFakes } from './playable/playable-fakes';
import { createSensorFakes } from './sensor/sensor-fakes';

export function createFakes() {
  const core = createCoreFakes();
  const library = createLibraryFakes(core);
  const playable = createPlayableFakes(core);
  const sensor = createSensorFakes(core);
  const midi = createMidiFakes(core);
  const output = createOutputFakes(core);
  const network = createNetworkFakes(core);
  const dmx = createDmxFakes();

  const services: Services = {
    ...core.services,
    ...library.services,
    ...playable.services,
    ...sensor.services,
    ...midi.services,
    ...output.services,
    ...network.services,
    ...dmx.services,
  };
  const controls = {
    ...core.controls,
    library: library.controls,
    playable: playable.controls,
    sensor: sensor.controls,
    midi: midi.controls,
    output: output.controls,
    network: network.controls,
    dmx: dmx.controls,
  };
  const panelSections = {
    Output: output.panelControls,
    Device: [
      ...core.panelControls,
      ...library.panelControls,
      ...playable.panelControls,
    ],
    'Microphone and motion': sensor.panelControls,
    MIDI: midi.panelControls,
    Network: network.panelControls,
    'Store and DMX': dmx.panelControls,
  };
  return { services, controls, panelSections };
}

export type PreviewControls = ReturnType<typeof createFakes>['controls'];
