import { NitroModules } from 'react-native-nitro-modules';
import type { ExternalDisplay } from '@/modules/beamdeck-native/src/specs/ExternalDisplay.nitro';
import { createSignal } from '@/src/libs/events/signal';
import { describeDisplay } from '@/src/libs/native/display-modes';
import {
  type Display,
  EXTERNAL_OUTPUT_COMPONENT,
  type Output,
} from '@/src/types/output.type';

export function createOutput(): Output {
  const externalDisplay =
    NitroModules.createHybridObject<ExternalDisplay>('ExternalDisplay');
  const displaysChange = createSignal<[displays: Display[]]>();
  let displays: Display[] = [];

  externalDisplay.observeDisplays(attachedDisplays => {
    const nextDisplays = attachedDisplays.map(describeDisplay);
    if (JSON.stringify(nextDisplays) !== JSON.stringify(displays)) {
      displays = nextDisplays;
      displaysChange.emit(displays);
    }
  });

  return {
    listDisplays: () => displays,
    onDisplaysChange: displaysChange.addListener,
    showOutput: systemId => {
      const display = displays.find(
        candidate => candidate.systemId === systemId,
      );
      if (display) {
        externalDisplay.showOutput(
          systemId,
          display.nativeSize,
          EXTERNAL_OUTPUT_COMPONENT,
        );
      }
    },
    hideOutput: () => externalDisplay.hideOutput(),
  };
}
