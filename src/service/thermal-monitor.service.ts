import { NitroModules } from 'react-native-nitro-modules';
import type { ThermalMonitor as NativeThermalMonitor } from '@/modules/beamdeck-native/src/specs/ThermalMonitor.nitro';
import { createSignal } from '@/src/libs/events/signal';
import type { ThermalMonitor, ThermalState } from '@/src/types/output.type';

export function createThermalMonitor(): ThermalMonitor {
  const monitor =
    NitroModules.createHybridObject<NativeThermalMonitor>('ThermalMonitor');
  const stateChange = createSignal<[state: ThermalState]>();
  monitor.observeLevel(stateChange.emit);

  return {
    getThermalState: () => monitor.getLevel(),
    onThermalStateChange: stateChange.addListener,
  };
}
